import { randomUUID } from 'node:crypto';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import pg from 'pg';
import { buildApp } from '@/server/app';
import { readConfig } from '@/server/config';

export type Settings = Record<string, string | undefined>;

export interface Answer {
  status: number;
  body: any;
}

export interface Client {
  url: string;
  logs: string[];
  /** The latest code printed for an address. */
  codeFor(email: string): string;
  signIn(email: string): Promise<{ token: string; userId: string }>;
  call(token: string | null, method: string, route: string, body?: unknown): Promise<Answer>;
}

export interface TestServer extends Client {
  settings: Settings;
  close(): Promise<void>;
}

export function clientOf(url: string, logs: string[]): Client {
  const call: Client['call'] = async (token, method, route, body) => {
    const response = await fetch(url + route, {
      method,
      headers: {
        ...(token ? { Authorization: `Bearer ${token}` } : {}),
        ...(body === undefined ? {} : { 'Content-Type': 'application/json' }),
      },
      body: body === undefined ? undefined : JSON.stringify(body),
    });
    return { status: response.status, body: await response.json() };
  };
  const codeFor = (email: string): string => {
    const start = `Sign-in code for ${email.trim().toLowerCase()}: `;
    const line = logs.findLast((it) => it.startsWith(start));
    if (!line) throw new Error(`No code was printed for ${email}`);
    return line.slice(start.length);
  };
  const signIn: Client['signIn'] = async (email) => {
    const asked = await call(null, 'POST', '/auth/otp/request', { email });
    if (asked.status !== 200) throw new Error(asked.body.message);
    // A server in another process prints through a pipe, which can trail its answer.
    await call(null, 'GET', '/health');
    const { status, body } = await call(null, 'POST', '/auth/otp/verify', {
      email,
      code: codeFor(email),
    });
    if (status !== 200) throw new Error(body.message);
    return { token: body.token, userId: body.userId };
  };
  return { url, logs, codeFor, signIn, call };
}

async function administer(statement: string): Promise<void> {
  const client = new pg.Client(process.env.TEST_DATABASE_URL);
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

/** Settings for an empty database: PostgreSQL when TEST_DATABASE_URL is set, else SQLite. */
export async function freshStorage(): Promise<{ settings: Settings; remove(): Promise<void> }> {
  const dataDir = mkdtempSync(path.join(tmpdir(), 'coach-'));
  const settings: Settings = { PORT: '0', DATA_DIR: dataDir, AUTH_REQUESTS_PER_MINUTE: '1000000' };
  const name = `coach_${randomUUID().replaceAll('-', '')}`;
  const postgres = process.env.TEST_DATABASE_URL;
  if (postgres) {
    await administer(`create database ${name}`);
    settings.DATABASE_URL = Object.assign(new URL(postgres), { pathname: `/${name}` }).href;
  }
  const remove = async (): Promise<void> => {
    rmSync(dataDir, { recursive: true, force: true });
    if (postgres) await administer(`drop database if exists ${name} with (force)`);
  };
  return { settings, remove };
}

/** The real server on a free loopback port, with a database of its own. */
export async function startServer({
  env = {},
  now = Date.now,
  webDir,
}: { env?: Settings; now?: () => number; webDir?: string } = {}): Promise<TestServer> {
  const storage = await freshStorage();
  const settings = { ...storage.settings, ...env };
  const config = readConfig(settings);
  const logs: string[] = [];
  const app = await buildApp(config, {
    now,
    log: (line) => logs.push(line),
    webDir: webDir ?? path.join(config.dataDir, 'web'),
  });
  const url = await app.listen({ host: '127.0.0.1', port: 0 });
  const close = async (): Promise<void> => {
    const closing = app.close();
    // A connection that is busy just now would be kept alive for over a minute.
    app.server.closeAllConnections();
    await closing;
    await storage.remove();
  };
  return { ...clientOf(url, logs), settings, close };
}
