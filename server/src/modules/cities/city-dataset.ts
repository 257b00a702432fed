import { createHash } from 'node:crypto';
import { readFile, writeFile } from 'node:fs/promises';
import { gunzipSync, gzipSync } from 'node:zlib';
import { z } from 'zod';

const DATASET_URL = new URL('../../../data/cities.json.gz', import.meta.url);

const cityRecordSchema = z.object({
  /** The GeoNames id. */
  id: z.string(),
  name: z.string(),
  otherNames: z.array(z.string()),
  region: z.string().nullable(),
  /** Set where the code is in everyday use, such as TX. */
  regionCode: z.string().nullable(),
  countryCode: z.string(),
  timeZone: z.string(),
  population: z.number(),
  lat: z.number(),
  lng: z.number(),
  /** The city that a local would name, if this is one of its boroughs or inner suburbs. */
  parentId: z.string().optional(),
  /** The latitude and longitude of each of its neighbourhoods. */
  districts: z.array(z.tuple([z.number(), z.number()])).optional(),
});

export type CityRecord = z.infer<typeof cityRecordSchema>;

/** Reads the extract of GeoNames (CC BY 4.0) that `npm run generate:cities` writes. */
export async function readCityDataset(): Promise<CityRecord[]> {
  const json = gunzipSync(await readFile(DATASET_URL)).toString();
  return z.array(cityRecordSchema).parse(JSON.parse(json));
}

export async function getCityDatasetChecksum(): Promise<string> {
  return createHash('sha256')
    .update(await readFile(DATASET_URL))
    .digest('hex');
}

export function writeCityDataset(records: CityRecord[]): Promise<void> {
  return writeFile(
    DATASET_URL,
    gzipSync(JSON.stringify(records), { level: 9 }),
  );
}
