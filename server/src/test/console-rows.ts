import { sequelize } from '../database/connection.js';
import { Restaurant } from '../models/restaurant.js';
import { refreshCityStatistics } from '../modules/city-statistics/statistics.js';
import { refreshRestaurantSummaries } from '../modules/summaries/queries.js';
import { createCity } from './factories.js';

const INDEXED_TABLES = ['restaurants', 'meals', 'foodlists'];

/** Fills one city with `rowCount` rows of each table that the console lists. Each queue holds a fixed share of them. */
export async function createConsoleRows(rowCount: number) {
  const city = await createCity();
  const rows = `FROM generate_series(1, ${rowCount}) n, LATERAL (SELECT now() - n * interval '1 minute') AS times (time)`;
  const buildId = (kind: string) => `md5('${kind}' || n)::uuid`;
  const [userId, restaurantId, mealId] = ['user', 'restaurant', 'meal'].map(
    buildId,
  );
  const name = `(ARRAY['taco', 'pizza', 'noodle', 'curry', 'grill'])[1 + n % 5] || ' ' || translate(left(md5(n::text), 8), '0123456789', 'ghiklmnopr')`;
  // The console does not read Search's index, whose triggers would take most of the time.
  await sequelize.query(`
    ${INDEXED_TABLES.map(table => `ALTER TABLE ${table} DISABLE TRIGGER USER;`).join('')}
    INSERT INTO users (id, username, banned_at, created_at)
      SELECT ${userId}, replace(${name}, ' ', '_') || n, CASE WHEN n % 101 = 0 THEN time END, time ${rows};
    INSERT INTO identities (provider, subject, phone, user_id, created_at) SELECT 'whatsapp', n, '+1' || n, ${userId}, time ${rows};
    INSERT INTO restaurants (id, city_id, name, search_text, category, lat, lng, address, address_search_text, website, status,
        external_place_id, is_suspected_chain, chain_key, created_at)
      SELECT ${restaurantId}, '${city.id}', ${name}, ${name}, 'other', ${city.lat} + sin(n) / 10, ${city.lng} + cos(n * 7) / 10,
        n || ' Main Street', n || ' main street', CASE WHEN n % 3 = 0 THEN 'https://restaurant.example' END,
        CASE WHEN n % 4 = 0 THEN 'pending' ELSE 'active' END, CASE WHEN n % 8 <> 0 THEN 'node/' || n END, n % 8 = 4,
        CASE WHEN n % 8 = 4 THEN 'chain ' || n / 32 END, time ${rows};
    INSERT INTO meals (id, restaurant_id, dish_name, search_text, is_side_or_drink, current_price, label, spotted_by,
        exclusion_reason, observed_at, observed_on)
      SELECT ${mealId}, md5('restaurant' || (n - n % 2 + 1 - 2 * (n / ${rowCount})))::uuid, 'Dish ' || n, 'dish ' || n, false, 8,
        (ARRAY['verified', 'spotted', 'needs_check'])[1 + n % 3], CASE WHEN n % 3 = 1 THEN ${userId} END,
        CASE WHEN n % 5 = 0 THEN 'low_price' END, time, time ${rows};
    INSERT INTO price_reports (meal_id, user_id, price, source, observed_at, created_at)
      SELECT ${mealId}, md5('user' || (1 + n % 2))::uuid, 8, 'user', time, time ${rows};
    INSERT INTO meal_corrections (meal_id, user_id, is_by_team, type, dish_name, price, is_waiting, observed_at)
      SELECT ${mealId}, ${userId}, false, 'not_meal', 'Dish', 8, n % 2 = 0, time ${rows};
    INSERT INTO photos (restaurant_id, user_id, category, status, created_at)
      SELECT CASE WHEN n % 2 = 0 THEN ${restaurantId} END, ${userId}, CASE WHEN n % 2 = 0 THEN 'food' ELSE 'profile' END,
        (ARRAY['pending', 'approved', 'rejected'])[1 + n % 3], time ${rows};
    INSERT INTO reports (reporter_id, target_type, target_id, reason, created_at) SELECT ${userId}, 'meal', ${mealId}, 'other', time ${rows};
    INSERT INTO foodlists (id, title, search_text, city_id, updated_at) SELECT ${buildId('list')}, ${name}, ${name}, '${city.id}', time ${rows};
    INSERT INTO list_items (list_id, restaurant_id, position) SELECT ${buildId('list')}, ${restaurantId}, 1 ${rows};
    INSERT INTO menu_drafts (id, restaurant_id, status, source, is_crawled, pages, lines, warnings, read_at, reviewed_at, created_at)
      SELECT ${buildId('draft')}, ${restaurantId}, CASE WHEN n % 3 = 1 THEN 'pending' ELSE 'published' END, 'owner', false,
        '[{"name": "menu.txt", "text": "", "imageIndexes": []}]', '[]', '{}', time, CASE WHEN n % 3 <> 1 THEN time END, time ${rows};
    INSERT INTO website_readings (restaurant_id, status, read_at) SELECT ${restaurantId}, 'drafted', time ${rows} WHERE n % 3 = 0;
    INSERT INTO team_actions (actor_id, type, restaurant_id, created_at) SELECT ${userId}, 'restaurant_edited', ${restaurantId}, time ${rows};
    ANALYZE`);
  const restaurants = await Restaurant.findAll({
    attributes: ['id'],
    raw: true,
  });
  await sequelize.transaction(transaction =>
    refreshRestaurantSummaries(
      restaurants.map(({ id }) => id),
      transaction,
    ),
  );
  await sequelize.query('VACUUM ANALYZE');
  await refreshCityStatistics();
  return city;
}
