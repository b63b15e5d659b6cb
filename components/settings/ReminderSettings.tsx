import { useEffect, useState, type ReactElement } from 'react';
import { Linking, Platform } from 'react-native';
import { DailyCalendarButton } from '@/components/shared/CalendarButton';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Layout';
import { MomentPicker } from '@/components/ui/MomentPicker';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { Toggle } from '@/components/ui/Toggle';
import { remindersCopy } from '@/constants/copy/reminders';
import { settingsCopy as copy } from '@/constants/copy/settings';
import { isClockTime } from '@/rules/days';
import { deviceEvents } from '@/services/deviceEvents';
import { notificationPermission, type Permission } from '@/services/notificationPermission';
import { changeSettings } from '@/store/actions/settings';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { selectToday } from '@/store/selectors/records';
import { selectSettings } from '@/store/selectors/settings';

export function ReminderSettings(): ReactElement {
  const dispatch = useAppDispatch();
  const today = useAppSelector(selectToday);
  const settings = useAppSelector(selectSettings);
  const [permission, setPermission] = useState<Permission>();
  const isDenied = permission === 'denied';
  useEffect(() => {
    const check = (): void => void notificationPermission.check().then(setPermission);
    check();
    return deviceEvents.onWake(check);
  }, []);

  const toggle = (name: 'dailyReminder' | 'pauseReminders', isOn: boolean): ReactElement => (
    <Toggle
      label={copy[name]}
      isOn={isOn && !isDenied}
      disabled={isDenied}
      onChange={(value) => {
        dispatch(changeSettings({ [name]: value }));
        if (value) void notificationPermission.request().then(setPermission);
      }}
    />
  );
  const isWeb = Platform.OS === 'web';
  return (
    <Card>
      {isDenied && (
        <Notice
          text={`${copy.denied} ${isWeb ? copy.allowInBrowser : copy.allowOnPhone}`}
          action={
            isWeb
              ? undefined
              : { label: copy.openSystemSettings, onPress: () => void Linking.openSettings() }
          }
        />
      )}
      {toggle('pauseReminders', settings.pauseReminders !== false)}
      {toggle('dailyReminder', settings.dailyReminder === true)}
      <Row spread wrap>
        <Text variant="strong">{copy.reminderTime}</Text>
        <MomentPicker
          mode="time"
          label={copy.reminderTime}
          value={settings.reminderTime}
          today={today}
          onChange={(reminderTime) =>
            isClockTime(reminderTime) && dispatch(changeSettings({ reminderTime }))
          }
        />
      </Row>
      <Text variant="caption" color="textMuted">
        {remindersCopy.onlyWhileOpen}
      </Text>
      <DailyCalendarButton />
    </Card>
  );
}
