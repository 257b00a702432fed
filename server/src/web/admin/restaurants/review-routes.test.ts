import { beforeEach, describe, expect, test, vi } from 'vitest';
import type { City } from '../../../models/city.js';
import { Meal } from '../../../models/meal.js';
import { Restaurant } from '../../../models/restaurant.js';
import { TeamAction } from '../../../models/team-action.js';
import { importRestaurants } from '../../../modules/osm-import/import-restaurants.js';
import type { OsmElement } from '../../../modules/osm-import/osm-file.js';
import { readNotice, useConsoleApp } from '../../../test/console-app.js';
import {
  createCity,
  createPrice,
  createRestaurant,
} from '../../../test/factories.js';
import { buildOsmNode } from '../../../test/osm-elements.js';

const { request, signInAsTeam } = useConsoleApp();

let austin: City;
let browser: Awaited<ReturnType<typeof signInAsTeam>>;
beforeEach(async () => {
  austin = await createCity();
  browser = await signInAsTeam();
});

function runImport(elements: OsmElement[]) {
  return importRestaurants(austin.id, elements, vi.fn());
}

function importNames(names: string[]) {
  return runImport(names.map((name, id) => buildOsmNode(id, { name })));
}

async function getId(name: string) {
  return (await Restaurant.findOne({ where: { name }, rejectOnEmpty: true }))
    .id;
}

async function listNames(status: string) {
  const rows = await Restaurant.findAll({
    where: { status },
    order: ['searchText'],
  });
  return rows.map(row => row.name);
}

const ZORNO_NAMES = ['Zorno', 'Zorno Cafe', 'Zorno Pizza', 'Zorno Pizzeria'];

describe('a suspected chain', () => {
  test('is one card in the queue', async () => {
    await importNames(ZORNO_NAMES);
    const { text } = await browser.get('/pending-restaurants');
    expect(text.match(/<article/g)).toHaveLength(1);
  });

  test('is rejected with all its sites', async () => {
    await importNames([...ZORNO_NAMES, 'Subway']);
    await browser.post(`/restaurants/${await getId('Zorno')}/remove`, {
      reason: 'chain',
    });
    expect(await listNames('removed')).toEqual(ZORNO_NAMES);
  });

  test('is approved with all its sites', async () => {
    await importNames([...ZORNO_NAMES, 'Subway']);
    await browser.post(`/restaurants/${await getId('Zorno')}/approve`);
    expect(await listNames('active')).toEqual(ZORNO_NAMES);
  });

  test('logs one action for each site', async () => {
    await importNames(ZORNO_NAMES);
    await browser.post(`/restaurants/${await getId('Zorno')}/approve`);
    const where = { type: 'restaurant_approved' };
    expect(await TeamAction.count({ where })).toBe(4);
  });

  test('loses only one site when that one has closed', async () => {
    await importNames(ZORNO_NAMES);
    await browser.post(`/restaurants/${await getId('Zorno')}/remove`, {
      reason: 'closed',
    });
    expect(await listNames('removed')).toEqual(['Zorno']);
  });

  test('keeps a site that the team approved when it is rejected', async () => {
    await importNames(ZORNO_NAMES);
    await Restaurant.update(
      { status: 'active', reviewedAt: new Date() },
      { where: { name: 'Zorno Cafe' } },
    );
    await browser.post(`/restaurants/${await getId('Zorno')}/remove`, {
      reason: 'chain',
    });
    expect(await listNames('active')).toEqual(['Zorno Cafe']);
  });

  test("stays held when a brand's lookalike is approved", async () => {
    await importNames(['Subway', 'Subway Deli']);
    await browser.post(`/restaurants/${await getId('Subway Deli')}/approve`);
    expect(await listNames('pending')).toEqual(['Subway']);
  });
});

describe('selected groups', () => {
  test('are rejected together', async () => {
    await importNames([...ZORNO_NAMES, 'Subway', 'Wendy’s']);
    await browser.post('/pending-restaurants/groups', {
      decision: 'removed',
      restaurantIds: [await getId('Zorno'), await getId('Subway')],
    });
    expect(await listNames('pending')).toEqual(['Wendy’s']);
  });

  test("keep a teammate's earlier decision", async () => {
    await importNames(ZORNO_NAMES);
    const restaurantIds = await getId('Zorno');
    const form = await browser.openForm('/pending-restaurants', '/groups');
    await browser.post(`/restaurants/${restaurantIds}/approve`);
    await form.submit({
      decision: 'removed',
      restaurantIds,
    });
    expect(await listNames('removed')).toEqual([]);
  });

  test('must not be empty', async () => {
    const response = await browser.post('/pending-restaurants/groups', {
      decision: 'removed',
    });
    expect(readNotice(response)).toBe('Select at least one restaurant.');
  });
});

