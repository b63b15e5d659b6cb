import {
  findTwins,
  foldPurchase,
  PAIRING_FIELDS,
  type Identified,
  type Pairable,
  type Twins,
} from '@/rules/imports/twins';
import { byPart, memoised, unlessSame, type Selector } from './records';

type Parts<Shown> = readonly (readonly Shown[])[];

function pairsAlike(part: readonly Pairable[], before: readonly Pairable[]): boolean {
  const earlier = new Map(before.map((purchase) => [purchase.id, purchase]));
  return (
    part.length === before.length &&
    part.every((purchase) => {
      const was = earlier.get(purchase.id);
      return was === purchase || PAIRING_FIELDS.every((name) => was?.[name] === purchase[name]);
    })
  );
}

/** Folds bank rows into their typed twins. A rating pairs nothing anew, and refolds one part. */
export function withTwinsFolded<Shown extends Identified>(
  selectUnfolded: Selector<Parts<Shown>>,
): { selectParts: Selector<Parts<Shown>>; selectTwins: Selector<Twins> } {
  const selectPairable = byPart(selectUnfolded, (part, _context, before): readonly Pairable[] =>
    before && pairsAlike(part, before) ? before : part,
  );
  const selectTwins: Selector<Twins> = memoised([selectPairable], (parts) =>
    findTwins(([] as Pairable[]).concat(...parts)),
  );
  const selectPairedRows = byPart(
    selectUnfolded,
    (part, { typedOf }, before): readonly Shown[] =>
      unlessSame(typedOf.size > 0 ? part.filter(({ id }) => typedOf.has(id)) : [], before),
    selectTwins,
  );
  const selectFold = memoised([selectTwins, selectPairedRows], (twins, parts) => {
    const rows = new Map(parts.flat().map((row) => [row.id, row]));
    const find = (id: string): Shown | undefined => rows.get(id);
    return rows.size > 0 ? (purchase: Shown) => foldPurchase(purchase, twins, find) : undefined;
  });
  const selectParts = byPart(
    selectUnfolded,
    (part, fold, before): readonly Shown[] =>
      fold
        ? unlessSame(
            part.map(fold).filter((each) => each !== undefined),
            before,
          )
        : part,
    selectFold,
  );
  return { selectParts, selectTwins };
}
