import type { ReactElement } from 'react';
import { common } from '@/constants/copy/common';
import { SPACE } from '@/constants/theme';
import { Button } from './Button';
import { Column } from './Layout';
import { Sheet } from './Sheet';
import { Text } from './Text';

interface Props {
  title: string;
  body: string;
  confirm: string;
  keep?: string;
  onConfirm: () => void;
  onClosed: () => void;
}

/** Asks before something that cannot be taken back. */
export function Question({
  title,
  body,
  confirm,
  keep = common.cancel,
  onConfirm,
  onClosed,
}: Props): ReactElement {
  const confirmed = (): void => {
    onClosed();
    onConfirm();
  };
  return (
    <Sheet title={title} onClosed={onClosed}>
      {(close) => (
        <Column gap={SPACE.tight}>
          <Text color="textMuted">{body}</Text>
          <Button kind="secondary" label={keep} onPress={() => close()} />
          <Button kind="danger" label={confirm} onPress={() => close(confirmed)} />
        </Column>
      )}
    </Sheet>
  );
}
