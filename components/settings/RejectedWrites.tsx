import type { ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Column, Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { settingsCopy as copy } from '@/constants/copy/settings';
import { discardWrite } from '@/store/actions/write';
import { rejectionsRetried } from '@/store/events';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { selectRejected } from '@/store/selectors/sync';
import { dotted } from '@/utils/format/dotted';

export function RejectedWrites(): ReactElement | null {
  const dispatch = useAppDispatch();
  const rejected = useAppSelector(selectRejected);
  if (rejected.length === 0) return null;
  return (
    <Card title={copy.rejected}>
      <Text variant="caption" color="textMuted">
        {copy.rejectedNote}
      </Text>
      {rejected.map((write) => (
        <Row key={write.writeId}>
          <Column gap={0} grow>
            <Text variant="strong">
              {dotted(
                copy.kinds[write.kind],
                write.data && 'merchant' in write.data && write.data.merchant,
              )}
            </Text>
            <Text variant="caption" color="warning">
              {write.rejection}
            </Text>
          </Column>
          <Button
            kind="danger"
            label={copy.discard}
            onPress={() => dispatch(discardWrite(write))}
          />
        </Row>
      ))}
      <Button
        kind="secondary"
        label={copy.sendAgain}
        onPress={() => dispatch(rejectionsRetried())}
      />
    </Card>
  );
}
