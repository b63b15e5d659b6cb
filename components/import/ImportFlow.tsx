import type { ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { importCopy as copy } from '@/constants/copy/imports';
import { useLazyCode } from '@/utils/lazyCode';
import { engineCode } from './engineCode';
import { Progress } from './Progress';
import { useImport } from './useImport';

interface Props {
  onFinished: (next: 'cards' | 'back') => void;
  /** The screen that offers the import, around the button that picks a file. */
  children: (picker: ReactElement) => ReactElement;
}

/** From picking a file, through its preview, to what was added. */
export function ImportFlow({ onFinished, children }: Props): ReactElement {
  const flow = useImport();
  // Loads while the user looks for the file.
  useLazyCode(engineCode);
  const { shown } = flow;
  if (shown?.stage === 'preview') return <shown.engine.Preview flow={flow} previewed={shown} />;
  if (shown) {
    return <shown.engine.Result flow={flow} proposal={shown.proposal} onFinished={onFinished} />;
  }
  return children(
    <>
      <Progress flow={flow}>
        <Button testID="import-pick" icon="FileUp" label={copy.pick} onPress={flow.pick} />
      </Progress>
      <Text variant="caption" color="textMuted" centered>
        {copy.privacy}
      </Text>
    </>,
  );
}
