import { toUnits } from '../money';
import type { GoalData } from '../records';

const MINOR = 'Minor';

/** `amountMinor` becomes `amount`, and so on. Each is in `<name>Currency`, or else in `currency`. */
export function inUnits(record: object): Record<string, unknown> {
  const fields = record as Record<string, unknown>;
  const shown: Record<string, unknown> = {};
  for (const [name, value] of Object.entries(fields)) {
    const bare = name.endsWith(MINOR) && name.slice(0, -MINOR.length);
    const currency = bare && (fields[`${bare}Currency`] ?? fields.currency);
    if (!bare || typeof currency !== 'string') shown[name] = value;
    else shown[bare] = typeof value === 'number' ? toUnits(value, currency) : value;
  }
  return shown;
}

/** Only a cap's figures are money. */
export function goalFigure({ type, currency }: GoalData, value: number): number {
  return type === 'spend_cap_category' ? toUnits(value, currency ?? '') : value;
}

export function goalInUnits(goal: GoalData): object {
  return {
    ...goal,
    target: goalFigure(goal, goal.target),
    earlierTargets: goal.earlierTargets?.map(({ before, target }) => ({
      before,
      target: goalFigure(goal, target),
    })),
  };
}
