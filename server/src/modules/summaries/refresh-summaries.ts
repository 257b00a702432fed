import type { Transaction } from 'sequelize';
import sql, { raw } from 'sql-template-tag';
import { selectRows } from '../../database/query.js';
import { selectGridCell } from '../geo/grid.js';

const COLUMN_NAMES = [
  'city_id',
  'currency',
  'time_zone',
  'category',
  'is_listed',
  'pending_author_id',
  'position',
  'grid_cell',
  'open_minutes',
  'meal_count',
  'cheapest_meal_id',
  'cheapest_price',
  'cheapest_spotted_by',
  'verified_meal_id',
  'verified_price',
  'net_votes',
  'cover_photo_id',
  'cover_photo_user_id',
];
const COLUMNS = raw(COLUMN_NAMES.join(', '));
const OLD_VALUES = raw(
  COLUMN_NAMES.map(name => `restaurant_summaries.${name}`).join(', '),
);
const NEW_VALUES = raw(COLUMN_NAMES.map(name => `EXCLUDED.${name}`).join(', '));

/** Recomputes the summaries of restaurants that `transaction` has locked or created. Unchanged rows are not rewritten. */
export async function refreshRestaurantSummaries(
  restaurantIds: string[],
  transaction: Transaction,
): Promise<void> {
  await selectRows(
    sql`
    INSERT INTO restaurant_summaries (restaurant_id, ${COLUMNS})
    SELECT restaurants.id, restaurants.city_id, cities.currency, cities.time_zone, restaurants.category,
      restaurants.status = 'active',
      CASE WHEN restaurants.status = 'pending' THEN restaurants.created_by END,
      to_cartesian(restaurants.lat, restaurants.lng),
      ${selectGridCell('restaurants')},
      (SELECT range_agg(int4range((bounds->>0)::int, (bounds->>1)::int))
        FROM jsonb_array_elements(restaurants.hours->'weeklyIntervals') bounds),
      (SELECT count(*) FROM meals WHERE restaurant_id = restaurants.id),
      cheapest.id, cheapest.current_price, cheapest.spotted_by, verified.id, verified.current_price,
      (SELECT COALESCE(sum(value), 0) FROM (
        SELECT DISTINCT ON (user_id) value FROM votes
        WHERE restaurant_id = restaurants.id AND value <> 0 ORDER BY user_id, created_at DESC, id
      ) latest_votes),
      cover.id, cover.user_id
    FROM restaurants
    JOIN cities ON cities.id = restaurants.city_id
    LEFT JOIN LATERAL (
      SELECT id, current_price, spotted_by FROM meals WHERE restaurant_id = restaurants.id AND NOT is_side_or_drink
      ORDER BY current_price, label = 'verified' DESC, id LIMIT 1
    ) cheapest ON true
    LEFT JOIN LATERAL (
      SELECT id, current_price FROM meals WHERE restaurant_id = restaurants.id AND NOT is_side_or_drink AND label = 'verified'
      ORDER BY current_price, id LIMIT 1
    ) verified ON true
    LEFT JOIN LATERAL (
      SELECT id, user_id FROM photos WHERE restaurant_id = restaurants.id AND status = 'approved' AND category <> 'menu'
      ORDER BY (meal_id = cheapest.id) IS TRUE DESC, category = 'food' DESC, created_at, id LIMIT 1
    ) cover ON true
    WHERE restaurants.id = ANY(${restaurantIds}::uuid[])
    ON CONFLICT (restaurant_id) DO UPDATE SET (${COLUMNS}) = (${NEW_VALUES})
    WHERE (${OLD_VALUES}) IS DISTINCT FROM (${NEW_VALUES})`,
    transaction,
  );
}
