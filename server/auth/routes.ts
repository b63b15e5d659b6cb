import type { FastifyInstance, FastifyRequest } from 'fastify';
import { object } from 'yup';
import * as field from '@/rules/fields';
import { CODE_LENGTH, codeDigits } from '@/rules/signIn';
import type { CodeAnswer, SignInAnswer } from '@/rules/wire';
import { ApiError, describeFailure } from '../errors';
import { readBody } from '../readBody';
import type { Services } from '../services';
import { forgetOldSignIns, issueCode, redeemCode, refundCode } from './codes';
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

export function signInRoutes(app: FastifyInstance, { db, mailer, now, log }: Services): void {
  // One limiter for both calls, so they share the allowance.
  app.addHook('onRequest', app.rateLimit());

  app.post('/auth/otp/request', async (request): Promise<CodeAnswer> => {
    const { email } = readBody(request, codeRequest);
    const issuedAt = now();
    await forgetOldSignIns(db, issuedAt);
    const code = await issueCode(db, email, issuedAt);
    try {
      await mailer.sendCode(email, code);
    } catch (error) {
      log(`Sending a code through SMTP_URL failed: ${describeFailure(error)}`);
      await refundCode(db, email, issuedAt);
      throw new ApiError(
        502,
        'mail_failed',
        'The e-mail could not be sent. Check the address, or try again shortly.',
      );
    }
    return { delivery: mailer.delivery };
  });

  app.post('/auth/otp/verify', async (request): Promise<SignInAnswer> => {
    const { email, code } = readBody(request, codeEntry);
    await redeemCode(db, email, code, now());
    return startSession(db, email, now());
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
    await endSession(db, tokenOf(request));
    return {};
  });
}
