import type { Transaction } from 'sequelize';
import sql, { type Sql } from 'sql-template-tag';
import { executeStatement, selectRows } from '../../database/query.js';
import type { OtherCitySite } from '../chains/detect-chains.js';
import type { CityResponse } from '../cities/city-response.js';
import { CITY_JSON } from '../cities/queries.js';
import { buildPoint } from '../geo/queries.js';
import type { RestaurantRecord } from './restaurant-record.js';

/** A city whose center is this close to a larger city's restaurant is a borough or suburb of it. */
const SUBURB_RADIUS_METERS = 1_000;

function selectRecords(
  condition: Sql,
  transaction?: Transaction,
): Promise<RestaurantRecord[]> {
  return selectRows<RestaurantRecord>(
    sql`SELECT
        json_build_object(
          'id', id, 'cityId', city_id, 'externalPlaceId', external_place_id, 'status', status,
          'removalReason', removal_reason, 'isSuspectedChain', is_suspected_chain, 'chainKey', chain_key,
          'chainEvidence', chain_evidence, 'reviewReason', review_reason) AS state,
        json_build_object(
          'name', name, 'otherNames', other_names, 'lat', lat, 'lng', lng, 'category', category,
          'otherCategories', other_categories, 'cuisines', cuisines, 'diets', diets,
          'isWhollyVegetarian', is_wholly_vegetarian, 'address', address, 'phone', phone, 'whatsapp', whatsapp,
          'website', website, 'menuUrl', menu_url, 'hours', hours) AS fields,
        reviewed_at IS NOT NULL AS "isReviewed",
        (SELECT json_build_object('fields', fields, 'amenity', amenity, 'raisedReviewReason', raised_review_reason)
          FROM osm_imports WHERE restaurant_id = id) AS "lastImport"
      FROM restaurants WHERE ${condition} ORDER BY id`,
    transaction,
  );
}

/** The city's restaurants, and those of the file that an overlapping extract or the team gave to another city. */
export function listStoredRecords(cityId: string, externalPlaceIds: string[]) {
  return selectRecords(
    sql`id IN (
      SELECT id FROM restaurants WHERE city_id = ${cityId} AND lat IS NOT NULL
      UNION SELECT id FROM restaurants WHERE external_place_id = ANY(${externalPlaceIds}::text[]) AND lat IS NOT NULL)`,
  );
}

export function listRecordsById(ids: string[], transaction: Transaction) {
  return selectRecords(sql`id = ANY(${ids}::uuid[])`, transaction);
}

/** The restaurants of the country's other cities that have one of `searchTexts`. */
export function listOtherCitySites(
  city: CityResponse,
  searchTexts: string[],
): Promise<(OtherCitySite & { id: string })[]> {
  return selectRows(
    sql`SELECT restaurants.id, restaurants.name, city_id AS "cityId", restaurants.lat, restaurants.lng, website,
        removal_reason IS NOT DISTINCT FROM 'chain' AS "isRejectedChain"
      FROM restaurants JOIN cities ON cities.id = city_id
      WHERE search_text = ANY(${searchTexts}::text[]) AND city_id <> ${city.id} AND country_code = ${city.countryCode}
        AND restaurants.lat IS NOT NULL AND merged_into_id IS NULL`,
  );
}

export async function saveLastImports(
  records: RestaurantRecord[],
  transaction: Transaction,
): Promise<void> {
  const rows = records.map(({ state, lastImport }) => ({
    id: state.id,
    ...lastImport,
  }));
  await executeStatement(
    sql`INSERT INTO osm_imports (restaurant_id, fields, amenity, raised_review_reason)
      SELECT * FROM json_to_recordset(${JSON.stringify(rows)}) AS import (id uuid, fields jsonb, amenity text, "raisedReviewReason" text)
      ON CONFLICT (restaurant_id) DO UPDATE
      SET (fields, amenity, raised_review_reason) = (EXCLUDED.fields, EXCLUDED.amenity, EXCLUDED.raised_review_reason)`,
    transaction,
  );
}

/** The larger city among whose restaurants `city` lies. A city that has restaurants of its own is never a suburb. */
export async function findEnclosingCity(
  city: CityResponse,
): Promise<CityResponse | undefined> {
  const [row] = await selectRows<{ city: CityResponse }>(
    sql`SELECT ${CITY_JSON} AS city FROM restaurant_summaries JOIN cities ON cities.id = city_id COLLATE "default"
      WHERE is_listed AND position <-> ${buildPoint(city)} <= ${SUBURB_RADIUS_METERS}
        AND country_code = ${city.countryCode}
        AND population > (SELECT population FROM cities WHERE id = ${city.id})
        AND NOT EXISTS (SELECT FROM restaurants WHERE city_id = ${city.id} AND status = 'active')
      ORDER BY population DESC LIMIT 1`,
  );
  return row?.city;
}
