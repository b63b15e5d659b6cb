import { CATEGORIES, DATE_KINDS, MOODS, RATINGS, SOURCES, TRIGGERS } from '@/types/vocabulary';
import * as field from '../fields';
import { declareKind } from './declare';

export const MOST_APART = 20;

export const purchase = declareKind(
  {
    source: field.choice(SOURCES).required().meta({ setBy: 'creation', otherwise: 'linked' }),
    merchant: field.merchant.meta({ group: 'name' }),
    // A bank's row is a fact, so it is kept even past the limit on typed amounts.
    amountMinor: field.anyAmount
      .when(['source', 'bankText'], ([source, bankText], unlimited) =>
        source === 'linked' && bankText ? unlimited : field.typedAmount,
      )
      .meta({ group: 'amount' }),
    currency: field.currency.required().meta({ group: 'amount' }),
    date: field.pastDay.meta({ group: 'moment' }),
    category: field.choice(CATEGORIES).required().meta({ group: 'category', otherwise: 'other' }),
    rating: field.choice(RATINGS).required().meta({ group: 'rating', otherwise: 'unrated' }),
    time: field.clockTime.nullable().meta({ group: 'moment' }),
    ratedAt: field.instant.nullable().meta({ group: 'rating' }),
    mood: field.choice(MOODS).nullable(),
    trigger: field.choice(TRIGGERS).nullable(),
    note: field.note.nullable(),
    accountId: field.identifier.nullable().meta({ setBy: 'server' }),
    /** The payee as the bank wrote it. */
    bankText: field.bankText.nullable().meta({ setBy: 'import' }),
    demo: field.flag.nullable().meta({ setBy: 'creation' }),
    /** How many equal rows the bank delivered at once. Absent means one. */
    repeats: field.wholeNumber().positive().nullable().meta({ setBy: 'import' }),
    /** How many of the `repeats` are included in `amountMinor`. Absent means one. */
    countedRepeats: field.wholeNumber().positive().nullable().meta({ group: 'amount' }),
    /** The `statement` record that brought it. */
    statementId: field.identifier.nullable().meta({ setBy: 'import' }),
    /** Set when `date` is not the day of purchase. */
    dateKind: field.choice(DATE_KINDS).nullable().meta({ setBy: 'import' }),
    /** A short hash of the name that the import guessed. A name that no longer fits it is the user's. */
    guessedName: field.identifier.nullable().meta({ setBy: 'creation' }),
    /** The category that the import guessed. Absent where the bank gave one. */
    guessedCategory: field.choice(CATEGORIES).nullable().meta({ setBy: 'creation' }),
    /** When the user picked a category for this one purchase. */
    categorisedAt: field.instant.nullable().meta({ group: 'category' }),
    /** When the user changed the name on this one purchase. */
    renamedAt: field.instant.nullable().meta({ group: 'name' }),
    /** The name it had until the user first changed it. */
    formerName: field.merchant.notRequired().meta({ group: 'name' }),
    /** The day its amount came back. */
    refundedOn: field.day.notRequired().meta({ setBy: 'import' }),
    /** The statement or account that the refund came with. */
    refundedBy: field.identifier.nullable().meta({ setBy: 'import' }),
    /** On a typed purchase: the bank purchase that is the same one, whatever either says. */
    sameAs: field.identifier.nullable().meta({ group: 'twin' }),
    /** On a typed purchase: bank purchases that only look the same. */
    apartFrom: field
      .listOf(field.identifier.required(), MOST_APART)
      .nullable()
      .meta({ group: 'twin' }),
  },
  {
    most: 100_000,
    // A rating rewrites one part, about 15 kB at 20,000 purchases.
    parts: 256,
    settle: (data) => ({
      ...data,
      accountId: data.accountId ?? null,
      ...(data.source === 'manual' && { bankText: undefined, repeats: undefined, demo: undefined }),
      ...(data.rating !== 'regret' && { mood: data.mood && null, trigger: data.trigger && null }),
    }),
  },
);
