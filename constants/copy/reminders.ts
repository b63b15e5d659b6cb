export const remindersCopy = {
  pause: (item: string): string => `Reminder: it has been 24 hours. Do you still want ${item}?`,
  daily: 'Reminder: take a minute for today’s purchases.',
  onlyWhileOpen:
    'Reminders appear only while the app is open, or when you next open it. A calendar entry reaches you while it is closed.',
  offer: 'Make it a daily minute?',
  turnOn: (time: string): string => `Remind me at ${time}`,
  turnedOn: (time: string): string =>
    `The daily reminder is set for ${time}. Change it in Settings.`,
  blocked: 'Notifications are blocked, so reminders are off. Settings says how to allow them.',
  addToCalendar: 'Add to calendar',
  dailyEntry: 'Rate today’s purchases',
  pauseEntry: (item: string): string => `Do you still want ${item}?`,
};
