import { object, type AnyObjectSchema, type InferType, type Schema } from 'yup';
import type { Day } from '@/types/values';
import { LIMITS } from '../limits';

/** What a field says of itself through yup's `meta`, beside its checks. */
export interface FieldTraits {
  /** The fields of one group mean nothing apart, so a write to one claims them all. */
  group?: string;
  /**
   * Who sets it, if not any write: the server alone; the write that creates the record; or an
   * import, which creates the record or names the field in `changed`.
   */
  setBy?: 'server' | 'creation' | 'import';
  /** Joins two values in place of the later one winning. */
  grows?(stored: unknown, sent: unknown, latestDay: Day): unknown;
  /** Stored as a position in this list. */
  choices?: readonly string[];
  /** A quick test that a value is safe to show. By default, that it has the field's type. */
  holds?(value: unknown): boolean;
  /** Shown in place of a value that only a later release knows. */
  otherwise?: unknown;
}

declare module 'yup' {
  // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- yup's way to type `meta`
  interface CustomSchemaMetadata extends FieldTraits {}
}

export interface Field extends FieldTraits {
  name: string;
  isOptional: boolean;
  /** Whether its checks read other fields. */
  isConditional: boolean;
  holds(value: unknown): boolean;
}

interface KindRules<Data> {
  /** How many of the kind an account holds. */
  most: number;
  mostBytes?: number;
  /** How many keys of device storage the kind is spread over. Part of the stored format. */
  parts?: number;
  /** The id of a kind that has one record, which cannot be deleted. */
  onlyId?: string;
  /** Restores what must hold between fields that were merged one by one. */
  settle?(data: Data): Data;
}

export interface Declaration<Data = object> extends KindRules<Data> {
  mostBytes: number;
  parts: number;
  schema: AnyObjectSchema;
  /** In the order of their stored columns. */
  fields: ReadonlyMap<string, Field>;
}

export type DataOf<Declared> = Declared extends Declaration<infer Data> ? Data : never;

function fieldOf(name: string, schema: Schema): Field {
  const traits = schema.meta();
  const { type } = schema;
  return {
    name,
    isOptional: schema.spec.optional,
    isConditional: schema.deps.length > 0,
    holds: (value) => traits?.choices?.includes(value as string) ?? typeof value === type,
    ...traits,
  };
}

/** The order of the fields is the stored format: a new one goes at the end, and is optional. */
export function declareKind<Shape extends Record<string, Schema>>(
  shape: Shape,
  rules: NoInfer<KindRules<InferType<ReturnType<typeof object<object, Shape>>>>>,
): Declaration<InferType<ReturnType<typeof object<object, Shape>>>> {
  return {
    mostBytes: LIMITS.bytesPerRecord,
    parts: 1,
    ...rules,
    schema: object(shape),
    fields: new Map(Object.entries(shape).map(([name, field]) => [name, fieldOf(name, field)])),
  };
}
