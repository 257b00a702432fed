import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, test } from 'vitest';
import type { City } from '../../models/city.js';
import { Restaurant } from '../../models/restaurant.js';
import { useTestApp } from '../../test/app.js';
import {
  createCity,
  createUser,
  createRestaurant,
} from '../../test/factories.js';

const { request } = useTestApp();

const DEGREES_PER_METER = 1 / 111_195;

let city: City;
let user: Awaited<ReturnType<typeof createUser>>;

beforeEach(async () => {
  city = await createCity();
  user = await createUser();
});

function getPositionNorth(meters: number) {
  return { lat: city.lat + meters * DEGREES_PER_METER, lng: city.lng };
}

function postRestaurant(fields: object = {}) {
  return request(user)
    .post('/restaurants')
    .send({
      clientId: randomUUID(),
      cityId: city.id,
      name: 'Rosa’s Cart',
      address: '410 Mesquite Street',
      category: 'mexican',
      isIndependent: true,
      ...fields,
    });
}

async function addRestaurant(fields: object = {}) {
  const { body } = await postRestaurant(fields).expect(201);
  return Restaurant.findByPk(body.id, { rejectOnEmpty: true });
}

test('a new restaurant is pending, at the position of "I’m here now"', async () => {
  const position = { lat: 30.26765, lng: -97.7431 };
  const restaurant = await addRestaurant({
    name: '  Rosa’s   Cart ',
    ...position,
  });

  expect(restaurant).toMatchObject({
    name: 'Rosa’s Cart',
    status: 'pending',
    createdBy: user.id,
    ...position,
  });
});

test('a retry returns the first result', async () => {
  const first = await postRestaurant({ clientId: 'retry' }).expect(201);

  await postRestaurant({ clientId: 'retry' }).expect(201, first.body);
});

test.each([
  ['isIndependent', { isIndependent: false }],
  ['name', { name: '!!!' }],
  ['name', { name: 'Fucking Good Burgers' }],
  ['address', { address: ' ' }],
  ['lng', { lat: 30 }],
])('an invalid %s is rejected', async (fieldName, fields) => {
  const { body } = await postRestaurant(fields).expect(422);

  expect(body.fieldErrors).toHaveProperty(fieldName);
});

test('the check warns about a known chain', async () => {
  const { body } = await request(user)
    .get('/restaurants/check')
    .query({ cityId: city.id, name: 'Taco Bell' })
    .expect(200);

  expect(body.isSuspectedChain).toBe(true);
});

test('a known chain is flagged on creation', async () => {
  expect((await addRestaurant({ name: 'Taco Bell' })).isSuspectedChain).toBe(
    true,
  );
});

describe('duplicates', () => {
  test.each([
    [90, true],
    [110, false],
  ])('the same name %i m away is offered: %s', async (meters, isOffered) => {
    const existing = await createRestaurant(city, { name: 'Rosa’s Cart' });

    const { body } = await request(user)
      .get('/restaurants/check')
      .query({
        cityId: city.id,
        name: 'rosas cart',
        ...getPositionNorth(meters),
      })
      .expect(200);

    expect(body.duplicate?.id === existing.id).toBe(isOffered);
  });

  test('saving a duplicate returns the existing restaurant', async () => {
    const { id } = await createRestaurant(city, { name: 'Rosa’s Cart' });

    const { body } = await postRestaurant(getPositionNorth(20)).expect(201);

    expect(body).toMatchObject({ id, status: 'active', isDuplicate: true });
  });

  test('concurrent submissions of one name and address create one restaurant', async () => {
    await Promise.all([addRestaurant(), addRestaurant(), addRestaurant()]);

    expect(await Restaurant.count()).toBe(1);
  });

  test("another user's pending restaurant is not revealed", async () => {
    const author = await createUser();
    await createRestaurant(city, {
      name: 'Rosa’s Cart',
      status: 'pending',
      createdBy: author.id,
    });

    const { body } = await postRestaurant(getPositionNorth(0)).expect(201);

    expect(body.isDuplicate).toBe(false);
  });
});

describe('geocoding', () => {
  test('an address that we hold gives its position, however it is spelled', async () => {
    await createRestaurant(city, {
      address: '410 North Mesquite Street',
      ...getPositionNorth(300),
    });

    const restaurant = await addRestaurant({
      address: '410 n. mesquite st, Austin TX 78701',
    });

    expect(restaurant).toMatchObject(getPositionNorth(300));
  });

  test('a number between two close neighbors is interpolated', async () => {
    await createRestaurant(city, {
      address: '400 Mesquite St',
      ...getPositionNorth(0),
    });
    await createRestaurant(city, {
      address: '440 Mesquite St',
      ...getPositionNorth(200),
    });

    expect((await addRestaurant()).lat).toBeCloseTo(
      getPositionNorth(50).lat,
      6,
    );
  });

  test.each([
    ['neighbours far apart', { '400 Mesquite St': 0, '440 Mesquite St': 2000 }],
    ['a neighbour on one side only', { '400 Mesquite St': 0 }],
    ['another street', { '410 Mesquite Road': 0 }],
    [
      'one address in two districts',
      { '410 Mesquite St': 0, '410 Mesquite Street': 5000 },
    ],
  ])('%s leaves the position null', async (_, metersByAddress) => {
    for (const [address, meters] of Object.entries(metersByAddress)) {
      await createRestaurant(city, { address, ...getPositionNorth(meters) });
    }

    expect(await addRestaurant()).toMatchObject({
      lat: null,
      lng: null,
      cityId: city.id,
    });
  });

  test('a restaurant with no position cannot be approved', async () => {
    const restaurant = await addRestaurant();

    await expect(restaurant.update({ status: 'active' })).rejects.toThrow(
      /check constraint/,
    );
  });
});

