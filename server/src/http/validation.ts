import { z } from 'zod';
import { ApiError, createFieldError } from './api-error.js';

const MAX_QUOTED_LENGTH = 60;

/** PostgreSQL stores neither NUL nor a lone surrogate, so no input may contain one. */
function assertStorableText(value: unknown, path: string[]): void {
  if (
    typeof value === 'string' &&
    (value.includes('\0') || !value.isWellFormed())
  ) {
    throw createFieldError(
      'invalid_input',
      path.join('.'),
      'must not contain NUL or an unpaired surrogate',
    );
  }
  if (typeof value === 'object' && value !== null) {
    for (const [key, child] of Object.entries(value)) {
      assertStorableText(child, [...path, key]);
    }
  }
}

function describeIssue(issue: z.core.$ZodIssue): string {
  const isScalar =
    typeof issue.input === 'string' || typeof issue.input === 'number';
  const received = isScalar
    ? ` (value ${JSON.stringify(String(issue.input).slice(0, MAX_QUOTED_LENGTH))})`
    : '';
  return `${issue.path.join('.') || 'input'}: ${issue.message}${received}`;
}

/** Parses `input`, or throws a 422 whose `fieldErrors` name each invalid field. */
export function parseInput<Schema extends z.ZodType>(
  schema: Schema,
  input: unknown,
): z.output<Schema> {
  const result = schema.safeParse(input, { reportInput: true });
  if (!result.success) {
    const issues = result.error.issues.slice(0, 20);
    const fieldErrors = Object.fromEntries(
      issues.map(issue => [issue.path.join('.'), issue.message]),
    );
    throw new ApiError(
      422,
      'invalid_input',
      issues.map(describeIssue).join('; '),
      fieldErrors,
    );
  }
  assertStorableText(result.data, []);
  return result.data;
}

/** A number in a query string or form field. `z.coerce.number()` would read an empty value as 0. */
export function parseNumberParameter<Schema extends z.ZodType>(schema: Schema) {
  return z.preprocess(
    value =>
      typeof value === 'string' && value.trim() !== '' ? Number(value) : value,
    schema,
  );
}

export const booleanParameterSchema = z.preprocess(
  value => (value === 'true' || value === 'false' ? value === 'true' : value),
  z.boolean(),
);

export const idSchema = z.guid().toLowerCase();
export const idParamsSchema = z.object({ id: idSchema });
