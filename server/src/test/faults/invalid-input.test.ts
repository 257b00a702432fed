import { randomUUID } from 'node:crypto';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { useTestApp } from '../app.js';
import { createUser } from '../factories.js';
import { listOperations, type Field } from './openapi-fields.js';
import { createSender } from './valid-requests.js';

const app = useTestApp();

function listInvalidValues({ location, name, schema }: Field): unknown[] {
  return [
    'a\0b',
    'a'.repeat(9_000),
    ...(location === 'body' ? ['a\ud800b', { $gt: 1 }, [[]]] : []),
    ...(schema.maximum === undefined ? [] : [schema.maximum + 1, 'NaN', '']),
    ...(name === 'cursor'
      ? ['x', Buffer.from(`-1e999|${'0'.repeat(36)}`).toString('base64url')]
      : []),
  ];
}

const arbitraryValue = fc.oneof(
  fc.string({ unit: 'binary', minLength: 1 }),
  fc.double(),
  fc.jsonValue({ maxDepth: 1 }),
  fc.constantFrom(
    '%',
    '_',
    '\\',
    "'",
    '$1',
    '0000-01-01T00:00:00Z',
    '9'.repeat(25),
    90,
    -180,
    randomUUID(),
  ),
);

describe.each(
  listOperations().map(
    operation =>
      [
        `${operation.method.toUpperCase()} ${operation.path}`,
        operation,
      ] as const,
  ),
)('%s', (_title, operation) => {
  test('accepts the base request', async () => {
    const send = await createSender(app, operation);
    const { status, text } = await send();
    expect(status, text).toBeLessThan(300);
  });

  test('responds to each invalid field with a 422 that names it', async () => {
    const send = await createSender(app, operation);
    for (const field of operation.fields) {
      // A multipart field is text, which can carry neither an object nor an unpaired surrogate.
      const location =
        operation.contentType === 'multipart/form-data'
          ? 'query'
          : field.location;
      for (const value of listInvalidValues({ ...field, location })) {
        const { status, body } = await send({ [field.name]: value });
        const fieldNames = Object.keys(body.fieldErrors ?? {}).map(
          path => path.split('.')[0],
        );
        expect
          .soft(
            { status, fieldNames },
            `${field.name} = ${JSON.stringify(value).slice(0, 30)}`,
          )
          .toEqual({
            status: 422,
            fieldNames: expect.arrayContaining([field.name]),
          });
      }
    }
  });

  test('never responds with a 5xx to an arbitrary field', async () => {
    const send = await createSender(app, operation);
    await fc.assert(
      fc.asyncProperty(
        fc.constantFrom(...operation.fields),
        arbitraryValue,
        async ({ name }, value) => {
          expect((await send({ [name]: value })).status).toBeLessThan(500);
        },
      ),
      { seed: 1, numRuns: 10 * operation.fields.length },
    );
  });
});

test.each(listOperations().filter(operation => operation.contentType))(
  '$method $path responds with a 4xx to a malformed or oversized body',
  async ({ method, path, contentType }) => {
    const agent = app.request(await createUser());
    const url = path.replace(/{\w+}/g, randomUUID());
    for (const body of [
      '{"a":',
      '[]',
      JSON.stringify({ padding: 'a'.repeat(200_000) }),
    ]) {
      const { status } = await agent[method](url).type(contentType!).send(body);
      expect.soft(String(status), body.slice(0, 10)).toMatch(/^4/);
    }
  },
);
