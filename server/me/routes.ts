import type { FastifyInstance } from 'fastify';
import { isDay, latestDayOnEarth, localDay } from '@/rules/days';
import { forgetAttempts } from '../auth/attempts';
import { flushDeletedRows } from '../db/open';
import { transact } from '../db/transact';
import type { Services } from '../services';
import { exportUser } from './export';

export function meRoutes(app: FastifyInstance, { db, now }: Services): void {
  app.get<{ Querystring: { today?: unknown } }>('/me/export', ({ userId, query: { today } }) => {
    // Only the device knows which day it is for the user.
    const isGiven = typeof today === 'string' && isDay(today) && today <= latestDayOnEarth(now());
    return exportUser(db, userId, isGiven ? today : localDay(now()), now());
  });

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
