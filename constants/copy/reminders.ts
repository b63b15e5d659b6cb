export const remindersCopy = {
  pause: (item: string): string => `Reminder: it has been 24 hours. Do you still want ${item}?`,
  daily: 'Reminder: take a minute for today’s purchases.',
};
