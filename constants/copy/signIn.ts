import { CODE_LENGTH, CODE_MINUTES } from '@/rules/signIn';

export const signInCopy = {
  title: 'Spend on what you’re glad you bought',
  pitch:
    'Rate each purchase with a swipe and see what sets off the ones you regret. No budget needed.',
  example: {
    merchant: 'Flash sale',
    mark: 'Example',
    description: 'An example purchase card. Swipe left for a regret, or right if it was worth it.',
  },
  email: 'E-mail',
  emailExample: 'you@example.com',
  sendCode: 'Send code',
  noPassword: 'We send a one-time code. There is no password.',
  codeTitle: 'Enter your code',
  codeLabel: 'Sign-in code',
  sent: {
    email: (email: string): string =>
      `We sent a ${CODE_LENGTH}-digit code to ${email}. It works for ${CODE_MINUTES} minutes.`,
    console: (email: string): string =>
      `This server sends no e-mail. Look for the ${CODE_LENGTH}-digit code for ${email} in the server’s console.`,
  },
  checking: 'Checking the code',
  resend: 'Send a new code',
  resent: 'A new code is on its way.',
  otherEmail: 'Use another e-mail',
  waiting: (email: string): string =>
    `Changes by ${email} are waiting on this device. Sign in with that address to send them.`,
  signedOut: {
    expired: 'Your session ended.',
    deleted: 'Your account and its data were deleted.',
  },
};
