import { useEffect, useState, type ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { Column, Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { remindersCopy as copy } from '@/constants/copy/reminders';
import { SPACE } from '@/constants/theme';
import { notificationPermission } from '@/services/notificationPermission';
import { changeSettings } from '@/store/actions/settings';
import { preferencesChanged } from '@/store/events';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { selectSettings } from '@/store/selectors/settings';
import { timeText } from '@/utils/format/dates';
import { DailyCalendarButton } from './CalendarButton';

/** Offers the daily reminder the first time it is mounted, unless the user has already chosen. */
export function ReminderOffer(): ReactElement | null {
  const dispatch = useAppDispatch();
  const { dailyReminder, reminderTime } = useAppSelector(selectSettings);
  const wasOffered = useAppSelector((state) => state.saved.preferences.reminderOffered);
  const [isDue] = useState(!wasOffered && typeof dailyReminder !== 'boolean');
  const [isBlocked, setIsBlocked] = useState(false);
  useEffect(() => {
    if (isDue) dispatch(preferencesChanged({ reminderOffered: true }));
  }, [dispatch, isDue]);
  if (!isDue) return null;

  const time = timeText(reminderTime);
  const turnOn = async (): Promise<void> => {
    dispatch(changeSettings({ dailyReminder: true }));
    setIsBlocked((await notificationPermission.request()) === 'denied');
  };
  const outcome = isBlocked ? copy.blocked : copy.turnedOn(time);
  return (
    <Column testID="reminder-offer" gap={SPACE.tight}>
      <Text variant="strong" aria-live="polite">
        {dailyReminder ? outcome : copy.offer}
      </Text>
      <Text variant="caption" color="textMuted">
        {copy.onlyWhileOpen}
      </Text>
      <Row wrap>
        {!dailyReminder && (
          <Button kind="secondary" icon="Bell" label={copy.turnOn(time)} onPress={turnOn} />
        )}
        <DailyCalendarButton />
      </Row>
    </Column>
  );
}
