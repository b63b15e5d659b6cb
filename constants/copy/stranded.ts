export const strandedCopy = {
  title: 'An earlier copy is on this device',
  body: (email: string): string =>
    `The server no longer has the account that ${email} used here before, so you have a new one. This device still holds the earlier purchases and ratings, and will not send them anywhere.`,
  export: 'Export the copy',
  remove: 'Remove the copy',
  removeAgain: 'Retry removing it',
  question: {
    title: 'Remove the earlier copy?',
    body: 'It may be the only one left. This cannot be undone.',
    confirm: 'Remove it',
  },
  later: 'Keep it and continue',
  laterNote: 'You can export or remove it later in Settings.',
};
