import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { openStatement } from '@/rules/statements/open';
import { readStatement } from '@/rules/statements/read';
import { confirmImport, proposeImport } from '@/store/actions/importStatement';
import { settle, type Phone } from './device';

export function row(id: string, merchant: string, amountMinor: number, more: object = {}) {
  return { id, merchant, amountMinor, date: '2026-03-02', kind: 'purchase', ...more };
}

export function account(id: string, type: string, transactions: object[]) {
  return { id, name: id, type, currency: 'USD', balanceMinor: 120_000, transactions };
}

/** A file for the stand-in bank, whose one institution has the id `demo`. */
export function setUpBankFile() {
  const folder = mkdtempSync(path.join(tmpdir(), 'coach-bank-'));
  const file = path.join(folder, 'bank.json');
  afterAll(() => rmSync(folder, { recursive: true }));
  const setBank = (bank: object) =>
    writeFileSync(
      file,
      JSON.stringify({ institutions: [{ id: 'demo', name: 'Demo Bank', ...bank }] }),
    );
  const setRows = (...rows: object[]) => setBank({ accounts: [account('a1', 'checking', rows)] });
  return { file, setBank, setRows };
}

export function csv(...lines: string[]): string {
  return ['Date,Description,Amount', ...lines].join('\n');
}

export async function propose(phone: Phone, text: string, takenIn?: Set<number>) {
  const file = await openStatement(Buffer.from(text));
  const settings = { locale: 'en-US', currency: 'USD', today: '2026-03-10' };
  const reading = 'refused' in file ? file : readStatement(file, settings, { outSign: 'negative' });
  if ('refused' in reading) throw new Error(reading.refused);
  return phone.dispatch(proposeImport(reading.rows, takenIn));
}

/** Picks and confirms a file. Gives its import's id, and how many rows met each fate. */
export async function importFile(phone: Phone, text: string, takenIn?: Set<number>) {
  const done = await phone.dispatch(confirmImport(await propose(phone, text, takenIn)));
  if (typeof done === 'string') throw new Error(done);
  await settle();
  const fates = Object.fromEntries([...done.rowsBy].map(([fate, rows]) => [fate, rows.length]));
  return { id: done.statementId, fates };
}

/** In minor units, as the app shows it. */
export function spent({ purchases }: Phone): number {
  return purchases.reduce((sum, each) => sum + (each.refundedOn ? 0 : each.amountMinor), 0);
}
