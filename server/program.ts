import type { AddressInfo } from 'node:net';
import path from 'node:path';
import { version } from '../package.json';
import { buildApp } from './app';
import { PROGRAM, readConfig, StartupError, type Config } from './config';

const HELP = `Usage: ${PROGRAM} [--help] [--version]

Serves the Spending Habit Coach web app and its API. Settings come from the environment:

  HOST, PORT                where to listen (127.0.0.1 and 4000)
  DATA_DIR                  the folder of the SQLite file (your user's data folder)
  DATABASE_URL              use PostgreSQL instead of SQLite
  SMTP_URL, MAIL_FROM       send sign-in codes by e-mail; unset, they are printed here
  TRUST_PROXY               off, on, or the proxies' addresses (off)
  AUTH_REQUESTS_PER_MINUTE  sign-in calls allowed from one address (30)
  BANK_FILE                 a JSON file that replaces the built-in demo banks`;

/** A stalled client must not keep the server from stopping. */
const SHUTDOWN_GRACE_MS = 5000;

function listenProblem({ code }: NodeJS.ErrnoException, { host, port }: Config): StartupError {
  return new StartupError(
    code === 'EADDRINUSE'
      ? `Port ${port} is already in use. Set PORT to another one.`
      : `Cannot listen on ${host}:${port} (${code}). Check HOST and PORT.`,
  );
}

async function serve(): Promise<void> {
  const config = readConfig(process.env);
  const webDir = path.join(__dirname, '..', 'dist', 'web');
  const app = await buildApp(config, { now: Date.now, log: console.log, webDir });
  await app.listen({ host: config.host, port: config.port }).catch(async (error) => {
    await app.close();
    throw listenProblem(error, config);
  });

  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.on(signal, () => {
      AbortSignal.timeout(SHUTDOWN_GRACE_MS).onabort = () => app.server.closeAllConnections();
      void app.close();
    });
  }

  const host = config.host.includes(':') ? `[${config.host}]` : config.host;
  const { port } = app.server.address() as AddressInfo;
  console.log(`Spending Habit Coach is running at http://${host}:${port}`);
  if (!config.databaseUrl) console.log(`Data is kept in ${config.dataDir}`);
  if (!config.mail) console.log('No SMTP_URL is set, so sign-in codes are printed here.');
}

async function run([option]: string[]): Promise<void> {
  if (option === undefined) await serve();
  else if (option === '--help' || option === '-h') console.log(HELP);
  else if (option === '--version') console.log(version);
  else throw new StartupError(`Unknown option ${option}. See ${PROGRAM} --help.`);
}

run(process.argv.slice(2)).catch((error: unknown) => {
  console.error(error instanceof StartupError ? error.message : error);
  process.exitCode = 1;
});
