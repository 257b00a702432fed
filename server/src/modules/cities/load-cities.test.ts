import { describe, expect, test } from 'vitest';
import { City } from '../../models/city.js';
import { useTestApp } from '../../test/app.js';
import { buildCityRecord } from '../../test/city-records.js';
import { createRestaurant } from '../../test/factories.js';
import { replaceCities } from './load-cities.js';

const { request } = useTestApp();

const austin = buildCityRecord('austin', 'Austin', 950_000);
const buda = buildCityRecord('buda', 'Buda', 15_000, { lat: 29.5 });

function getStoredCity(id: string) {
  return City.findByPk(id, { rejectOnEmpty: true });
}

async function searchIds(query: string) {
  const { body } = await request().get('/cities').query({ query });
  return body.items.map((city: { id: string }) => city.id);
}

describe('a newer extract', () => {
  test('replaces the name by which a city is found', async () => {
    await replaceCities([austin]);
    await replaceCities([{ ...austin, name: 'Waterloo' }]);
    expect([await searchIds('austin'), await searchIds('waterloo')]).toEqual([
      [],
      ['austin'],
    ]);
  });

  test("updates a city's columns", async () => {
    await replaceCities([austin]);
    await replaceCities([{ ...austin, population: 1_000_000 }]);
    expect((await getStoredCity('austin')).population).toBe(1_000_000);
  });

  test('keeps the currency of a city that has restaurants', async () => {
    await replaceCities([austin]);
    await createRestaurant(await getStoredCity('austin'));
    await replaceCities([{ ...austin, countryCode: 'MX' }]);
    expect((await getStoredCity('austin')).currency).toBe('USD');
  });

  test('keeps the id of a city that it lacks valid', async () => {
    await replaceCities([austin, buda]);
    await replaceCities([austin]);
    await request().get('/cities/buda').expect(200);
  });

  test('no longer resolves a position to a city that it lacks', async () => {
    await replaceCities([austin, buda]);
    await replaceCities([austin]);
    const { body } = await request()
      .get('/nearby')
      .query({ lat: buda.lat, lng: buda.lng });
    expect(body.city.id).toBe('austin');
  });

  test('keeps a city that it lacks searchable while it has restaurants', async () => {
    await replaceCities([austin, buda]);
    await createRestaurant(await getStoredCity('buda'));
    await replaceCities([austin]);
    expect(await searchIds('buda')).toEqual(['buda']);
  });
});
