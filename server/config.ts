import { isIP } from 'node:net';
import path from 'node:path';
import envPaths from 'env-paths';

export const PROGRAM = 'spending-habit-coach';

export interface Config {
  host: string;
  port: number;
  dataDir: string;
  databaseUrl?: string;
  mail?: { smtpUrl: string; from: string };
  /** The addresses of the proxies to believe, separated by commas. */
  trustProxy: false | string;
  authRequestsPerMinute: number;
  bankFile?: string;
  /** Where the web app may send crash reports. */
  sentryOrigin?: string;
}

/** Something the person starting the server can fix. Its message is shown without a stack. */
export class StartupError extends Error {}

type Environment = Record<string, string | undefined>;

export function readConfig(environment: Environment): Config {
  const text = (name: string): string | undefined => environment[name]?.trim() || undefined;

  const whole = (name: string, fallback: number, least: number, most: number): number => {
    const value = text(name) ?? String(fallback);
    if (/^\d+$/.test(value) && +value >= least && +value <= most) return +value;
    throw new StartupError(
      `${name} must be a whole number from ${least} to ${most}, not "${value}".`,
    );
  };

  // The value is left out of the message, as it may hold a password.
  const url = (name: string, schemes: string[]): string | undefined => {
    const value = text(name);
    if (value === undefined) return undefined;
    if (URL.canParse(value) && schemes.includes(new URL(value).protocol)) return value;
    throw new StartupError(`${name} must be a URL that starts with ${schemes.join('// or ')}//.`);
  };

  const smtpUrl = url('SMTP_URL', ['smtp:', 'smtps:']);
  const from = text('MAIL_FROM');
  if (smtpUrl && !from?.includes('@')) {
    throw new StartupError('MAIL_FROM must be the address to send from when SMTP_URL is set.');
  }
  const sentryDsn = url('EXPO_PUBLIC_SENTRY_DSN', ['https:', 'http:']);

  return {
    host: text('HOST') ?? '127.0.0.1',
    port: whole('PORT', 4000, 0, 65535),
    dataDir: path.resolve(text('DATA_DIR') ?? envPaths(PROGRAM, { suffix: '' }).data),
    databaseUrl: url('DATABASE_URL', ['postgres:', 'postgresql:']),
    mail: smtpUrl && from ? { smtpUrl, from } : undefined,
    trustProxy: readTrustProxy(text('TRUST_PROXY') ?? 'off'),
    authRequestsPerMinute: whole('AUTH_REQUESTS_PER_MINUTE', 30, 1, 1_000_000_000),
    bankFile: text('BANK_FILE'),
    sentryOrigin: sentryDsn && new URL(sentryDsn).origin,
  };
}

const NAMED_RANGES = ['loopback', 'linklocal', 'uniquelocal'];

function isRange(range: string): boolean {
  const [, address = range, prefix = '1'] = /^(.+)\/(\d+)$/.exec(range) ?? [];
  const bits = { 4: 32, 6: 128 }[isIP(address)] ?? 0;
  return NAMED_RANGES.includes(range) || (+prefix >= 1 && +prefix <= bits);
}

function readTrustProxy(value: string): Config['trustProxy'] {
  if (/^(off|false|no|0)$/i.test(value)) return false;
  // Private addresses, not everyone: a client can put any address at the start of the header.
  if (/^(on|true|yes|1)$/i.test(value)) return NAMED_RANGES.join();
  if (value.split(/\s*,\s*/).every(isRange)) return value;
  throw new StartupError("TRUST_PROXY must be off, on, or the proxies' IP addresses or ranges.");
}
