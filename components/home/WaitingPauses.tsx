import type { ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { common } from '@/constants/copy/common';
import { homeCopy as copy } from '@/constants/copy/home';
import { priceOf } from '@/rules/pauses';
import { decidePause } from '@/store/actions/pauses';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { selectWaitingPauses } from '@/store/selectors/habits';
import { selectNow, selectToday } from '@/store/selectors/records';
import { momentText } from '@/utils/format/dates';
import { priceText } from '@/utils/format/prices';

export function WaitingPauses(): ReactElement[] {
  const dispatch = useAppDispatch();
  const now = useAppSelector(selectNow);
  const today = useAppSelector(selectToday);
  return useAppSelector(selectWaitingPauses).map((pause) => {
    const remindAt = pause.remindAt ?? pause.startedAt;
    return (
      <Card key={pause.id} testID="waiting-pause">
        <Text variant="overline" color="textMuted">
          {copy.waiting}
        </Text>
        <Row spread wrap>
          <Text variant="strong">{pause.item}</Text>
          <Text variant="amount">{priceText(priceOf(pause))}</Text>
        </Row>
        {Boolean(pause.link) && (
          <Text variant="caption" color="textMuted" selectable numberOfLines={2}>
            {pause.link}
          </Text>
        )}
        <Text variant="caption" color="textMuted">
          {Date.parse(remindAt) <= now ? copy.due : copy.remindsAt(momentText(remindAt, today))}
        </Text>
        <Row wrap>
          <Button
            grow
            kind="secondary"
            label={copy.bought}
            onPress={() => dispatch(decidePause(pause.id, 'bought'))}
          />
          <Button
            grow
            kind="secondary"
            label={common.skip}
            onPress={() => dispatch(decidePause(pause.id, 'skipped'))}
          />
        </Row>
      </Card>
    );
  });
}
