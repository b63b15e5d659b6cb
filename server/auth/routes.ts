import { normalizeIP } from '@fastify/rate-limit';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import { object } from 'yup';
import * as field from '@/rules/fields';
import { CODE_LENGTH, codeDigits, type RevokeAnswer } from '@/rules/signIn';
import type { CodeAnswer, SignInAnswer } from '@/rules/wire';
import { digest } from '../digest';
import { ApiError, describeFailure } from '../errors';
import { readBody } from '../readBody';
import type { Services } from '../services';
import { issueCode, redeemCode, type Claimant } from './codes';
import { endSession, startSession, userOfToken } from './sessions';

declare module 'fastify' {
  interface FastifyRequest {
    userId: string;
  }
}

const CODE_PROBLEM = `Enter the ${CODE_LENGTH}-digit code.`;
const codeRequest = object({ email: field.email });
const codeEntry = codeRequest.shape({
  code: field
    .text()
    .transform((value: unknown) => (typeof value === 'string' ? codeDigits(value) : value))
    .required(CODE_PROBLEM)
    .length(CODE_LENGTH, CODE_PROBLEM),
});
const revocation = object({
  tokenDigest: field
    .text()
    .required()
    .matches(/^[\da-f]{64}$/, '${path} must be 64 hexadecimal digits.'),
});

/** One customer of a provider can hold every IPv6 address with this many bits in common. */
const IPV6_SITE_BITS = 48;
const NETWORK_HASH_LENGTH = 12;

function claimantOf({ ip }: FastifyRequest, email: string): Claimant {
  const network = digest(email, normalizeIP(ip, IPV6_SITE_BITS));
  return { email, network: network.slice(0, NETWORK_HASH_LENGTH) };
}

export function signInRoutes(app: FastifyInstance, { db, mailer, now, log }: Services): void {
  // One limiter for both calls, so they share the allowance.
  const onRequest = app.rateLimit();

  app.post('/auth/otp/request', { onRequest }, async (request): Promise<CodeAnswer> => {
    const { email } = readBody(request, codeRequest);
    await issueCode(db, claimantOf(request, email), now(), (code) =>
      mailer.sendCode(email, code).catch((error: unknown) => {
        log(`Sending a code through SMTP_URL failed: ${describeFailure(error)}`);
        throw new ApiError(
          502,
          'mail_failed',
          'The e-mail could not be sent. Check the address, or try again shortly.',
        );
      }),
    );
    return { delivery: mailer.delivery };
  });

  app.post('/auth/otp/verify', { onRequest }, async (request): Promise<SignInAnswer> => {
    const { email, code } = readBody(request, codeEntry);
    await redeemCode(db, claimantOf(request, email), code, now());
    return startSession(db, email, now());
  });

  app.post('/auth/revoke', (request): Promise<RevokeAnswer> => {
    const { tokenDigest } = readBody(request, revocation);
    return endSession(db, Buffer.from(tokenDigest, 'hex').toString('base64url'));
  });
}

function tokenOf(request: FastifyRequest): string {
  return /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? '')?.[1] ?? '';
}

/** Makes every route of this scope need a token, which is checked before any body is read. */
export function requireSession(app: FastifyInstance, { db, now }: Services): void {
  app.decorateRequest('userId', '');
  app.addHook('onRequest', async (request) => {
    request.userId = await userOfToken(db, tokenOf(request), now());
  });
  app.post('/auth/logout', async (request) => {
    await endSession(db, digest(tokenOf(request)));
    return {};
  });
}
