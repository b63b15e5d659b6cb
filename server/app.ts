import helmet from '@fastify/helmet';
import rateLimit from '@fastify/rate-limit';
import Fastify, { type FastifyInstance } from 'fastify';
import { forgetOldAttempts } from './auth/attempts';
import { createMailer } from './auth/mailer';
import { requireSession, signInRoutes } from './auth/routes';
import { readBankFile } from './bank/bankFile';
import { demoBanks } from './bank/demoBanks';
import { accountRoutes } from './bank/routes';
import { standInProvider } from './bank/standIn';
import type { Config } from './config';
import { StorageHealth } from './db/health';
import { openDatabase } from './db/open';
import { ApiError, describeFailure, errorHandler, storageFull } from './errors';
import { meRoutes } from './me/routes';
import type { Services } from './services';
import { syncRoutes } from './sync/routes';
import { serveWebApp } from './webApp';

export const SWEEP_EVERY_MS = 5 * 60_000;

export interface Surroundings extends Pick<Services, 'now' | 'log'> {
  webDir: string;
}

export async function buildApp(
  config: Config,
  { now, log, webDir }: Surroundings,
): Promise<FastifyInstance> {
  const { bankFile, sentryOrigin } = config;
  const db = await openDatabase(config);
  const services: Services = {
    db,
    mailer: createMailer(config.mail, log),
    bank: standInProvider(bankFile ? () => readBankFile(bankFile) : demoBanks),
    now,
    log,
  };

  // Only a sync needs a large body, and it raises the limit for itself.
  const app = Fastify({
    trustProxy: config.trustProxy,
    bodyLimit: 16 * 1024,
    requestTimeout: 60_000,
    frameworkErrors: errorHandler(log),
  });
  const sweep = (): Promise<void> =>
    forgetOldAttempts(db, now()).catch((error: unknown) =>
      log(`Forgetting old sign-ins failed: ${describeFailure(error)}`),
    );
  let sweeper: ReturnType<typeof setInterval> | undefined;
  app.addHook('onReady', () => {
    sweeper = setInterval(sweep, SWEEP_EVERY_MS);
    return sweep();
  });
  app.addHook('onClose', () => {
    clearInterval(sweeper);
    return db.destroy();
  });
  app.setErrorHandler(errorHandler(log));

  // Many clients send a JSON content type on calls that have no body.
  const parseJson = app.getDefaultJsonParser('error', 'error');
  app.addContentTypeParser<string>(
    'application/json',
    { parseAs: 'string' },
    (request, body, done) => (body === '' ? done(null, undefined) : parseJson(request, body, done)),
  );

  await app.register(helmet, {
    // These three break or complain on plain http, as on a home network.
    crossOriginOpenerPolicy: false,
    originAgentCluster: false,
    contentSecurityPolicy: {
      directives: {
        upgradeInsecureRequests: null,
        connectSrc: ["'self'", ...(sentryOrigin ? [sentryOrigin] : [])],
        fontSrc: ["'self'"],
        styleSrc: ["'self'", "'unsafe-inline'"],
      },
    },
  });
  await app.register(rateLimit, {
    global: false,
    max: config.authRequestsPerMinute,
    timeWindow: 60_000,
    errorResponseBuilder: () =>
      new ApiError(
        429,
        'too_many_requests',
        'Too many sign-in attempts. Wait a minute and try again.',
      ),
  });

  await app.register(async (api) => {
    api.addHook('onRequest', async (_request, reply) => {
      reply.header('Cache-Control', 'no-store');
    });
    const health = new StorageHealth(db);
    api.addHook('onError', async (_request, _reply, error) => health.note(error));
    api.get('/health', async () => {
      if (!(await health.canWrite())) throw storageFull();
      return { status: 'ok' };
    });
    await api.register(async (open) => signInRoutes(open, services));
    await api.register(async (signedIn) => {
      for (const add of [requireSession, syncRoutes, accountRoutes]) add(signedIn, services);
      await signedIn.register((me) => meRoutes(me, services));
    });
  });
  await serveWebApp(app, webDir);
  return app;
}
