export const shellCopy = {
  loadProblems: {
    unreadable: {
      title: 'Your data could not be read',
      body: 'Nothing was changed or lost. Try again.',
    },
    damaged: {
      title: 'Part of your data could not be read',
      body: 'Nothing was changed. Retry reads it again, and fetches from the server whatever is still damaged.',
    },
    newer: {
      title: 'This app needs an update',
      body: 'Your data was saved by a newer version. Update the app to open it.',
    },
  },
  crash: { title: 'Something went wrong', body: 'Your purchases and ratings are safe.' },
  notFound: {
    title: 'There is nothing here',
    body: 'The address may be old or mistyped.',
    action: 'Go to Home',
  },
  firstSync: {
    title: 'Fetching your data',
    offlineBody: 'Connect once to fetch your data. After that the app works offline.',
    failedTitle: 'Your data could not be fetched',
    signOut: 'Sign out',
  },
  savingBroken:
    'Could not save to this device. Its storage may be full. Keep the app open and online, and your changes still reach the server.',
};
