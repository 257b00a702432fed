import { expect, test } from 'vitest';
import { buildCityRecord } from '../../test/city-records.js';
import { assignDistricts } from './assign-districts.js';

/** A place `km` north of the large city's center. With no population it has no record. */
type Input = [name: string, km: number, admin2: string, population?: number];

/** The large city's radius is about 10 km. */
function assign(cityAdmin2: string, inputs: Input[]) {
  const all: Input[] = [['Large', 0, cityAdmin2, 950_000], ...inputs];
  const places = all.map(([name, km, admin2, population]) => ({
    name,
    population,
    countryCode: 'US',
    admin1: 'TX',
    admin2,
    lat: 30 + km / 111,
    lng: -97,
  }));
  const records = places.flatMap(({ name, population, lat }) =>
    population ? [buildCityRecord(name, name, population, { lat })] : [],
  );
  return assignDistricts(records, places);
}

test.each<[string, string, Input[], string | undefined]>([
  [
    'in a division no larger than the city',
    'A',
    [['Town', 9, 'A', 90_000]],
    'Large',
  ],
  [
    'at the edge of the city in a large division',
    'A',
    [
      ['Town', 9, 'A', 90_000],
      ['Village', 50, 'A'],
    ],
    undefined,
  ],
  [
    'near the center in a large division',
    'A',
    [
      ['Town', 4, 'A', 90_000],
      ['Village', 50, 'A'],
    ],
    'Large',
  ],
  [
    'near the center in another division',
    'A',
    [['Town', 3, 'B', 90_000]],
    undefined,
  ],
  [
    'that fills a division which the city spans',
    '',
    [
      ['Town', 8, 'B', 300_000],
      ['Other', -5, 'C', 300_000],
    ],
    'Large',
  ],
  ['of similar size', 'A', [['Town', 4, 'A', 600_000]], undefined],
])(
  'a town %s has the expected parent',
  (_description, admin2, inputs, parentId) => {
    expect(assign(admin2, inputs)[1]?.parentId).toBe(parentId);
  },
);

test('a place with no record becomes a neighbourhood of the city', () => {
  expect(assign('A', [['Quarter', 11.1, 'A']])[0]?.districts).toEqual([
    [30.1, -97],
  ]);
});

test('a place within a separate town is no neighbourhood of the city', () => {
  const [large] = assign('A', [
    ['Town', 12, 'A', 90_000],
    ['Quarter', 11, 'A'],
    ['Village', 50, 'A'],
  ]);
  expect(large?.districts).toBeUndefined();
});
