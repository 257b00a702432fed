import { describe, expect, test } from 'vitest';
import { Meal } from '../../src/models/meal.js';
import type { RestaurantSummary } from '../../src/modules/cards/restaurant-summary.js';
import { findBrandByName } from '../../src/modules/chains/brands.js';
import { parseName } from '../../src/modules/chains/chain-keys.js';
import { readCityDataset } from '../../src/modules/cities/city-dataset.js';
import { replaceCities } from '../../src/modules/cities/load-cities.js';
import { parseOpeningHours } from '../../src/modules/opening-hours/parse-opening-hours.js';
import { useTestApp } from '../../src/test/app.js';
import { AUSTIN, DEMO_CITIES } from './data/cities.js';
import { seedDemoData } from './index.js';
import { matchPhotos } from './photos.js';

const { dependencies, request } = useTestApp();

const cityRecords = (await readCityDataset()).filter(record =>
  DEMO_CITIES.some(city => city.id === record.id),
);

describe('seedDemoData', () => {
  async function seedDatabase() {
    await replaceCities(cityRecords);
    await seedDemoData(dependencies, {});
  }

  test('fills every section of Near me in each demo city', async () => {
    await seedDatabase();
    for (const { id } of DEMO_CITIES) {
      const { body } = await request().get('/nearby').query({ cityId: id });
      expect(body.meals.items.length).toBeGreaterThan(10);
      expect(body.favourites.items.length).toBeGreaterThan(2);
    }
  });

  test('shows a meal on every card, without a choice', async () => {
    await seedDatabase();
    for (const { id, restaurants } of DEMO_CITIES) {
      const { body } = await request()
        .get('/nearby/meals')
        .query({ cityId: id });
      const mealNames = restaurants.flatMap(({ meals = [] }) =>
        meals.map(([dishName]) => dishName),
      );
      expect(mealNames).toEqual(
        expect.arrayContaining(
          body.items.map((item: RestaurantSummary) => item.meal?.dishName),
        ),
      );
    }
  });

  test('gives the first restaurant a price with each label', async () => {
    await seedDatabase();
    const dishNames =
      AUSTIN.restaurants[0]?.meals?.map(([dishName]) => dishName) ?? [];
    const meals = await Meal.findAll({ where: { dishName: dishNames } });
    expect(new Set(meals.map(meal => meal.label))).toEqual(
      new Set(['verified', 'spotted', 'needs_check', 'from_restaurant']),
    );
  });
});

describe('the demo restaurants', () => {
  test('have hours that parse', () => {
    const sources = DEMO_CITIES.flatMap(city => city.restaurants).flatMap(
      restaurant => restaurant.hours ?? [],
    );
    expect(sources.filter(source => !parseOpeningHours(source))).toEqual([]);
  });

  test.each(cityRecords)('are not named like a chain in $name', record => {
    const restaurants = DEMO_CITIES.filter(
      city => city.id === record.id,
    ).flatMap(city => city.restaurants);
    expect(
      restaurants.filter(({ name }) =>
        findBrandByName(parseName(name), record),
      ),
    ).toEqual([]);
  });
});

describe('matchPhotos', () => {
  const restaurants = AUSTIN.restaurants.map(restaurant => ({
    ...restaurant,
    id: restaurant.name,
  }));

  test.each([
    ['banh-mi-sandwich.jpg', 'Pork bánh mì'],
    ['samosa.jpg', 'Two samosas'],
    ['pho.jpg', 'Beef phở'],
  ])('gives %s to %s', (fileName, dishName) => {
    expect(matchPhotos([fileName], restaurants)).toMatchObject([{ dishName }]);
  });

  test('leaves out a file that shares only one of two words with a dish', () => {
    expect(matchPhotos(['chicken-tagine.jpg'], restaurants)).toEqual([]);
  });
});
