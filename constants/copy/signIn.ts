export const signInCopy = {
  title: 'Spend on what you’re glad you bought',
  pitch:
    'Rate each purchase with a swipe and see what sets off the ones you regret. No budget needed.',
  email: 'E-mail',
  emailExample: 'you@example.com',
  sendCode: 'Send code',
  noPassword: 'We send a one-time code. There is no password.',
  codeTitle: 'Enter your code',
  codeLabel: 'Sign-in code',
  sent: {
    email: (email: string): string =>
      `We sent a 6-digit code to ${email}. It works for 10 minutes.`,
    console: (email: string): string =>
      `This server sends no e-mail. Look for the 6-digit code for ${email} in the server’s console.`,
  },
  checking: 'Checking the code',
  resend: 'Send a new code',
  resent: 'A new code is on its way.',
  otherEmail: 'Use another e-mail',
  signedOut: {
    expired: 'Your session ended. Sign in again, and anything not yet synced will be sent.',
    deleted: 'Your account and its data were deleted.',
  },
};
