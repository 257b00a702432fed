import { createHash } from 'node:crypto';
import { beforeAll, expect, test } from 'vitest';
import { sequelize } from '../database/connection.js';
import { ListItem } from '../models/list-item.js';
import { Meal } from '../models/meal.js';
import { Photo } from '../models/photo.js';
import { PriceReport } from '../models/price-report.js';
import { Report } from '../models/report.js';
import { createPriceReports } from '../modules/prices/create-price-reports.js';
import { expectDerivedDataToMatchSources } from '../test/consistency.js';
import { useReleasedDatabase } from '../test/released-database.js';
import { listTablesContaining } from '../test/sign-in/database-text.js';
import { upgradeDatabase } from '../upgrade-database.js';
import { migrateData } from './20270111061000-reclassify-meals.js';

const databaseUrl = useReleasedDatabase();

/** The id that the SQL below gives the row called `name`. */
function getId(name: string) {
  const hash = createHash('md5').update(name).digest('hex');
  return hash.replace(/(.{8})(.{4})(.{4})(.{4})/, '$1-$2-$3-$4-');
}

const RELEASED_ROWS = `
  CREATE FUNCTION pg_temp.id(name text) RETURNS uuid RETURN md5(name)::uuid;
  INSERT INTO cities (id, name, country_code, country_name, currency, currency_digits, max_price, time_zone, population, lat, lng)
  VALUES ('4671654', 'Austin', 'US', 'United States', 'USD', 2, 10000, 'America/Chicago', 1, 30.27, -97.74);
  INSERT INTO users (id, username, banned_at, created_at)
  SELECT pg_temp.id(name), name, CASE name WHEN 'spammer' THEN now() END, now() - interval '1 year'
  FROM unnest(ARRAY['maya', 'theo', 'rival', 'spammer']) name;
  INSERT INTO restaurants (id, city_id, name, search_text, category, lat, lng, status, created_at)
  VALUES (pg_temp.id('diner'), '4671654', 'Diner', 'diner', 'mexican', 30.27, -97.74, 'active', now());

  CREATE TEMPORARY TABLE dishes (name, search_text, price, username, is_side_or_drink, is_edited_by_team, age_days) AS VALUES
    ('Mac & cheese', 'mac cheese', 9.00, 'maya', false, false, 3),
    ('Mac and cheese', 'mac and cheese', 9.00, 'theo', false, false, 2),
    ('Burger w/ fries', 'burger w fries', 11.00, 'maya', false, false, 3),
    ('Burger with fries', 'burger with fries', 12.00, 'theo', true, true, 2),
    ('Pickled onion', 'pickled onion', 0.75, 'maya', false, false, 1),
    ('Goat roti', 'goat roti', 12.00, 'maya', true, false, 1),
    ('Guacamole', 'guacamole', 10.00, 'theo', false, true, 1),
    ('Junk burrito', 'junk burrito', 3.00, 'spammer', false, false, 1);
  INSERT INTO meals (id, restaurant_id, dish_name, search_text, is_side_or_drink, is_edited_by_team, current_price, label,
    spotted_by, observed_at)
  SELECT pg_temp.id(name), pg_temp.id('diner'), name, search_text, is_side_or_drink, is_edited_by_team, price, 'spotted',
    pg_temp.id(username), now() - age_days * interval '1 day' FROM dishes;
  INSERT INTO price_reports (id, meal_id, user_id, price, source, heat, observed_at, created_at)
  SELECT id, id, spotted_by, current_price, 'user', 1, observed_at, observed_at FROM meals;

  INSERT INTO blocks VALUES (pg_temp.id('maya'), pg_temp.id('rival'), now() - interval '1 hour');
  INSERT INTO price_reports (meal_id, user_id, price, source, observed_at, created_at)
  VALUES (pg_temp.id('Goat roti'), pg_temp.id('rival'), 12.00, 'user', now(), now());

  INSERT INTO photos (restaurant_id, user_id, meal_id, category, status, created_at)
  VALUES (pg_temp.id('diner'), pg_temp.id('theo'), pg_temp.id('Mac and cheese'), 'food', 'approved', now());
  INSERT INTO foodlists (id, title, search_text, city_id, updated_at) VALUES (pg_temp.id('list'), 'Best', 'best', '4671654', now());
  INSERT INTO list_items (list_id, restaurant_id, position, dish_name, dish_search_text)
  VALUES (pg_temp.id('list'), pg_temp.id('diner'), 0, 'Mac cheese', 'mac cheese');
  INSERT INTO reports (reporter_id, target_type, target_id, reason, created_at)
  VALUES (pg_temp.id('maya'), 'meal', pg_temp.id('Mac and cheese'), 'false_price', now());
  INSERT INTO client_mutations (user_id, operation, client_id, result)
  SELECT pg_temp.id('maya'), 'prices:user', md5(name), jsonb_build_object('items', jsonb_build_array(jsonb_build_object(
    'id', pg_temp.id(name), 'heatEarned', 1, 'matchedUserId', NULL,
    'meal', jsonb_build_object('mealId', pg_temp.id(name), 'dishName', name, 'currentPrice', '12.00', 'label', 'spotted',
      'isSideOrDrink', true, 'spottedById', pg_temp.id('maya'), 'observedAt', '2026-12-30T18:04:05.006Z'))))
  FROM unnest(ARRAY['Goat roti', 'Undone taco']) name;`;

