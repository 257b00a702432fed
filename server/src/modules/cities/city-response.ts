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
    timeZone: z.string(),
    lat: z.number(),
    lng: z.number(),
  })
  .meta({ id: 'City' });

export type CityResponse = z.output<typeof citySchema>;

/** A `CityResponse` as one JSON value, for a query that joins `cities`. */
export const CITY_JSON = sql`json_build_object(
  'id', cities.id, 'name', cities.name, 'region', cities.region, 'countryCode', cities.country_code,
  'countryName', cities.country_name, 'currency', cities.currency, 'currencyDigits', cities.currency_digits,
  'maxPrice', cities.max_price::text, 'timeZone', cities.time_zone, 'lat', cities.lat, 'lng', cities.lng)`;
