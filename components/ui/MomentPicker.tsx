import DateTimePicker from '@react-native-community/datetimepicker';
import { useState, type ReactElement } from 'react';
import { Platform } from 'react-native';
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
  const [isOpen, setIsOpen] = useState(false);
  const isDate = mode === 'date';
  const isInPlace = Platform.OS === 'ios';
  const picker = (
    <DateTimePicker
      accessibilityLabel={label}
      mode={mode}
      value={isDate ? localMoment(value || today) : localMoment(today, value || undefined)}
      maximumDate={isDate ? localMoment(today, '23:59') : undefined}
      onDismiss={() => setIsOpen(false)}
      onValueChange={(_event, moment) => {
        setIsOpen(false);
        onChange(isDate ? localDay(moment) : localTime(moment));
      }}
    />
  );
  if (isInPlace && value) return picker;
  const shown = value && (isDate ? dateText(value, today) : timeText(value));
  return (
    <>
      <Button
        kind="secondary"
        icon={isDate ? 'Calendar' : 'Clock'}
        label={shown || label}
        aria-label={`${label} ${shown}`}
        onPress={() => (isInPlace ? onChange(isDate ? today : '12:00') : setIsOpen(true))}
      />
      {isOpen && picker}
    </>
  );
}
