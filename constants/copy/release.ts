export const releaseCopy = {
  noServer: 'This build cannot reach a server',
  addressProblems: {
    missing:
      'It was built without EXPO_PUBLIC_API_URL. Set that to the server’s address, and build it again.',
    notHttps:
      'Its EXPO_PUBLIC_API_URL does not start with https://, which a store build needs. Correct it, and build it again.',
  },
  newVersion: 'A new version is ready.',
  reload: 'Reload',
};
