import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { beforeAll, describe, expect, test } from 'vitest';
import { sequelize } from '../../database/connection.js';
import { PriceReport } from '../../models/price-report.js';
import { upgradeDatabase } from '../../upgrade-database.js';
import { useTestApp } from '../app.js';
import { SIDEWAYS_JPEG } from '../photo-factories.js';
import { useReleasedDatabase } from '../released-database.js';

const databaseUrl = useReleasedDatabase();
const { request, dependencies } = useTestApp({}, databaseUrl);

const FIXTURE = readFileSync(
  new URL('../fixtures/format-1.sql', import.meta.url),
  'utf8',
);
const TABLE_NAMES = [...FIXTURE.matchAll(/^INSERT INTO (\w+)/gm)]
  .map(match => match[1])
  .filter(name => name !== 'cities');

const getFixtureId = (index: number) =>
  `00000000-0000-4000-8000-${String(index).padStart(12, '0')}`;
const CITY_ID = '4671654';
const TAQUERIA_ID = getFixtureId(10);
const DELI_ID = getFixtureId(11);
const PENDING_RESTAURANT_ID = getFixtureId(12);
const BURRITO_ID = getFixtureId(14);
const LIST_ID = getFixtureId(29);
const PHOTO_IDS = [5, 26, 27, 28].map(getFixtureId);
const ana = { token: 'ana-token' };
const ben = { token: 'ben-token' };
const cam = { token: 'cam-token' };

function countRows() {
  return Promise.all(
    TABLE_NAMES.map(async name => [
      name,
      await sequelize.query(`SELECT count(*) FROM ${name}`, { plain: true }),
    ]),
  );
}

/** Writes the files where format 1 kept them, without the current media storage. */
function writeMediaFiles() {
  const directory = path.join(dependencies.config.mediaDirectory, '00');
  mkdirSync(directory);
  for (const photoId of PHOTO_IDS) {
    writeFileSync(
      path.join(directory, `${photoId}.thumbnail.jpg`),
      SIDEWAYS_JPEG,
    );
    writeFileSync(path.join(directory, `${photoId}.full.jpg`), SIDEWAYS_JPEG);
  }
}

let rowCountsBefore: unknown;
let rowCountsAfter: unknown;

beforeAll(async () => {
  await sequelize.query(FIXTURE);
  writeMediaFiles();
  rowCountsBefore = await countRows();
  await upgradeDatabase(databaseUrl);
  rowCountsAfter = await countRows();
}, 180_000);

describe('after an upgrade from format 1', () => {
  test('every table has its rows', () => {
    expect(rowCountsAfter).toEqual(rowCountsBefore);
  });

  test('every price has its label', async () => {
    const { body } = await request().get(`/restaurants/${TAQUERIA_ID}`);

    expect(
      Object.fromEntries(
        body.meals.map((meal: Record<string, string>) => [
          meal.dishName,
          [meal.currentPrice, meal.label],
        ]),
      ),
    ).toEqual({
      'Migas plate': ['7.25', 'verified'],
      'Carnitas burrito': ['8.50', 'spotted'],
      'Chicken enchiladas': ['11.00', 'from_restaurant'],
      Pozole: ['12.00', 'needs_check'],
    });
  });

  test('a session opens its account, with the settings and Heat', async () => {
    const { body } = await request(ana).get('/me');

    expect(body).toMatchObject({
      username: 'ana',
      mapsApp: 'google',
      heat: 7,
      followerCount: 1,
    });
  });

  test("a restaurant's approved photo is served", async () => {
    const { body } = await request().get(`/restaurants/${TAQUERIA_ID}`);

    expect((await request().get(body.photos[0].url)).body).toEqual(
      SIDEWAYS_JPEG,
    );
  });

  test('a profile photo is served', async () => {
    const { body } = await request(ana).get('/me');

    expect((await request().get(body.photoUrl)).body).toEqual(SIDEWAYS_JPEG);
  });

  test('Cheap eats has the cheapest meals', async () => {
    const { body } = await request()
      .get('/nearby/meals')
      .query({ cityId: CITY_ID });

    expect(body.items).toMatchObject([
      { meal: { dishName: 'Falafel wrap' } },
      { meal: { dishName: 'Migas plate' } },
    ]);
  });

  test('Search finds a dish', async () => {
    const { body } = await request()
      .get('/search')
      .query({ cityId: CITY_ID, query: 'falafl' });

    expect(body.dishes).toMatchObject([{ meal: { dishName: 'Falafel wrap' } }]);
  });

  test('a list has its votes and thread price', async () => {
    const { body } = await request(ben).get(`/foodlists/${LIST_ID}`);

    expect(body.items).toMatchObject([
      { restaurant: { id: TAQUERIA_ID }, myVote: 1 },
      {
        restaurant: { id: DELI_ID },
        thread: { dishName: 'Falafel wrap', price: '6.00' },
      },
    ]);
  });

  test('a pending restaurant is visible to its author', async () => {
    await request(cam).get(`/restaurants/${PENDING_RESTAURANT_ID}`).expect(200);
  });
});