beforeAll(async () => {
  await sequelize.query(RELEASED_ROWS);
  await upgradeDatabase(databaseUrl);
});

const getMeal = (dishName: string) =>
  Meal.findOne({ where: { dishName }, rejectOnEmpty: true });

test('two spellings of a dish become one Verified meal', async () => {
  expect(
    await Meal.findAll({ where: { searchText: 'mac and cheese' } }),
  ).toMatchObject([{ dishName: 'Mac & cheese', label: 'verified' }]);
});

test('loses no report', async () => {
  expect(await PriceReport.count()).toBe(9);
});

test("gives a merged dish's photo to the survivor", async () => {
  expect(await Photo.findAll()).toMatchObject([
    { mealId: getId('Mac & cheese') },
  ]);
});

test('keeps a list entry on its dish', async () => {
  expect(await ListItem.findAll()).toMatchObject([
    { mealId: getId('Mac & cheese') },
  ]);
});

test('keeps an open report on its price and author', async () => {
  expect(await Report.findAll()).toMatchObject([
    {
      targetId: getId('Mac & cheese'),
      authorId: getId('theo'),
      snapshot: { price: '9.00' },
    },
  ]);
});

test.each([
  ['Pickled onion', true],
  ['Goat roti', false],
])('reclassifies %s', async (dishName, isSideOrDrink) => {
  expect(await getMeal(dishName)).toMatchObject({ isSideOrDrink });
});

test.each([
  ['Guacamole', false],
  ['Burger with fries', true],
])(
  "keeps the team's name and choice for %s",
  async (dishName, isSideOrDrink) => {
    expect(await getMeal(dishName)).toMatchObject({ isSideOrDrink });
  },
);

test('returns a price to the spotter whom a blocked user had replaced', async () => {
  expect((await getMeal('Goat roti')).spottedBy).toBe(getId('maya'));
});

test('withdraws the prices of a user who was already banned', async () => {
  expect((await getMeal('Junk burrito')).isHidden).toBe(true);
});

test('erases the stored result of a report that was undone', async () => {
  expect(await listTablesContaining('Undone taco')).toEqual([]);
});

test("responds to a released app's retry with the first result", async () => {
  const viewer = {
    id: getId('maya'),
    username: 'maya',
    createdAt: new Date(0),
    sessionId: '',
    blockedUserIds: [],
    blockerUserIds: [],
  };
  const results = await createPriceReports(viewer, {
    clientId: getId('Goat roti').replaceAll('-', ''),
    restaurantId: getId('diner'),
    source: 'user',
    lines: [{ dishName: 'Goat roti', price: '12' }],
  });
  expect(results).toMatchObject([
    {
      id: getId('Goat roti'),
      heatEarned: 1,
      meal: { observedOn: '2026-12-30', spottedBy: { username: 'maya' } },
    },
  ]);
});

test('leaves derived data that equals a recomputation', async () => {
  await expectDerivedDataToMatchSources();
});

test('changes nothing when it runs again', async () => {
  const listMeals = () => Meal.findAll({ order: ['id'], raw: true });
  const before = await listMeals();
  await migrateData();
  expect(await listMeals()).toEqual(before);
});
