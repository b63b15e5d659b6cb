import type { ReactElement } from 'react';
import { CalendarButton } from '@/components/shared/CalendarButton';
import { PausedItem } from '@/components/shared/PausedItem';
import { offerPurchase } from '@/components/shared/pausePurchase';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { common } from '@/constants/copy/common';
import { homeCopy as copy } from '@/constants/copy/home';
import { remindersCopy } from '@/constants/copy/reminders';
import { priceOf } from '@/rules/pauses';
import { decidePause } from '@/store/actions/pauses';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { selectWaitingPauses } from '@/store/selectors/habits';
import { selectNow, selectToday } from '@/store/selectors/records';
import { momentText } from '@/utils/format/dates';

export function WaitingPauses(): ReactElement[] {
  const dispatch = useAppDispatch();
  const now = useAppSelector(selectNow);
  const today = useAppSelector(selectToday);
  return useAppSelector(selectWaitingPauses).map((pause) => {
    const { id, item } = pause;
    const remindAt = pause.remindAt ?? pause.startedAt;
    const isDue = Date.parse(remindAt) <= now;
    return (
      <Card key={id} testID="waiting-pause">
        <Text variant="overline" color="textMuted">
          {copy.waiting}
        </Text>
        <PausedItem pause={pause} />
        <Text variant="caption" color="textMuted">
          {isDue ? copy.due : copy.remindsAt(momentText(remindAt, today))}
        </Text>
        <Row wrap>
          <Button
            grow
            kind="secondary"
            label={copy.bought}
            onPress={() => {
              dispatch(decidePause(id, 'bought'));
              offerPurchase(item, priceOf(pause));
            }}
          />
          <Button
            grow
            kind="secondary"
            label={common.skip}
            onPress={() => dispatch(decidePause(id, 'skipped'))}
          />
        </Row>
        {!isDue && (
          <CalendarButton id={id} title={remindersCopy.pauseEntry(item)} when={remindAt} />
        )}
      </Card>
    );
  });
}
