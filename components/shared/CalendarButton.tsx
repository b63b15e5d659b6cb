import type { ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { common } from '@/constants/copy/common';
import { remindersCopy as copy } from '@/constants/copy/reminders';
import type { CalendarEntry } from '@/rules/calendar';
import { saveCalendarEntry } from '@/store/actions/calendar';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { selectToday } from '@/store/selectors/records';
import { selectSettings } from '@/store/selectors/settings';
import { showToast } from '@/utils/toast';

export function CalendarButton(entry: CalendarEntry): ReactElement {
  const dispatch = useAppDispatch();
  return (
    <Button
      kind="plain"
      icon="CalendarPlus"
      label={copy.addToCalendar}
      onPress={() => dispatch(saveCalendarEntry(entry)).catch(() => showToast(common.failed))}
    />
  );
}

export function DailyCalendarButton(): ReactElement {
  const from = useAppSelector(selectToday);
  const { reminderTime } = useAppSelector(selectSettings);
  return (
    <CalendarButton id="daily" title={copy.dailyEntry} when={{ from, dailyAt: reminderTime }} />
  );
}
