import { z } from 'zod';

export const errorSchema = z
  .object({
    code: z.string(),
    message: z.string(),
    fieldErrors: z.record(z.string(), z.string()).optional(),
  })
  .meta({ id: 'Error' });

/** A refusal that the client can act on. `code` is stable; `message` is technical and names the parameter and value. */
export class ApiError extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    message: string,
    readonly fieldErrors?: Record<string, string>,
  ) {
    super(message);
  }
}

export function createNotFoundError(
  resourceName: string,
  id: string,
): ApiError {
  return new ApiError(
    404,
    `${resourceName}_not_found`,
    `No ${resourceName} has id ${JSON.stringify(id)}`,
  );
}

export function createFieldError(
  code: string,
  fieldName: string,
  message: string,
): ApiError {
  return new ApiError(422, code, `${fieldName}: ${message}`, {
    [fieldName]: message,
  });
}
