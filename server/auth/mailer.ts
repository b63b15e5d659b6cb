import { createTransport } from 'nodemailer';
import { CODE_MINUTES } from '@/rules/signIn';
import type { CodeAnswer } from '@/rules/wire';
import type { Config } from '../config';

export interface Mailer {
  delivery: CodeAnswer['delivery'];
  sendCode: (email: string, code: string) => Promise<void>;
}

/** Short enough that the app, which waits 15 seconds, hears why the mail failed. */
const SMTP_TIMEOUT_MS = 6000;

export function createMailer(mail: Config['mail'], log: (line: string) => void): Mailer {
  if (!mail) {
    return {
      delivery: 'console',
      sendCode: async (email, code) => log(`Sign-in code for ${email}: ${code}`),
    };
  }
  const transport = createTransport({
    url: mail.smtpUrl,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });
  return {
    delivery: 'email',
    sendCode: async (email, code) => {
      await transport.sendMail({
        from: mail.from,
        to: { name: '', address: email },
        subject: 'Your Spending Habit Coach sign-in code',
        text:
          `Your sign-in code is ${code}\n\nIt works once, for ${CODE_MINUTES} minutes.\n` +
          'If you did not ask for it, you can ignore this message.\n',
      });
    },
  };
}
