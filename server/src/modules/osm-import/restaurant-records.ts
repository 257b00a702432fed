import type { Transaction } from 'sequelize';
import sql from 'sql-template-tag';
import { executeStatement, selectRows } from '../../database/query.js';
import { Restaurant } from '../../models/restaurant.js';
import { changeRestaurants } from '../restaurant-changes/change-restaurants.js';
import type { RestaurantRecord } from './plan-import.js';

/** The city's restaurants, and those that an overlapping extract already gave to another city. */
export function listRestaurantRecords(
  cityId: string,
  externalPlaceIds: string[],
  transaction: Transaction,
): Promise<RestaurantRecord[]> {
  return selectRows<RestaurantRecord>(
    sql`SELECT id, city_id AS "cityId", external_place_id AS "externalPlaceId", status,
        is_suspected_chain AS "isSuspectedChain", reviewed_at IS NOT NULL AS "isReviewed",
        json_build_object(
          'name', name, 'lat', lat, 'lng', lng, 'category', category, 'address', address, 'phone', phone,
          'whatsapp', whatsapp, 'website', website, 'menuUrl', menu_url, 'hours', hours) AS fields,
        osm_imports.fields AS "importedFields"
      FROM restaurants LEFT JOIN osm_imports ON restaurant_id = id
      WHERE (city_id = ${cityId} AND lat IS NOT NULL) OR external_place_id = ANY(${externalPlaceIds}::text[])
      ORDER BY id`,
    transaction,
  );
}

export async function saveRestaurantRecords(
  records: RestaurantRecord[],
  transaction: Transaction,
): Promise<void> {
  const ids = records.map(record => record.id);
  await changeRestaurants(ids, transaction, async () => {
    await Restaurant.bulkCreate(
      records.map(
        ({
          id,
          cityId,
          externalPlaceId,
          status,
          isSuspectedChain,
          fields,
        }) => ({
          id,
          cityId,
          externalPlaceId,
          status,
          isSuspectedChain,
          ...fields,
        }),
      ),
      {
        conflictAttributes: ['id'],
        updateOnDuplicate: [
          'status',
          'isSuspectedChain',
          'name',
          'searchText',
          'lat',
          'lng',
          'category',
          'address',
          'addressSearchText',
          'phone',
          'whatsapp',
          'website',
          'menuUrl',
          'hours',
        ],
        returning: false,
        transaction,
      },
    );

    await executeStatement(
      sql`INSERT INTO osm_imports (restaurant_id, fields)
      SELECT * FROM unnest(${ids}::uuid[], ${records.map(record => JSON.stringify(record.importedFields))}::jsonb[])
      ON CONFLICT (restaurant_id) DO UPDATE SET fields = EXCLUDED.fields`,
      transaction,
    );
  });
}