describe('a restaurant that an import reports as closed', () => {
  beforeEach(async () => {
    await runImport([buildOsmNode(1)]);
    await runImport([buildOsmNode(1, { disused: 'yes' })]);
  });

  test('waits in the queue', async () => {
    const { text } = await browser.get('/pending-restaurants');
    expect(text).toContain('Closed, says OpenStreetMap');
  });

  test('leaves the queue when the team keeps it listed', async () => {
    await browser.post(`/restaurants/${await getId('Cocina Chelo')}/approve`);
    const { text } = await browser.get('/pending-restaurants');
    expect(text).toContain('No restaurants waiting');
  });
});

describe('moving a restaurant', () => {
  function move({ id }: Restaurant, city: City) {
    return browser.post(`/restaurants/${id}/city`, { cityId: city.id });
  }

  test('offers the cities around it', async () => {
    await createCity({ name: 'Round Rock', lat: 30.4 });
    const { id } = await createRestaurant(austin);
    expect((await browser.get(`/restaurants/${id}/city`)).text).toContain(
      'Move here: Round Rock',
    );
  });

  test("shows its meal in the new city's Near me", async () => {
    const roundRock = await createCity({ lat: 30.5 });
    const restaurant = await createRestaurant(austin);
    await createPrice(restaurant);
    await move(restaurant, roundRock);
    const { body } = await request()
      .get('/nearby/meals')
      .query({ cityId: roundRock.id });
    expect(body.items).toMatchObject([{ restaurant: { id: restaurant.id } }]);
  });

  test('outlasts the next import', async () => {
    const roundRock = await createCity({ lat: 30.5 });
    await runImport([buildOsmNode(1)]);
    const restaurant = await Restaurant.findOne({ rejectOnEmpty: true });
    await move(restaurant, roundRock);
    await runImport([buildOsmNode(1, { cuisine: 'pizza' })]);
    expect((await restaurant.reload()).cityId).toBe(roundRock.id);
  });

  test('is rejected for a distant city', async () => {
    const response = await move(
      await createRestaurant(austin),
      await createCity({ lat: 40 }),
    );
    expect(readNotice(response)).toContain('over 100 km');
  });

  test('is rejected when its prices are in another currency', async () => {
    const restaurant = await createRestaurant(austin);
    await createPrice(restaurant);
    const response = await move(
      restaurant,
      await createCity({ currency: 'MXN' }),
    );
    expect(readNotice(response)).toContain('another currency');
  });
});

describe("editing a restaurant's tags", () => {
  const details = {
    name: 'Casa Luz',
    category: 'pizza',
    position: '30.27, -97.74',
  };

  test.each([
    [
      { cuisines: 'Korean, South Indian' },
      { cuisines: ['korean', 'south_indian'] },
    ],
    [{ otherNames: ' Luz ; 루스;' }, { otherNames: ['Luz', '루스'] }],
    [{ diets: ['', 'halal'] }, { diets: ['halal'] }],
    [{ diets: '' }, { diets: [] }],
    [{}, { diets: ['vegan'] }],
  ])('the fields %j are saved as %j', async (fields, expectedAttributes) => {
    const restaurant = await createRestaurant(austin, { diets: ['vegan'] });
    await browser
      .post(`/restaurants/${restaurant.id}`, { ...details, ...fields })
      .expect(303);
    expect(await restaurant.reload()).toMatchObject(expectedAttributes);
  });

  test('marks the dishes of a wholly vegetarian restaurant', async () => {
    const restaurant = await createRestaurant(austin);
    await createPrice(restaurant);
    await browser.post(`/restaurants/${restaurant.id}`, {
      ...details,
      isWhollyVegetarian: 'true',
    });
    expect(await Meal.findAll()).toMatchObject([{ isVegetarian: true }]);
  });
});
