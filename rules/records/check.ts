import { ValidationError } from 'yup';
import { RECORDS, type Kind } from '.';
import type { FieldContext } from '../fields';
import { byteLength } from '../text';

const DEEPEST = 8;

function fitsDepth(value: unknown, depth: number): boolean {
  if (typeof value !== 'object' || value === null) return true;
  return depth > 0 && Object.values(value).every((inner) => fitsDepth(inner, depth - 1));
}

/** Comes before any other check, so that none of them meets more than a record's worth. */
export function sizeProblem(kind: Kind, data: unknown): string | undefined {
  if (typeof data !== 'object' || data === null || Array.isArray(data)) {
    return 'data must be an object.';
  }
  if (!fitsDepth(data, DEEPEST)) return `data can be at most ${DEEPEST} levels deep.`;
  const { mostBytes } = RECORDS[kind];
  if (byteLength(JSON.stringify(data)) <= mostBytes) return undefined;
  return `That record is too large: at most ${mostBytes / 1000} kB.`;
}

/** What is wrong with the named fields of a record, if anything. Nothing is converted. */
export function fieldProblem(
  kind: Kind,
  data: object,
  names: readonly string[],
  context: FieldContext,
): string | undefined {
  const { schema, fields } = RECORDS[kind];
  try {
    for (const name of names) {
      const field = fields.get(name);
      const isRightlyAbsent =
        field?.isOptional && !field.isConditional && Reflect.get(data, name) == null;
      if (field && !isRightlyAbsent) schema.validateSyncAt(name, data, { strict: true, context });
    }
    return undefined;
  } catch (error) {
    if (error instanceof ValidationError) return error.message;
    throw error;
  }
}
