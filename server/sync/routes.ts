import type { FastifyInstance } from 'fastify';
import { LIMITS } from '@/rules/limits';
import type { PullAnswer, PushAnswer, Write } from '@/rules/wire';
import { ApiError } from '../errors';
import type { Services } from '../services';
import { pullChanges } from './pull';
import { pushWrites } from './push';

/** A rejection repeats its `writeId`, so one that is far too long is refused unrepeated. */
const LONGEST_REPEATED_ID = 256;

interface PushBody {
  writes?: unknown;
  wantsReceipt?: unknown;
}

/** Without a `writeId` on each write there would be no way to say which was rejected. */
function writesOf({ writes }: PushBody): Write[] {
  const hasId = (write: Write | null): boolean =>
    typeof write?.writeId === 'string' && write.writeId.length <= LONGEST_REPEATED_ID;
  if (!Array.isArray(writes) || !writes.every(hasId)) {
    throw new ApiError(400, 'invalid_request', 'Send {"writes": [...]}, each with a writeId.');
  }
  if (writes.length > LIMITS.writesPerPush) {
    throw new ApiError(413, 'too_large', `Send at most ${LIMITS.writesPerPush} writes at once.`);
  }
  return writes;
}

function isPosition(text: unknown): boolean {
  return typeof text === 'string' && /^\d{0,16}$/.test(text);
}

export function syncRoutes(app: FastifyInstance, { db, now }: Services): void {
  app.post('/sync', { bodyLimit: LIMITS.bytesPerPush }, async (request): Promise<PushAnswer> => {
    const body: PushBody = request.body ?? {};
    const { rejected, receipt } = await pushWrites(db, request.userId, writesOf(body), now());
    return body.wantsReceipt ? { rejected, receipt } : { rejected };
  });

  app.get<{ Querystring: { since?: unknown; receipt?: unknown } }>(
    '/sync',
    (request): Promise<PullAnswer> => {
      const { since = '', receipt = [] } = request.query;
      const receipts = [receipt].flat();
      if (![since, ...receipts].every(isPosition) || receipts.length > LIMITS.receiptsPerPull) {
        throw new ApiError(
          400,
          'invalid_cursor',
          'since must be empty or a cursor from this server, and each receipt one of its own.',
        );
      }
      return pullChanges(db, request.userId, Number(since), receipts.map(Number));
    },
  );
}
