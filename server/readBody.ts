import type { FastifyRequest } from 'fastify';
import type { AnyObjectSchema, InferType } from 'yup';
import { ApiError } from './errors';

export function readBody<Schema extends AnyObjectSchema>(
  { body }: FastifyRequest,
  schema: Schema,
): InferType<Schema> {
  if (typeof body !== 'object' || body === null || Array.isArray(body)) {
    throw new ApiError(400, 'invalid_request', 'Send a JSON object.');
  }
  const known = Object.keys(schema.fields).map((name) => [name, Reflect.get(body, name)]);
  return schema.validateSync(Object.fromEntries(known));
}
