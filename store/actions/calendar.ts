import { calendarFile, type CalendarEntry } from '@/rules/calendar';
import type { Thunk } from '../types';

export function saveCalendarEntry(entry: CalendarEntry): Thunk<Promise<void>> {
  return (_dispatch, _getState, { device }) =>
    device.saveFile({
      name: 'reminder.ics',
      mimeType: 'text/calendar',
      text: calendarFile(entry, device.now()),
    });
}
