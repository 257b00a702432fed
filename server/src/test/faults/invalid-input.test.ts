import { randomUUID } from 'node:crypto';
import fc from 'fast-check';
import sharp from 'sharp';
import sql from 'sql-template-tag';
import { describe, expect, test } from 'vitest';
import { executeStatement } from '../../database/query.js';
import { useTestApp } from '../app.js';
import { createUser, createPrice } from '../factories.js';
import { createListedRestaurants } from '../foodlist-factories.js';
import {
  listOperations,
  resolveSchema,
  type Field,
  type FieldSchema,
  type Operation,
} from './openapi-fields.js';

const { request } = useTestApp();
const photo = await sharp({
  create: { width: 400, height: 400, channels: 3, background: 'white' },
})
  .jpeg()
  .toBuffer();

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

/** Returns a function that sends `operation` with valid fields, apart from those in its argument. */
async function createSender(operation: Operation) {
  const {
    city,
    list,
    restaurants: [restaurant],
  } = await createListedRestaurants(1);
  const [user, otherUser] = [await createUser(), await createUser()];
  const { meal } = await createPrice(restaurant!, { userId: otherUser.id });
  const idsByResource: Record<string, string> = {
    cities: city.id,
    foodlists: list.id,
    meals: meal.id,
    users: otherUser.id,
  };
  const valuesByName: Record<string, unknown> = {
    id: idsByResource[operation.path.split('/')[1]!],
    cityId: city.id,
    lat: city.lat,
    lng: city.lng,
    price: '5',
    email: 'maya@example.com',
  };

  function createValidValue(name: string, schema: FieldSchema): unknown {
    if (schema.properties) {
      return Object.fromEntries(
        Object.entries(schema.properties).map(([key, child]) => [
          key,
          createValidValue(key, resolveSchema(child)),
        ]),
      );
    }
    const valuesByType: Record<string, unknown> = {
      boolean: true,
      integer: 1,
      number: 1,
      array: schema.items && [
        createValidValue(name, resolveSchema(schema.items)),
      ],
    };
    const text =
      schema.format === 'uuid'
        ? restaurant!.id
        : randomUUID()
            .slice(0, 8)
            .padEnd(schema.minLength ?? 0, 'a');
    return (
      valuesByName[name] ??
      schema.const ??
      schema.enum?.[0] ??
      valuesByType[String(schema.type)] ??
      text
    );
  }

  return async (overrides: Record<string, unknown>) => {
    await executeStatement(sql`DELETE FROM rate_limits`);
    const getValues = (location: Field['location']) =>
      operation.fields
        .filter(
          field =>
            field.location === location && field.schema.format !== 'binary',
        )
        .filter(
          ({ name, isRequired }) =>
            isRequired || name in overrides || name in valuesByName,
        )
        .map(({ name, schema }): [string, unknown] => [
          name,
          name in overrides ? overrides[name] : createValidValue(name, schema),
        ]);
    const toText = (value: unknown) =>
      typeof value === 'string'
        ? value.toWellFormed()
        : String(JSON.stringify(value));
    const getTexts = (location: Field['location']) =>
      Object.fromEntries(
        getValues(location).map(([name, value]) => [name, toText(value)]),
      );
    const path = operation.path.replace(/{(\w+)}/g, (_match, name) =>
      encodeURIComponent(getTexts('path')[name]!),
    );
    const agent = request(user);
    const pending = agent[operation.method](path).query(getTexts('query'));
    if (operation.contentType === 'multipart/form-data') {
      return pending
        .field(getTexts('body'))
        .attach(
          'photo',
          'photo' in overrides ? Buffer.from(toText(overrides.photo)) : photo,
          'photo.jpg',
        );
    }
    return operation.contentType
      ? pending.send(Object.fromEntries(getValues('body')))
      : pending;
  };
}

describe.each(
  listOperations().map(
    operation =>
      [
        `${operation.method.toUpperCase()} ${operation.path}`,
        operation,
      ] as const,
  ),
)('%s', (_title, operation) => {
  test('answers 4xx to each invalid field', async () => {
    const send = await createSender(operation);
    for (const field of operation.fields) {
      // A multipart field is text, which can carry neither an object nor an unpaired surrogate.
      const location =
        operation.contentType === 'multipart/form-data'
          ? 'query'
          : field.location;
      for (const value of listInvalidValues({ ...field, location })) {
        const { status } = await send({ [field.name]: value });
        expect
          .soft(
            String(status),
            `${field.name} = ${JSON.stringify(value).slice(0, 30)}`,
          )
          .toMatch(/^4/);
      }
    }
  });

  test('never answers 5xx to an arbitrary field', async () => {
    const send = await createSender(operation);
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
  '$method $path answers 4xx to a malformed or oversized body',
  async ({ method, path, contentType }) => {
    const agent = request(await createUser());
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
