import { z } from 'zod';
import { ERROR_CODES, type ErrorCode } from './error-codes.js';

export const errorSchema = z
  .object({
    code: z.enum(ERROR_CODES).meta({ id: 'ErrorCode' }),
    message: z.string(),
    fieldErrors: z.record(z.string(), z.string()).optional(),
  })
  .meta({ id: 'Error' });

/** An error response that the client can act on. `code` is stable; `message` is technical and names the parameter and value. */
export class ApiError extends Error {
  constructor(
    readonly status: number,
    readonly code: ErrorCode,
    message: string,
    readonly fieldErrors?: Record<string, string>,
  ) {
    super(message);
  }
}

type ResourceName<Code = ErrorCode> = Code extends `${infer Name}_not_found`
  ? Name
  : never;

export function createNotFoundError(
  resourceName: ResourceName,
  id: string,
): ApiError {
  return new ApiError(
    404,
    `${resourceName}_not_found`,
    `No ${resourceName} has id ${JSON.stringify(id)}`,
  );
}

export function createFieldError(
  code: ErrorCode,
  fieldName: string,
  message: string,
): ApiError {
  return new ApiError(422, code, `${fieldName}: ${message}`, {
    [fieldName]: message,
  });
}
