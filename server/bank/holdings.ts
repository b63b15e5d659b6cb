import { shiftDays } from '@/rules/days';
import { merchantLookup } from '@/rules/imports/merchantLookup';
import type { BankRow, Holdings } from '@/rules/imports/types';
import { toEntity } from '@/rules/records/entity';
import type { Ledger } from '../sync/ledger';
import { loadMerchantRule } from './merchantRule';

/** Days from a row, with no month between them, back to the twin of a purchase that it refunds. */
const REACH = [7, 0, -24, -48, -72, -96];

async function idsNear({ db, userId }: Ledger, rows: readonly BankRow[]): Promise<string[]> {
  const days = [...new Set(rows.map(({ date }) => date))];
  const months = new Set(days.flatMap((day) => REACH.map((by) => shiftDays(day, by).slice(0, 7))));
  const found = await db
    .selectFrom('records')
    .select('id')
    .where('user_id', '=', userId)
    .where('kind', '=', 'purchase')
    // The two databases share no way to look into JSON but as text.
    .where((is) => is.or([...months].map((month) => is('data', 'like', `%"date":"${month}-%`))))
    .execute();
  return found.map(({ id }) => id);
}

/** The purchases that a delivery can concern: those it names, and those near its dates. */
export async function loadHoldings(
  ledger: Ledger,
  rows: readonly BankRow[],
  namedIds: readonly string[],
): Promise<Holdings> {
  const ids = [...new Set([...namedIds, ...(await idsNear(ledger, rows))])];
  await ledger.load('purchase', ids);
  const stored = ids.flatMap((id) => {
    const version = ledger.get('purchase', id);
    return version?.data ? toEntity<'purchase'>(version, version.data) : [];
  });
  const { purchaseShower, readMerchants } = await loadMerchantRule();
  const show = purchaseShower(await ledger.loadAll('merchant'), stored);
  return {
    purchases: stored.map((purchase) => show(purchase)),
    isDeleted: (id) => ledger.get('purchase', id)?.data === null,
    merchantOf: merchantLookup(readMerchants, show.idOf, rows, stored),
  };
}
