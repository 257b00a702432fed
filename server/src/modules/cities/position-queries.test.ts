import { describe, expect, test } from 'vitest';
import { City } from '../../models/city.js';
import { useTestApp } from '../../test/app.js';
import { createRestaurant } from '../../test/factories.js';
import { readCityDataset } from './city-dataset.js';
import { replaceCities } from './load-cities.js';
import { findRestaurantCity } from './position-queries.js';

const { request } = useTestApp();
const records = await readCityDataset();

const TIMES_SQUARE = { lat: 40.758, lng: -73.9855 };
const SAN_YSIDRO = { lat: 32.5549, lng: -117.0443 };

/** Loads the extract's cities within about 100 km of `position`. */
function loadCitiesAround({ lat, lng }: typeof TIMES_SQUARE) {
  return replaceCities(
    records.filter(city => Math.hypot(city.lat - lat, city.lng - lng) < 1),
  );
}

function getCityNamed(name: string) {
  return City.findOne({ where: { name }, rejectOnEmpty: true });
}

async function getCurrentCityName(position: typeof TIMES_SQUARE) {
  const { body } = await request().get('/nearby').query(position).expect(200);
  return body.city.name;
}

describe('the current city', () => {
  test.each([
    ['Times Square', TIMES_SQUARE, 'New York City'],
    ['Brooklyn', { lat: 40.65, lng: -73.95 }, 'New York City'],
    ['Hoboken', { lat: 40.744, lng: -74.03 }, 'Hoboken'],
    ['Wrigley Field', { lat: 41.9484, lng: -87.6553 }, 'Chicago'],
    ['Harvard Square', { lat: 42.373, lng: -71.119 }, 'Cambridge'],
    ['Shibuya', { lat: 35.6595, lng: 139.7005 }, 'Tokyo'],
    ['San Ysidro', SAN_YSIDRO, 'San Diego'],
  ])('at %s is the one that a local would name', async (_, position, name) => {
    await loadCitiesAround(position);
    expect(await getCurrentCityName(position)).toBe(name);
  });

  test('ignores a nearer restaurant across the border', async () => {
    await loadCitiesAround(SAN_YSIDRO);
    await createRestaurant(await getCityNamed('Tijuana'));
    expect(await getCurrentCityName(SAN_YSIDRO)).toBe('San Diego');
  });
});

describe("a new restaurant's city", () => {
  test.each(['Weehawken', 'Manhattan'])(
    'at Times Square is New York City when %s was chosen',
    async chosenName => {
      await loadCitiesAround(TIMES_SQUARE);
      const chosenCity = await getCityNamed(chosenName);
      const city = await findRestaurantCity(TIMES_SQUARE, chosenCity);
      expect(city?.name).toBe('New York City');
    },
  );

  test('is in its own country when a city across the border was chosen', async () => {
    await loadCitiesAround(SAN_YSIDRO);
    const chosenCity = await getCityNamed('Tijuana');
    expect(
      (await findRestaurantCity(SAN_YSIDRO, chosenCity))?.countryCode,
    ).toBe('US');
  });
});
