import { describe, expect, test } from 'vitest';
import { City } from '../../models/city.js';
import { useTestApp } from '../../test/app.js';
import { buildCityRecord } from '../../test/city-records.js';
import { createRestaurant } from '../../test/factories.js';
import { replaceCities } from './load-cities.js';

const { request } = useTestApp();

const RECORDS = [
  buildCityRecord('austin-mn', 'Austin', 25_000, {
    region: 'Minnesota',
    regionCode: 'MN',
  }),
  buildCityRecord('austin-tx', 'Austin', 950_000),
  buildCityRecord('paris-fr', 'Paris', 2_000_000, {
    region: 'Île-de-France',
    regionCode: null,
    countryCode: 'FR',
  }),
  buildCityRecord('paris-tx', 'Paris', 25_000),
  buildCityRecord('sao-paulo', 'São Paulo', 10_000_000),
  buildCityRecord('st-louis', 'St. Louis', 300_000),
  buildCityRecord('mumbai', 'Mumbai', 12_000_000, {
    otherNames: ['Bombay', 'मुंबई'],
  }),
  buildCityRecord('bath', 'Bath', 90_000),
  buildCityRecord('bathinda', 'Bathinda', 280_000),
];

async function searchIds(query: string) {
  const { body } = await request().get('/cities').query({ query }).expect(200);
  return body.items.map((city: { id: string }) => city.id);
}

describe('GET /cities', () => {
  test.each([
    ['the start of a name, largest first', 'aus', ['austin-tx', 'austin-mn']],
    ['a name without its accents', ' SAO  paulo ', ['sao-paulo']],
    ['a later word', 'paulo', ['sao-paulo']],
    ['"saint" for "St."', 'saint louis', ['st-louis']],
    ['a former name', 'Bombay', ['mumbai']],
    ['a name in another script', 'मुंबई', ['mumbai']],
    [
      'a full name before a larger city that starts with it',
      'bath',
      ['bath', 'bathinda'],
    ],
    ['a name and the start of its region', 'austin minn', ['austin-mn']],
    ['a name and its region code', 'Paris, TX, USA', ['paris-tx']],
    ['a name and its country', 'paris france', ['paris-fr']],
    ['a name with swapped letters', 'mubmai', ['mumbai']],
    ['a name with a missing letter', 'mumai', ['mumbai']],
    ['a name with an extra letter', 'mummbai', ['mumbai']],
    ['a name with a wrong letter', 'numbai', ['mumbai']],
    ['nothing for an unknown name', 'zzzzzz', []],
    ['nothing for a wildcard', '%', []],
  ])('finds %s', async (_description, query, expectedIds) => {
    await replaceCities(RECORDS);
    expect(await searchIds(query)).toEqual(expectedIds);
  });

  test('lists the cities with a listed restaurant when the query is empty', async () => {
    await replaceCities(RECORDS);
    const statuses = [
      ['bath', 'active'],
      ['bath', 'active'],
      ['mumbai', 'active'],
      ['paris-fr', 'pending'],
    ] as const;
    for (const [cityId, status] of statuses) {
      await createRestaurant(
        await City.findByPk(cityId, { rejectOnEmpty: true }),
        { status },
      );
    }
    expect(await searchIds('')).toEqual(['mumbai', 'bath']);
  });

  test('pages through all matches', async () => {
    await replaceCities(
      Array.from({ length: 22 }, (_, index) =>
        buildCityRecord(`city-${index}`, 'Springfield', 1_000 - index),
      ),
    );
    const firstPage = await request().get('/cities').query({ query: 'spring' });
    const secondPage = await request()
      .get('/cities')
      .query({ query: 'spring', cursor: firstPage.body.nextCursor });
    expect(firstPage.body.items).toHaveLength(20);
    expect(secondPage.body).toMatchObject({
      items: [{ id: 'city-20' }, { id: 'city-21' }],
      nextCursor: null,
    });
  });

  test('rejects a query of more than 100 characters', async () => {
    const { body } = await request()
      .get('/cities')
      .query({ query: 'a'.repeat(101) })
      .expect(422);
    expect(body.fieldErrors).toHaveProperty('query');
  });
});

describe('GET /cities/{id}', () => {
  test('returns the city with its country and currency', async () => {
    await replaceCities(RECORDS);
    const { body } = await request().get('/cities/paris-fr').expect(200);
    expect(body).toMatchObject({
      name: 'Paris',
      region: 'Île-de-France',
      countryName: 'France',
      currency: 'EUR',
      currencyDigits: 2,
      maxPrice: '10000',
    });
  });

  test('responds with 404 for an unknown id', async () => {
    const { body } = await request().get('/cities/0').expect(404);
    expect(body.code).toBe('city_not_found');
  });
});
