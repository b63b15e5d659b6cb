import { LIMITS } from '../limits';
import type { PurchaseData } from '../records';
import { shorten } from '../text';
import { readableMerchant } from './firstRule';
import { hasGuessedCategory } from './guesses';
import { nameKey, type BankReading, type Reading } from './identity';
import { bestForms } from './joins';
import {
  payeeMark,
  READING_LISTS,
  storedName,
  type Payee,
  type ReadingList,
  type ReadingRow,
  type Readings,
} from './readings';
import { bankTextReader, readTypedName } from './text';

interface Finding extends BankReading {
  list: Exclude<ReadingList, 'joined'>;
  mark?: string;
  /** The key of the name that release 0.1.0 gave it, if that was another. */
  firstKey?: string;
}

// Each spread comes last: extended afterwards, a copy gets a hidden class of its own in V8.
function examine(
  name: string,
  bankText: string | null | undefined,
  readBankText: (bankText: string) => BankReading,
): Finding {
  if (!bankText) return { list: 'typed', ...readTypedName(name) };
  const reading = readBankText(bankText);
  if (name === reading.name || name === shorten(bankText, LIMITS.name)) {
    return { list: 'bank', ...reading };
  }
  if (name !== shorten(readableMerchant(bankText), LIMITS.name))
    return { list: 'edited', ...reading };
  return { list: 'bank', firstKey: nameKey(name), ...reading };
}

/** In a fixed order, so that equal readings are equal text. */
function toRows(entries: Iterable<readonly [string, Reading]>): ReadingRow[] {
  const rows = new Map<string, [...ReadingRow]>();
  for (const [mark, { name, category }] of [...entries].sort(([a], [b]) => (a < b ? -1 : 1))) {
    const row = rows.get(`${category} ${name}`) ?? [name, category];
    rows.set(`${category} ${name}`, row);
    row.push(mark);
  }
  return [...rows.values()];
}

/** Runs the text rule over one account, in as many steps as the caller likes. */
export class MerchantStudy {
  private readonly findings = new Map<string, Finding>();
  private readonly readBankText = bankTextReader();
  private earlier: ReadonlyMap<string, Finding> | undefined;

  /** An earlier study spares it reading the same texts again. */
  constructor(earlier?: MerchantStudy) {
    this.earlier = earlier?.findings;
  }

  /** Takes purchases, and the spellings of merchant records. Gives how many texts it had to read. */
  add(payees: Iterable<Payee & Partial<PurchaseData>>): number {
    let read = 0;
    for (const payee of payees) {
      const name = storedName(payee);
      const key = `${name}\n${payee.bankText ?? ''}`;
      let finding = this.findings.get(key) ?? this.earlier?.get(key);
      if (!finding) {
        finding = examine(name, payee.bankText, this.readBankText);
        read += 1;
      }
      this.findings.set(key, finding);
      const differs =
        finding.name !== name || (finding.category !== payee.category && hasGuessedCategory(payee));
      if (differs) finding.mark ??= payeeMark(payee);
    }
    return read;
  }

  finish(): Readings {
    this.earlier = undefined;
    const findings = [...this.findings.values()];
    const fromBank = findings.filter(({ list }) => list !== 'typed');
    const best = bestForms(fromBank);
    const keysInUse = new Set([...best.values()].map(({ key }) => key));
    const joined = new Map<string, Reading>();
    for (const [name, { key, form }] of best) if (form.name !== name) joined.set(key, form);
    // Other records, such as a choice about a subscription, still hold 0.1.0's names.
    for (const { name, firstKey } of fromBank) {
      const form = firstKey && !keysInUse.has(firstKey) && best.get(name)?.form;
      if (form) joined.set(firstKey, form);
    }
    const entriesOf = (list: ReadingList): Iterable<[string, Reading]> =>
      list === 'joined'
        ? joined
        : findings.flatMap((each): [string, Reading][] =>
            each.mark && each.list === list ? [[each.mark, each]] : [],
          );
    return Object.fromEntries(
      READING_LISTS.map((list) => [list, toRows(entriesOf(list))]),
    ) as Record<ReadingList, ReadingRow[]>;
  }
}
