import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import type { ReactElement, Ref } from 'react';
import { Platform } from 'react-native';
import useLatestCallback from 'use-latest-callback';
import { localDay, localMoment, localTime } from '@/rules/days';
import { dateText, timeText } from '@/utils/format/dates';
import { Button } from './Button';

export interface MomentPickerProps {
  mode: 'date' | 'time';
  label: string;
  /** A day or a time, by the mode. Empty when there is none. */
  value: string;
  /** Also the latest day on offer. */
  today: string;
  /** These two are for a browser, where a wrong value can be typed. */
  ref?: Ref<{ focus(): void }>;
  isWrong?: boolean;
  onChange: (value: string) => void;
}

/** iOS shows its compact picker in place; Android opens a dialog from a button. */
export function MomentPicker({
  mode,
  label,
  value,
  today,
  onChange,
}: MomentPickerProps): ReactElement {
  const isDate = mode === 'date';
  const isInPlace = Platform.OS === 'ios';
  const options = {
    mode,
    value: isDate ? localMoment(value || today) : localMoment(today, value || undefined),
    maximumDate: isDate ? localMoment(today, '23:59') : undefined,
    onValueChange: useLatestCallback((_event: unknown, moment: Date) =>
      onChange(isDate ? localDay(moment) : localTime(moment)),
    ),
  };
  if (isInPlace && value) return <DateTimePicker accessibilityLabel={label} {...options} />;
  const shown = value && (isDate ? dateText(value, today) : timeText(value));
  return (
    <Button
      kind="secondary"
      icon={isDate ? 'Calendar' : 'Clock'}
      label={shown || label}
      aria-label={`${label} ${shown}`}
      // As a component, Android's dialog would go back to its first value on every render.
      onPress={() =>
        isInPlace ? onChange(isDate ? today : '12:00') : DateTimePickerAndroid.open(options)
      }
    />
  );
}
