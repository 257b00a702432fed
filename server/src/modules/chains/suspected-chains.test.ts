import { describe, expect, test } from 'vitest';
import { createChainDetector, isSuspectedChain } from './suspected-chains.js';

const austin = { countryCode: 'US', lat: 30.267, lng: -97.743 };
const boston = { countryCode: 'US', lat: 42.358, lng: -71.06 };
const mumbai = { countryCode: 'IN', lat: 19.073, lng: 72.883 };

describe('isSuspectedChain', () => {
  test.each([
    "McDonald's",
    'Mc Donalds',
    'MCDONALD’S',
    'Chick fil A',
    'Steak & Shake',
    'Costa',
  ])('suspects the brand spelled %s', name => {
    expect(isSuspectedChain(name, austin)).toBe(true);
  });

  test.each(['Subway Riverside', 'Burger King #1204', 'Costa - Airport'])(
    'suspects the branch %s',
    name => {
      expect(isSuspectedChain(name, austin)).toBe(true);
    },
  );

  test.each([
    'Costa Brava',
    'El Sombrero',
    'Pizza Lupo',
    "Jack's Fish Shack",
    'Empire Diner',
    'Subwayside Deli',
    'Next to Subway',
    'Golden Dragon',
    'The',
    '',
  ])('does not suspect "%s"', name => {
    expect(isSuspectedChain(name, austin)).toBe(false);
  });

  test('suspects a national brand only in its country', () => {
    expect(isSuspectedChain('Chaayos', mumbai)).toBe(true);
    expect(isSuspectedChain('Chaayos', austin)).toBe(false);
  });

  test('suspects a regional brand only in its region', () => {
    expect(isSuspectedChain('Taco Cabana', austin)).toBe(true);
    expect(isSuspectedChain('Taco Cabana', boston)).toBe(false);
  });
});

describe('createChainDetector', () => {
  function createDetector(names: string[], spacingDegrees = 0.01) {
    const restaurants = names.map((name, index) => ({
      name,
      lat: austin.lat + index * spacingDegrees,
      lng: austin.lng,
    }));
    return createChainDetector(restaurants, austin);
  }

  const fourSpellings = [
    'El Maguey Azul',
    'EL MAGUEY AZUL',
    'El Magüey Azul',
    'El Maguey Azul #4',
  ];

  test('suspects one name at four sites', () => {
    expect(createDetector(fourSpellings)('El Maguey Azul')).toBe(true);
  });

  test("suspects a local chain's name followed by more words", () => {
    expect(createDetector(fourSpellings)('El Maguey Azul Cantina')).toBe(true);
  });

  test('suspects a local chain with a mistyped vowel', () => {
    expect(createDetector(fourSpellings)('El Maguay Azul')).toBe(true);
  });

  test('does not suspect a name that starts with a generic name found at four sites', () => {
    expect(createDetector(Array<string>(4).fill('Cafe'))('Cafe Amélia')).toBe(
      false,
    );
  });

  test('suspects a name that another restaurant declares as its brand', () => {
    const branch = {
      ...austin,
      name: 'Grackle Cup East',
      brand: 'Grackle Cup',
    };
    expect(createChainDetector([branch], austin)('Grackle Cup')).toBe(true);
  });

  test('does not suspect one name at three sites', () => {
    expect(createDetector(fourSpellings.slice(1))('El Maguey Azul')).toBe(
      false,
    );
  });

  test('counts entries a few metres apart as one site', () => {
    expect(createDetector(fourSpellings, 0.0001)('El Maguey Azul')).toBe(false);
  });

  test('suspects a known brand at a single site', () => {
    expect(createDetector(['Subway'])('Subway')).toBe(true);
  });
});