describe("the released app's mutations", () => {
  const burrito = {
    restaurantId: TAQUERIA_ID,
    dishName: 'Carnitas burrito',
    price: '8.50',
    isSideOrDrink: false,
  };

  test('a retry of a price that was saved before the upgrade adds no report', async () => {
    const reportCount = await PriceReport.count();

    const { body } = await request(ana)
      .post('/price-reports')
      .send({ ...burrito, clientId: 'sent-before-upgrade' });

    expect(body).toMatchObject({
      id: getFixtureId(21),
      meal: { id: BURRITO_ID },
    });
    expect(await PriceReport.count()).toBe(reportCount);
  });

  test('a retry of a menu returns its reports', async () => {
    const { body } = await request(ben)
      .post('/price-reports/batch')
      .send({
        clientId: 'menu-before-upgrade',
        restaurantId: DELI_ID,
        lines: [
          { dishName: 'Falafel wrap', price: '6.50' },
          { dishName: 'Mint tea', price: '2.00', isSideOrDrink: true },
        ],
      });

    expect(body.items).toMatchObject([
      { id: getFixtureId(24) },
      { id: getFixtureId(25) },
    ]);
  });

  test('a retry of a new restaurant returns it', async () => {
    const { text } = await request(cam).post('/restaurants').send({
      clientId: 'restaurant-before-upgrade',
      cityId: CITY_ID,
      name: 'Basement Dumplings',
      address: '12 Cellar Lane',
      category: 'chinese',
      isIndependent: true,
    });

    expect(text).toContain(PENDING_RESTAURANT_ID);
  });

  test('a queued price pairs with one from before the upgrade', async () => {
    const { body } = await request(ben)
      .post('/price-reports')
      .send({
        ...burrito,
        clientId: 'queued-price',
        observedAt: new Date().toISOString(),
      });

    expect(body.meal.label).toBe('verified');
  });

  test('a queued vote is counted', async () => {
    const { body } = await request(cam)
      .put(`/foodlists/${LIST_ID}/items/${TAQUERIA_ID}/vote`)
      .send({
        clientId: 'queued-vote',
        value: 1,
        votedAt: new Date().toISOString(),
      });

    expect(body.netVotes).toBe(2);
  });

  test("a queued meal's photo is saved", async () => {
    await request(ana)
      .post(`/restaurants/${TAQUERIA_ID}/photos`)
      .field({ category: 'food', mealId: BURRITO_ID, clientId: 'queued-photo' })
      .attach('photo', SIDEWAYS_JPEG, 'photo.jpg')
      .expect(201);
  });

  test('a queued Undo removes a report from before the upgrade', async () => {
    await request(ben)
      .delete(`/price-reports/${getFixtureId(25)}`)
      .expect(204);
  });
});
