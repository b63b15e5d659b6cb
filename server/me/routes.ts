import type { FastifyInstance } from 'fastify';
import { isDay, latestDayOnEarth, localDay } from '@/rules/days';
import { flushDeletedRows } from '../db/open';
import type { Services } from '../services';
import { exportUser } from './export';

export function meRoutes(app: FastifyInstance, { db, now }: Services): void {
  app.get<{ Querystring: { today?: unknown } }>('/me/export', ({ userId, query: { today } }) => {
    // Only the device knows which day it is for the user.
    const isGiven = typeof today === 'string' && isDay(today) && today <= latestDayOnEarth(now());
    return exportUser(db, userId, isGiven ? today : localDay(now()), now());
  });

  app.delete('/me', async ({ userId }) => {
    await db.deleteFrom('users').where('id', '=', userId).execute();
    await flushDeletedRows(db);
    return {};
  });
}
