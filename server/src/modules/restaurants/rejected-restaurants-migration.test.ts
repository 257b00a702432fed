import { expect, test } from 'vitest';
import { sequelize } from '../../database/connection.js';
import { Restaurant } from '../../models/restaurant.js';
import { useReleasedDatabase } from '../../test/released-database.js';
import { upgradeDatabase } from '../../upgrade-database.js';

const databaseUrl = useReleasedDatabase();

const RELEASED_ROWS = `
  INSERT INTO cities (id, name, country_code, country_name, currency, currency_digits, max_price, time_zone, population, lat, lng)
  VALUES ('4671654', 'Austin', 'US', 'United States', 'USD', 2, 10000, 'America/Chicago', 1, 30.27, -97.74);
  INSERT INTO restaurants (city_id, name, search_text, category, status, external_place_id, created_at)
  SELECT '4671654', name, name, 'other', 'removed', external_place_id, now()
  FROM (VALUES ('rejected', NULL), ('approved', NULL), ('imported', 'node/1')) removed (name, external_place_id);
  INSERT INTO team_actions (type, restaurant_id, created_at)
  SELECT 'restaurant_approved', id, now() FROM restaurants WHERE name = 'approved';`;

test('the upgrade marks the removed restaurants that were never listed', async () => {
  await sequelize.query(RELEASED_ROWS);

  await upgradeDatabase(databaseUrl);

  const rejected = await Restaurant.findAll({
    where: sequelize.literal('is_rejected'),
  });
  expect(rejected.map(restaurant => restaurant.name)).toEqual(['rejected']);
});