describe("a new restaurant's city", () => {
  test('is never a suburb of a city that has restaurants there', async () => {
    const suburb = await createCity({
      name: 'Wells Branch',
      ...getPositionNorth(15_000),
    });
    await createRestaurant(city, getPositionNorth(12_000));

    const restaurant = await addRestaurant({
      cityId: suburb.id,
      ...getPositionNorth(15_000),
    });

    expect(restaurant.cityId).toBe(city.id);
  });

  test('is the chosen city while no restaurant is near, even beside a suburb', async () => {
    await createCity({ name: 'Wells Branch', ...getPositionNorth(15_000) });

    expect((await addRestaurant(getPositionNorth(15_000))).cityId).toBe(
      city.id,
    );
  });

  test('is the nearest city when the position is far from the chosen one', async () => {
    const distantCity = await createCity({
      name: 'Waco',
      ...getPositionNorth(150_000),
    });

    expect((await addRestaurant(getPositionNorth(149_000))).cityId).toBe(
      distantCity.id,
    );
  });

  test('is not the city across a border, which has another currency', async () => {
    await createRestaurant(
      await createCity({ currency: 'MXN', ...getPositionNorth(2000) }),
    );

    expect((await addRestaurant(getPositionNorth(1000))).cityId).toBe(city.id);
  });

  test('is rejected when the position is in a distant city with another currency', async () => {
    await createCity({ currency: 'CAD', ...getPositionNorth(2_000_000) });

    const { body } = await postRestaurant(getPositionNorth(2_000_000)).expect(
      422,
    );

    expect(body.code).toBe('position_outside_city');
  });
});

describe('a repeated client id', () => {
  const clientId = 'draft';
  const correction = { clientId, name: 'Rosita’s Cart' };

  async function listNames() {
    const restaurants = await Restaurant.findAll({
      where: { cityId: city.id },
      order: ['name'],
    });
    return restaurants.map(({ name }) => name);
  }

  test('corrects the one restaurant', async () => {
    await addRestaurant({ clientId });

    await addRestaurant(correction);

    expect(await listNames()).toEqual(['Rosita’s Cart']);
  });

  test('clears the chain flag of a corrected name', async () => {
    await addRestaurant({ clientId, name: 'Taco Bell' });

    expect(await addRestaurant(correction)).toMatchObject({
      isSuspectedChain: false,
      chainKey: null,
    });
  });

  test('does not overwrite the team’s edit', async () => {
    await (
      await addRestaurant({ clientId })
    ).update({ reviewedAt: new Date() });

    await addRestaurant(correction);

    expect(await listNames()).toEqual(['Rosa’s Cart']);
  });

  test('adds a restaurant if the first name was a duplicate', async () => {
    const position = getPositionNorth(0);
    await createRestaurant(city, { name: 'Rosa’s Cart', ...position });
    await addRestaurant({ clientId, ...position });

    await addRestaurant({ ...correction, ...position });

    expect(await listNames()).toEqual(['Rosa’s Cart', 'Rosita’s Cart']);
  });

  test('cannot move the restaurant to another currency', async () => {
    await addRestaurant({ clientId });
    const { id: cityId } = await createCity({
      countryCode: 'PT',
      currency: 'EUR',
      lat: 38.72,
      lng: -9.14,
    });

    const { body } = await postRestaurant({ clientId, cityId }).expect(422);

    expect(body.code).toBe('city_currency_differs');
  });

  test('does not recreate a withdrawn restaurant', async () => {
    const { id } = await addRestaurant({ clientId });
    await request(user).delete(`/restaurants/${id}`).expect(204);

    await postRestaurant({ clientId }).expect(404);

    expect(await listNames()).toEqual([]);
  });
});

function checkName(name: string) {
  return request(user)
    .get('/restaurants/check')
    .query({ cityId: city.id, name })
    .expect(200);
}

test.each([
  ['Rosa’s Cart', null],
  ['Fuck Burgers', 'offensive_text'],
])('the check of %j has the nameErrorCode %j', async (name, expected) => {
  expect((await checkName(name)).body.nameErrorCode).toBe(expected);
});

describe('a name that was rejected', () => {
  async function rejectRestaurant(removalReason: 'chain' | 'other') {
    await (await addRestaurant()).update({ status: 'removed', removalReason });
  }

  test('as a chain cannot be resubmitted by its author', async () => {
    await rejectRestaurant('chain');

    const { body } = await postRestaurant({
      name: 'ROSAS cart',
      address: '9 Other Road',
    }).expect(422);

    expect(body.code).toBe('chain_rejected');
  });

  test('as a chain cannot be resubmitted as a correction', async () => {
    await rejectRestaurant('chain');
    await addRestaurant({ clientId: 'draft', name: 'Other Cart' });

    await postRestaurant({ clientId: 'draft' }).expect(422);
  });

  test('as a chain fails its author’s check', async () => {
    await rejectRestaurant('chain');

    expect((await checkName('Rosa’s Cart')).body.nameErrorCode).toBe(
      'chain_rejected',
    );
  });

  test('as a chain is flagged when another user adds it', async () => {
    await rejectRestaurant('chain');
    user = await createUser();

    expect((await addRestaurant()).isSuspectedChain).toBe(true);
  });

  test('for another reason can be resubmitted', async () => {
    await rejectRestaurant('other');

    expect((await addRestaurant()).status).toBe('pending');
  });
});
