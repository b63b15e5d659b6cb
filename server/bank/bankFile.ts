import { readFile } from 'node:fs/promises';
import { array, boolean, object, ValidationError } from 'yup';
import * as field from '@/rules/fields';
import { ACCOUNT_TYPES, CATEGORIES } from '@/types/vocabulary';
import { ApiError } from '../errors';
import { TRANSACTION_KINDS } from './provider';
import type { StandInInstitution } from './standIn';

const name = field.text().trim().required();
const word = field.text().trim().lowercase();

const transaction = object({
  id: name,
  date: field.day.trim(),
  time: field.clockTime.transform((value: unknown) => value || null).nullable(),
  merchant: name,
  amountMinor: field.wholeNumber().required(),
  category: word
    .transform((value: unknown) => CATEGORIES.find((known) => known === value) ?? 'other')
    .oneOf(CATEGORIES)
    .nullable(),
  kind: word.oneOf(TRANSACTION_KINDS).required(),
  pending: boolean().nullable(),
});

const account = object({
  id: name,
  name,
  type: word.oneOf(ACCOUNT_TYPES).required(),
  currency: field.currency.trim().uppercase().required(),
  balanceMinor: field.wholeNumber().required(),
  transactions: array(transaction).required(),
});

const bankFile = object({
  institutions: array(
    object({
      id: name,
      name,
      failure: field.text().nullable(),
      needsReauth: boolean().nullable(),
      accounts: array(account).default([]),
    }),
  ).required(),
});

function describe(error: unknown): string {
  if (error instanceof ValidationError)
    return `is wrong at ${error.path}: ${error.message.slice(0, 200)}`;
  if (error instanceof SyntaxError) return 'is not valid JSON.';
  return `cannot be read (${(error as NodeJS.ErrnoException).code}).`;
}

export async function readBankFile(file: string): Promise<StandInInstitution[]> {
  try {
    const content: unknown = JSON.parse(
      new TextDecoder('utf-8', { fatal: true }).decode(await readFile(file)),
    );
    return bankFile.validateSync(content).institutions;
  } catch (error) {
    throw new ApiError(502, 'bank_unavailable', `The demo bank file ${describe(error)}`);
  }
}
