import { beforeAll, expect, test, vi } from 'vitest';
import { sequelize } from '../../database/connection.js';
import { Restaurant } from '../../models/restaurant.js';
import { buildOsmNode } from '../../test/osm-elements.js';
import { useReleasedDatabase } from '../../test/released-database.js';
import { upgradeDatabase } from '../../upgrade-database.js';
import { importRestaurants } from './import-restaurants.js';

const databaseUrl = useReleasedDatabase();

const AUSTIN_ID = '4671654';
const ELEMENTS = [
  buildOsmNode(1, { cuisine: 'pizza;italian', website: 'chelo.example' }),
  buildOsmNode(2, { name: 'Mission Barbeque' }),
  buildOsmNode(3, { name: 'Subway Deli' }),
  buildOsmNode(4, { name: 'Zorno' }),
];

/** The rows that the importer of format 1 wrote, after which the team cleared a website and decided on two restaurants. */
async function insertReleasedRows() {
  await sequelize.query(`
    INSERT INTO cities (id, name, country_code, country_name, currency, currency_digits, max_price, time_zone, population, lat, lng)
    VALUES ('${AUSTIN_ID}', 'Austin', 'US', 'United States', 'USD', 2, 10000, 'America/Chicago', 950000, 30.2672, -97.7431);
    INSERT INTO restaurants (
      city_id, external_place_id, name, search_text, category, lat, lng, status, is_suspected_chain, removal_reason,
      reviewed_at, created_at)
    SELECT '${AUSTIN_ID}', 'osm:node/' || id, name, lower(name), 'other', 30.2672 + id * 0.002, -97.7431, status, id = 3, reason,
      CASE WHEN id <> 2 THEN now() END, now()
    FROM (VALUES
      (1, 'Cocina Chelo', 'active', NULL), (2, 'Mission Barbeque', 'active', NULL),
      (3, 'Subway Deli', 'active', NULL), (4, 'Zorno', 'removed', 'chain')
    ) node (id, name, status, reason);
    INSERT INTO osm_imports SELECT id, jsonb_build_object(
      'name', name, 'lat', lat, 'lng', lng, 'category', category, 'address', '', 'phone', NULL, 'whatsapp', NULL,
      'website', CASE WHEN name = 'Cocina Chelo' THEN 'https://chelo.example/' END, 'menuUrl', NULL, 'hours', NULL)
    FROM restaurants`);
}

beforeAll(async () => {
  await insertReleasedRows();
  await upgradeDatabase(databaseUrl);
  const newSite = buildOsmNode(5, { name: 'Zorno' });
  await importRestaurants(AUSTIN_ID, [...ELEMENTS, newSite], vi.fn());
}, 120_000);

test.each([
  ['adds the new details', 'Cocina Chelo', { cuisines: ['pizza', 'italian'] }],
  ["keeps the team's edit", 'Cocina Chelo', { website: null }],
  ['holds a chain that was listed', 'Mission Barbeque', { status: 'pending' }],
  ["keeps the team's approval", 'Subway Deli', { status: 'active' }],
  [
    "extends the team's rejection to a new site",
    'Zorno',
    { status: 'removed' },
  ],
])('an import over format 1 %s', async (_description, name, attributes) => {
  expect(await Restaurant.findAll({ where: { name } })).toMatchObject([
    attributes,
  ]);
});
