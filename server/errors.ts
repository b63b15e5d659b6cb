import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { ValidationError } from 'yup';
import type { ErrorAnswer } from '@/rules/wire';
import { isStorageFailure } from './db/health';

/** A refusal with a fixed code for programs and a message for a person. */
export class ApiError extends Error {
  constructor(
    readonly statusCode: number,
    readonly code: string,
    message: string,
  ) {
    super(message);
  }
}

/** Names a failure for the log. Messages are left out, since they can quote what a user wrote. */
export function describeFailure(error: unknown): string {
  const { name = 'Error', code = '', stack = '' } = error as Partial<FastifyError>;
  const frames = stack.split('\n').filter((line) => /^\s+at .*:\d+\)?$/.test(line));
  return [`${name} ${code}`.trim(), ...frames.slice(0, 5)].join('\n');
}

export function storageFull(): ApiError {
  const message = 'The server cannot store anything just now. Its disk may be full.';
  return new ApiError(503, 'storage_full', message);
}

function asRefusal(error: FastifyError): ApiError | undefined {
  if (error instanceof ApiError) return error;
  if (error instanceof ValidationError) return new ApiError(400, 'invalid_request', error.message);
  if (error.statusCode === 413) return new ApiError(413, 'too_large', 'That request is too large.');
  if (error.statusCode !== undefined && error.statusCode < 500) {
    return new ApiError(
      error.statusCode,
      'invalid_request',
      'That request could not be read. Send JSON.',
    );
  }
  return undefined;
}

type ErrorHandler = (error: FastifyError, request: FastifyRequest, reply: FastifyReply) => void;

export function errorHandler(log: (line: string) => void): ErrorHandler {
  return (error, request, reply) => {
    let refusal = asRefusal(error);
    if (!refusal) {
      log(`${request.method} ${request.routeOptions.url} failed: ${describeFailure(error)}`);
      if (isStorageFailure(error)) refusal = storageFull();
    }
    const answer: ErrorAnswer = {
      error: refusal?.code ?? 'server_error',
      message: refusal?.message ?? 'Something went wrong on the server. Try again in a moment.',
    };
    reply.code(refusal?.statusCode ?? 500).send(answer);
  };
}
