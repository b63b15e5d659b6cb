import type { ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chips';
import { FieldError } from '@/components/ui/Field';
import { Column, Row } from '@/components/ui/Layout';
import { MomentPicker } from '@/components/ui/MomentPicker';
import { Text } from '@/components/ui/Text';
import { common } from '@/constants/copy/common';
import { purchaseFormCopy as copy } from '@/constants/copy/purchases';
import { localTime, shiftDays } from '@/rules/days';
import { useAppSelector } from '@/store/hooks';
import { selectNow, selectToday } from '@/store/selectors/records';
import { bindField } from '@/utils/formFields';
import type { PurchaseFormState } from './usePurchaseForm';

export function WhenFields({
  form,
  isNew,
}: {
  form: PurchaseFormState;
  isNew: boolean;
}): ReactElement {
  const today = useAppSelector(selectToday);
  const now = useAppSelector(selectNow);
  const yesterday = shiftDays(today, -1);
  const date = bindField(form, 'date');
  const time = bindField(form, 'time');

  const setDay = (day: string): void => {
    date.onChangeText(day);
    // The present time is a fair guess for today only. A time the user set is theirs.
    if (isNew && !form.touched.time) time.onChangeText(day === today ? localTime(now) : '');
  };
  const setTime = (value: string): void => {
    time.onChangeText(value);
    void form.setFieldTouched('time');
  };

  return (
    <Column gap={6}>
      <Text variant="overline" color="textMuted">
        {copy.when}
      </Text>
      <Row wrap>
        <Chip label={common.today} isChosen={date.value === today} onPress={() => setDay(today)} />
        <Chip
          label={common.yesterday}
          isChosen={date.value === yesterday}
          onPress={() => setDay(yesterday)}
        />
        <MomentPicker
          mode="date"
          label={copy.date}
          value={date.value}
          today={today}
          onChange={setDay}
        />
      </Row>
      <FieldError message={date.error} />
      <Row wrap>
        <MomentPicker
          mode="time"
          label={copy.time}
          value={time.value}
          today={today}
          onChange={setTime}
        />
        {time.value !== '' && (
          <Button kind="plain" label={copy.clearTime} onPress={() => setTime('')} />
        )}
      </Row>
      <FieldError message={time.error} />
      <Text variant="caption" color="textMuted">
        {copy.timeHint}
      </Text>
    </Column>
  );
}
