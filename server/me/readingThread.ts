import { parentPort, workerData } from 'node:worker_threads';
import { readAccount, type Reading, type ReadKind, type ReadRecords } from '@/rules/export/reading';
import { purchaseShower } from '@/rules/merchants/read';
import { RECORDS, type Entity } from '@/rules/records';
import { entityOfRow, type Row } from './storedAccount';

// Is sent pages of rows and then null, and answers with the account's reading.

export type ThreadInput = { kind: ReadKind; rows: Row[] } | null;
/** Each page as JSON, so that the main thread takes them in one at a time. */
export type ThreadOutput = [keyof Reading, string[]][];

/** Notes and unknown fields are most of what a record can weigh, and no rule reads them. */
function lightened(purchase: Entity): Entity {
  const { fields } = RECORDS.purchase;
  const isRead = ([name, value]: [string, unknown]): boolean =>
    name === 'id' || (value !== null && fields.has(name) && name !== 'note');
  return Object.fromEntries(Object.entries(purchase).filter(isRead)) as Entity;
}

function answer(records: ReadRecords): ThreadOutput {
  const reading = readAccount(records, workerData, purchaseShower);
  return (Object.keys(reading) as (keyof Reading)[]).map((name) => [
    name,
    Array.from(reading[name], (page) => JSON.stringify(page)),
  ]);
}

function listen(): void {
  const records: ReadRecords = { purchase: [], merchant: [], goal: [], subscription: [] };
  parentPort?.on('message', (input: ThreadInput) => {
    if (!input) return parentPort?.postMessage(answer(records));
    const entities = input.rows.map(entityOfRow);
    const held: Entity[] = records[input.kind];
    held.push(...(input.kind === 'purchase' ? entities.map(lightened) : entities));
  });
}

listen();
