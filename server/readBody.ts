import type { FastifyRequest } from 'fastify';
import type { AnyObjectSchema, InferType } from 'yup';
import { ApiError } from './errors';

/** For a body whose fields are text, numbers or flags. */
export function readBody<Schema extends AnyObjectSchema>(
  { body }: FastifyRequest,
  schema: Schema,
): InferType<Schema> {
  if (typeof body !== 'object' || body === null || Array.isArray(body)) {
    throw new ApiError(400, 'invalid_request', 'Send a JSON object.');
  }
  const known = Object.keys(schema.fields).map((name) => {
    const value: unknown = Reflect.get(body, name);
    // Yup would call the object's own `toString`.
    if (typeof value === 'object' && value !== null) {
      throw new ApiError(400, 'invalid_request', `${name} has the wrong type.`);
    }
    return [name, value];
  });
  return schema.validateSync(Object.fromEntries(known));
}
