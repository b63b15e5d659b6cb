import { spawn } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { createInterface } from 'node:readline';
import type { Change, Rejection } from '@/rules/wire';
import { readConfig } from '@/server/config';
import { openDatabase } from '@/server/db/open';
import type { Tables } from '@/server/db/tables';
import { clientOf, type Answer, type Client, type Settings } from '../harness/server';

export const ROOT = path.join(__dirname, '..', '..');
export const NOON = Date.parse('2026-03-15T12:00:00Z');
export const MINUTE = 60_000;

export const PURCHASE = {
  source: 'manual',
  accountId: null,
  merchant: 'Corner Shop',
  amountMinor: 1250,
  currency: 'USD',
  date: '2026-03-01',
  category: 'dining',
  rating: 'unrated',
};
export const REGRET = { rating: 'regret', mood: 'bored', trigger: 'social_media' };

export function write(kind: string, id: string, data: unknown, updatedAt = NOON) {
  return { writeId: randomUUID() as string, kind, id, updatedAt, data };
}

export function purchase(id: string, fields: object = {}, updatedAt = NOON) {
  return write('purchase', id, { ...PURCHASE, ...fields }, updatedAt);
}

export function refusal(status: number, error: string) {
  return { status, body: { error, message: expect.any(String) } };
}

export type Pulled = Omit<Change, 'data'> & { data: any };

export async function newUser(server: Client, email = `${randomUUID()}@example.com`) {
  return { email, ...userOf(server, await server.signIn(email)) };
}
export type User = ReturnType<typeof userOf>;

export function userOf(server: Client, { token, userId }: { token: string; userId: string }) {
  const call = (method: string, route: string, body?: unknown): Promise<Answer> =>
    server.call(token, method, route, body);
  const succeed: typeof call = async (...request) => {
    const answer = await call(...request);
    if (answer.status !== 200) throw new Error(`${answer.status} ${answer.body.message}`);
    return answer;
  };
  const push = async (...writes: unknown[]): Promise<Rejection[]> =>
    (await succeed('POST', '/sync', { writes })).body.rejected;
  const pull = async (since = ''): Promise<{ changes: Pulled[]; cursor: string }> => {
    const { changes, cursor, hasMore } = (await succeed('GET', `/sync?since=${since}`)).body;
    if (!hasMore) return { changes, cursor };
    const rest = await pull(cursor);
    return { changes: [...changes, ...rest.changes], cursor: rest.cursor };
  };
  /** The records of a kind that are not deleted. */
  const all = async (kind = 'purchase'): Promise<Pulled[]> =>
    (await pull()).changes.filter((change) => change.kind === kind && change.data);
  return { token, userId, call, succeed, push, pull, all };
}

/** Everything a copy of the database would show: its rows, and on SQLite its files' bytes too. */
export async function textAtRest(settings: Settings): Promise<string> {
  const config = readConfig(settings);
  const files = readdirSync(config.dataDir).map((name) =>
    readFileSync(path.join(config.dataDir, name), 'latin1'),
  );
  const db = await openDatabase(config);
  const tables = (await db.introspection.getTables()).map(({ name }) => name as keyof Tables);
  const rows = await Promise.all(tables.map((name) => db.selectFrom(name).selectAll().execute()));
  await db.destroy();
  return JSON.stringify(rows) + files.join();
}

/** The server's program in a process of its own. */
export function launch(settings: Settings, options: string[] = []) {
  const child = spawn(process.execPath, ['--import', 'tsx', 'server/main.ts', ...options], {
    cwd: ROOT,
    env: { PATH: process.env.PATH, NODE_ENV: 'test', ...settings },
  });
  const logs: string[] = [];
  const errors: string[] = [];
  createInterface(child.stderr).on('line', (line) => errors.push(line));
  const lines = createInterface(child.stdout).on('line', (line) => logs.push(line));
  const exited = new Promise<number | null>((resolve) => child.on('close', resolve));
  const ready = (): Promise<Client> =>
    new Promise((resolve, reject) => {
      lines.once('line', (line) => resolve(clientOf(line.split(' ').at(-1)!, logs)));
      void exited.then(() => reject(new Error(errors.join('\n'))));
    });
  return { child, logs, errors, exited, ready };
}
