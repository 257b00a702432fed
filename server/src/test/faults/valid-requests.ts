import sql from 'sql-template-tag';
import type supertest from 'supertest';
import { executeStatement } from '../../database/query.js';
import { useTestApp } from '../app.js';
import { createPrice, createRestaurant, createUser } from '../factories.js';
import { createListedRestaurants } from '../foodlist-factories.js';
import { renderMenuImage } from '../menu-image.js';
import { createPhoto } from '../photo-factories.js';
import {
  advanceTime,
  createSignInFlows,
  EMAIL,
  PHONE,
} from '../sign-in/flows.js';
import {
  resolveSchema,
  type Field,
  type FieldSchema,
  type Operation,
} from './openapi-fields.js';

type App = ReturnType<typeof useTestApp>;
type Values = Record<string, unknown>;

const photo = await renderMenuImage([['Migas plate', '$7.25']]);

/** Creates the rows that `operation` refers to, and returns its user with the values of the fields that name them. */
async function createFixture(
  { request, dependencies }: App,
  operation: Operation,
) {
  const { city, list, restaurants } = await createListedRestaurants(1);
  const restaurant = restaurants[0]!;
  const [user, otherUser] = [await createUser(), await createUser()];
  const { meal, report } = await createPrice(restaurant, { userId: user.id });
  const flows = createSignInFlows(request);
  const createValuesByPathPrefix: Record<
    string,
    () => Values | Promise<Values>
  > = {
    '/auth/apple': async () =>
      (await request().post('/dev/apple/authorizations').send({ email: EMAIL }))
        .body,
    '/auth/email/codes': async () => {
      const grant = await flows.startEmailSignIn();
      advanceTime({ minutes: 1 });
      return grant;
    },
    '/auth/exchange': () => flows.startEmailSignIn(),
    '/auth/registrations': async () => (await flows.signInWithWhatsApp()).body,
    '/auth/whatsapp/codes': () => ({ phone: PHONE }),
    '/auth/whatsapp': async () => {
      await flows.sendWhatsAppCode();
      return { phone: PHONE, code: await flows.readCode(PHONE) };
    },
    '/cities': () => ({ id: city.id }),
    '/foodlists': () => ({ id: list.id }),
    '/meals': () => ({ id: meal.id }),
    '/photos': async () => ({
      id: (await createPhoto(restaurant, user, dependencies.mediaStorage)).id,
    }),
    '/price-reports/{id}/author-block': async () => ({
      id: (await createPrice(restaurant, { userId: otherUser.id })).report.id,
    }),
    '/price-reports': () => ({ id: report.id }),
    '/reports': () => ({ targetId: otherUser.id }),
    '/restaurants/{id}': async () =>
      operation.method === 'delete'
        ? {
            id: (
              await createRestaurant(city, {
                status: 'pending',
                createdBy: user.id,
              })
            ).id,
          }
        : {},
    '/users': () => ({ id: otherUser.id }),
  };
  const [, createPathValues] =
    Object.entries(createValuesByPathPrefix).find(([prefix]) =>
      operation.path.startsWith(prefix),
    ) ?? [];
  const values: Values = {
    id: restaurant.id,
    restaurantId: restaurant.id,
    cityId: city.id,
    lat: city.lat,
    lng: city.lng,
    price: '5',
    username: 'maya_eats',
    ...(await createPathValues?.()),
  };
  return { user, values };
}

/** The fixture's value for `name`, else any value that `schema` accepts. */
function createValidValue(
  name: string,
  schema: FieldSchema,
  values: Values,
): unknown {
  if (schema.properties) {
    return Object.fromEntries(
      (schema.required ?? []).map(key => [
        key,
        createValidValue(key, resolveSchema(schema.properties![key]!), values),
      ]),
    );
  }
  if (schema.items) {
    return [createValidValue(name, resolveSchema(schema.items), values)];
  }
  const valuesByType: Values = { boolean: true, integer: 1, number: 1 };
  return (
    values[name] ??
    schema.const ??
    schema.enum?.[0] ??
    valuesByType[String(schema.type)] ??
    'Pozole'.padEnd(schema.minLength ?? 0, 'e')
  );
}

function toText(value: unknown) {
  return typeof value === 'string'
    ? value.toWellFormed()
    : String(JSON.stringify(value));
}

/** Returns a function that sends `operation` with valid fields, apart from those in its argument. */
export async function createSender(app: App, operation: Operation) {
  const { user, values } = await createFixture(app, operation);

  return async (overrides: Values = {}): Promise<supertest.Response> => {
    await executeStatement(sql`DELETE FROM rate_limits`);
    const getValues = (location: Field['location']) =>
      operation.fields
        .filter(
          field =>
            field.location === location && field.schema.format !== 'binary',
        )
        .filter(
          ({ name, isRequired }) =>
            isRequired || name in overrides || name in values,
        )
        .map(({ name, schema }): [string, unknown] => [
          name,
          name in overrides
            ? overrides[name]
            : createValidValue(name, schema, values),
        ]);

    const getTexts = (location: Field['location']) =>
      Object.fromEntries(
        getValues(location).map(([name, value]) => [name, toText(value)]),
      );
    const path = operation.path.replace(/{(\w+)}/g, (_match, name) =>
      encodeURIComponent(getTexts('path')[name]!),
    );
    const agent = app.request(user);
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
