import { Readable } from 'node:stream';
import compress from '@fastify/compress';
import type { FastifyInstance } from 'fastify';
import { isDay, latestDayOnEarth, localDay } from '@/rules/days';
import { forgetAttempts } from '../auth/attempts';
import { flushDeletedRows } from '../db/open';
import { transact } from '../db/transact';
import { describeFailure } from '../errors';
import type { Services } from '../services';
import { Exporter } from './export';
import { StoredAccount } from './storedAccount';

/** A reader that has stopped must not keep its export in memory. */
const STALLED_MS = 60_000;

export async function meRoutes(app: FastifyInstance, { db, now, log }: Services): Promise<void> {
  const exporter = new Exporter();
  await app.register(compress, {
    encodings: ['gzip', 'identity'],
    globalDecompression: false,
    flushOnIdle: true,
    // Each chunk waits its turn behind other requests, so a page should fit in one.
    zlibOptions: { chunkSize: 64 * 1024 },
  });

  app.get<{ Querystring: { today?: unknown } }>(
    '/me/export',
    async ({ userId, query: { today } }, reply) => {
      // Only the device knows which day it is for the user.
      const isGiven = typeof today === 'string' && isDay(today) && today <= latestDayOnEarth(now());
      const abandon = new AbortController();
      reply.raw.setTimeout(STALLED_MS).once('close', () => abandon.abort());
      const account = await StoredAccount.open(db, userId);
      const text = exporter.stream(
        account,
        isGiven ? today : localDay(now()),
        now(),
        abandon.signal,
      );
      const body = Readable.from(text, { objectMode: false }).on('error', (error) => {
        if (!abandon.signal.aborted) log(`An export failed: ${describeFailure(error)}`);
      });
      return reply.type('application/json; charset=utf-8').send(body);
    },
  );

  app.delete('/me', async ({ userId }) => {
    await transact(db, async (transaction) => {
      const user = await transaction
        .deleteFrom('users')
        .where('id', '=', userId)
        .returning('email')
        .executeTakeFirst();
      if (user) await forgetAttempts(transaction, user.email);
    });
    await flushDeletedRows(db);
    return {};
  });
}
