import type { FastifyInstance } from 'fastify';
import { LIMITS } from '@/rules/limits';
import type { PullAnswer, PushAnswer, Write } from '@/rules/wire';
import { ApiError } from '../errors';
import type { Services } from '../services';
import { pullChanges } from './pull';
import { pushWrites } from './push';

/** Without a `writeId` on each write there would be no way to say which was rejected. */
function writesOf(body: unknown): Write[] {
  const writes = (body as { writes?: unknown } | null | undefined)?.writes;
  if (!Array.isArray(writes) || writes.some((write) => typeof write?.writeId !== 'string')) {
    throw new ApiError(400, 'invalid_request', 'Send {"writes": [...]}, each with a writeId.');
  }
  if (writes.length > LIMITS.writesPerPush) {
    throw new ApiError(413, 'too_large', `Send at most ${LIMITS.writesPerPush} writes at once.`);
  }
  return writes;
}

export function syncRoutes(app: FastifyInstance, { db, now }: Services): void {
  app.post('/sync', { bodyLimit: LIMITS.bytesPerPush }, async (request): Promise<PushAnswer> => ({
    rejected: await pushWrites(db, request.userId, writesOf(request.body), now()),
  }));

  app.get<{ Querystring: { since?: unknown } }>('/sync', (request): Promise<PullAnswer> => {
    const { since = '' } = request.query;
    if (typeof since !== 'string' || !/^\d{0,16}$/.test(since)) {
      throw new ApiError(
        400,
        'invalid_cursor',
        'since must be empty or a cursor from this server.',
      );
    }
    return pullChanges(db, request.userId, Number(since));
  });
}
