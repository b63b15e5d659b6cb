import { useRef, type ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chips';
import { FieldFrame, type Focusable } from '@/components/ui/Field';
import { Column, Row } from '@/components/ui/Layout';
import { MomentPicker } from '@/components/ui/MomentPicker';
import { Text } from '@/components/ui/Text';
import { common } from '@/constants/copy/common';
import { purchaseFormCopy as copy } from '@/constants/copy/purchases';
import { SPACE } from '@/constants/theme';
import { shiftDays } from '@/rules/days';
import { useAppSelector } from '@/store/hooks';
import { selectToday } from '@/store/selectors/records';
import { likelyTime, type PurchaseFormState } from './purchaseValues';

export function WhenFields({
  form,
  isNew,
}: {
  form: PurchaseFormState;
  isNew: boolean;
}): ReactElement {
  const today = useAppSelector(selectToday);
  const yesterday = shiftDays(today, -1);
  const date = form.bind('date');
  const time = form.bind('time');
  const dateInput = useRef<Focusable>(null);
  const timeInput = useRef<Focusable>(null);

  const setDay = (day: string): void => {
    form.set('date', day);
    if (isNew) form.suggest('time', likelyTime(day));
    // Another day may mend a time that was too late.
    if (time.error) form.set('time', time.value);
  };

  return (
    <Column gap={SPACE.tight}>
      <FieldFrame label={copy.when} input={dateInput} error={date.error} call={date.call}>
        <Row wrap>
          <Chip label={common.today} isChosen={date.value === today} onPress={() => setDay(today)} />
          <Chip
            label={common.yesterday}
            isChosen={date.value === yesterday}
            onPress={() => setDay(yesterday)}
          />
          <MomentPicker
            ref={dateInput}
            mode="date"
            label={copy.date}
            value={date.value}
            today={today}
            isWrong={Boolean(date.error)}
            onChange={setDay}
          />
        </Row>
      </FieldFrame>
      <FieldFrame input={timeInput} error={time.error} call={time.call}>
        <Row wrap>
          <MomentPicker
            ref={timeInput}
            mode="time"
            label={copy.time}
            value={time.value}
            today={today}
            isWrong={Boolean(time.error)}
            onChange={time.onChangeText}
          />
          {time.value !== '' && (
            <Button kind="plain" label={copy.clearTime} onPress={() => form.set('time', '')} />
          )}
        </Row>
      </FieldFrame>
      <Text variant="caption" color="textMuted">
        {copy.timeHint}
      </Text>
    </Column>
  );
}
