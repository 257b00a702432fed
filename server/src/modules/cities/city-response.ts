import sql from 'sql-template-tag';
import { z } from 'zod';

export const cityIdSchema = z.string().min(1).max(40);

export const citySchema = z
  .object({
    id: z.string(),
    name: z.string(),
    region: z.string().nullable(),
    countryCode: z.string(),
    countryName: z.string(),
    currency: z.string(),
    currencyDigits: z.int(),
    maxPrice: z.string(),
    referencePrice: z.string().nullable().meta({
      description:
        "The median of the restaurants' cheapest ranking meals in the city, else in its currency.",
    }),
    timeZone: z.string(),
    lat: z.number(),
    lng: z.number(),
  })
  .meta({ id: 'City' });

export type CityResponse = z.output<typeof citySchema>;

/** For a query that joins `cities`. Null while neither the city nor its currency has enough priced restaurants. */
export const REFERENCE_PRICE = sql`COALESCE(
  (SELECT price FROM city_reference_prices WHERE city_id = cities.id),
  (SELECT price FROM currency_reference_prices reference WHERE reference.currency = cities.currency))`;

/** A `CityResponse` as one JSON value, for a query that joins `cities`. */
export const CITY_JSON = sql`json_build_object(
  'id', cities.id, 'name', cities.name, 'region', cities.region, 'countryCode', cities.country_code,
  'countryName', cities.country_name, 'currency', cities.currency, 'currencyDigits', cities.currency_digits,
  'maxPrice', cities.max_price::text, 'referencePrice', ${REFERENCE_PRICE}::text,
  'timeZone', cities.time_zone, 'lat', cities.lat, 'lng', cities.lng)`;
