import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { detectChains, type ChainSite } from './detect-chains.js';

const austin = { countryCode: 'US', lat: 30.267, lng: -97.743 };
const boston = { countryCode: 'US', lat: 42.358, lng: -71.06 };
const mumbai = { countryCode: 'IN', lat: 19.073, lng: 72.883 };

type SiteInput = string | Partial<ChainSite>;

/** Consecutive sites are about 1 km apart. */
function buildSites(inputs: SiteInput[], spacingDegrees = 0.01): ChainSite[] {
  return inputs.map((input, index) => ({
    name: 'Cocina Chelo',
    category: 'other',
    website: null,
    lat: austin.lat + index * spacingDegrees,
    lng: austin.lng,
    ...(typeof input === 'string' ? { name: input } : input),
  }));
}

function isSuspectedChain(name: string, city: typeof austin) {
  return detectChains(buildSites([name]), [], city)[0] !== undefined;
}

function listEvidence(inputs: SiteInput[], spacingDegrees?: number) {
  return detectChains(buildSites(inputs, spacingDegrees), [], austin).map(
    match => match?.chainEvidence,
  );
}

describe('brand names', () => {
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

  test.each([
    ['another spelling of a word', 'Mission Barbeque'],
    ['an added title', "Mr Gatti's Pizza"],
    ['joined words in the singular', 'Backyard Burger'],
    ['omitted descriptive words', 'Salsarita’s'],
    ['a doubled letter', 'Domminos'],
    ['a name that the index lacks', 'World of Beer'],
  ])('suspects a brand with %s', (_description, name) => {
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
    'Salsarita’s Bakery',
    'Metro Grill',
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

describe('local chains', () => {
  const fourSpellings = [
    'El Maguey Azul',
    'EL MAGUEY AZUL',
    'El Magüey Azul',
    'El Maguey Azul #4',
  ];

  test.each([
    ['spellings of one name', fourSpellings],
    ['a mistyped vowel', [...fourSpellings.slice(1), 'El Maguay Azul']],
    ['a common name', Array<string>(4).fill('Golden Dragon')],
    [
      'differing descriptive words',
      [
        "Zorno's",
        "Zorno's Pizza",
        'Zornos Pizzeria & Taphouse',
        "Cafe Zorno's",
      ],
    ],
    [
      'a locality after the name',
      ['Zorno', 'Zorno Pizza', 'Zorno Hyde Park', 'Zorno Mueller'],
    ],
    [
      'a locality after every name and one category',
      ['Zilker', 'Mueller', 'Hyde Park', 'Domain'].map(locality => ({
        name: `Zorno ${locality}`,
        category: 'cafe',
      })),
    ],
  ])('groups four sites with %s', (_description, inputs) => {
    const [first, ...others] = detectChains(buildSites(inputs), [], austin);
    expect(first?.chainEvidence).toBe('sites');
    expect(others).toEqual([first, first, first]);
  });

  test.each([
    ['one name at three sites', fourSpellings.slice(1)],
    [
      'one name with different foods',
      ["Zorno's Pizza", "Zorno's Sushi", "Zorno's Tacos", "Zorno's Coffee"],
    ],
    [
      'a common first word',
      ['Lucky', 'Lucky Restaurant', 'Lucky Star', 'Lucky Diner'],
    ],
    [
      'a first word that no name consists of',
      ['Fonda Luz', 'Fonda Irma', 'Fonda Beto', 'Fonda Lupe'],
    ],
  ])('does not suspect %s', (_description, names) => {
    expect(listEvidence(names).filter(Boolean)).toEqual([]);
  });

  test('does not suspect a name that starts with a generic name found at four sites', () => {
    const names = ['Cafe Amélia', ...Array<string>(4).fill('Cafe')];
    expect(listEvidence(names)[0]).toBeUndefined();
  });

  test('counts entries a few metres apart as one site', () => {
    expect(listEvidence(fourSpellings, 0.0001).filter(Boolean)).toEqual([]);
  });

  test('suspects the same sites in any order', () => {
    const sites = buildSites([...fourSpellings, 'Subway', 'Pizza Lupo']);
    fc.assert(
      fc.property(
        fc.shuffledSubarray(sites, { minLength: sites.length }),
        shuffledSites => {
          const matches = detectChains(shuffledSites, [], austin);
          expect(shuffledSites.filter((_, index) => !matches[index])).toEqual([
            sites.at(-1),
          ]);
        },
      ),
      { seed: 1, numRuns: 50 },
    );
  });
});

describe('tags', () => {
  test.each([
    [{ website: 'https://locations.chelo.com/tx/austin' }, 'website'],
    [{ website: 'https://chelo.com/locations/austin' }, 'website'],
    [{ website: 'https://www.wendys.com/' }, 'brand'],
    [{ ownership: { wikidata: 'Q38076' } }, 'brand'],
    [{ ownership: { operator: 'Taco Bell Corp.' } }, 'operator'],
    [{ ownership: { branch: 'Riverside' } }, 'branch'],
    [{ website: 'https://chelo.com/location' }, undefined],
    [{ website: 'https://www.doordash.com/store/chelo/123' }, undefined],
    [{ ownership: { wikidata: 'Q1', operator: 'Consuelo Paz' } }, undefined],
  ])('the evidence of %j is %s', (site, expectedEvidence) => {
    expect(listEvidence([site])).toEqual([expectedEvidence]);
  });

  const names = ['Cocina Chelo', 'Fonda Irma', 'Tacos Beto', 'Lupe'];

  test('suspects three sites that share a domain', () => {
    const website = 'https://grupochelo.com/';
    expect(
      listEvidence(names.slice(1).map(name => ({ name, website }))),
    ).toEqual(['website', 'website', 'website']);
  });

  test("does not suspect sites that share a platform's domain", () => {
    const website = 'https://chelo.square.site/';
    const sites = names.map(name => ({ name, website }));
    expect(listEvidence(sites).filter(Boolean)).toEqual([]);
  });

  test('suspects four sites that share an operator', () => {
    const ownership = { operator: 'Grupo Chelo' };
    expect(listEvidence(names.map(name => ({ name, ownership })))).toEqual(
      Array(4).fill('operator'),
    );
  });

  test("extends one site's evidence to the sites of its name", () => {
    const website = 'https://chelo.com/locations/austin';
    expect(listEvidence([{ website }, {}])).toEqual(['website', 'website']);
  });

  test('suspects a name that another site declares as its brand', () => {
    const branch = { name: 'East', ownership: { brand: 'Grackle Cup' } };
    expect(listEvidence(['Grackle Cup', branch])[0]).toBe('brand');
  });
});

describe('other cities', () => {
  function getEvidence(name: string, cityCount: number, attributes = {}) {
    const otherSites = Array.from({ length: cityCount }, (_, index) => ({
      name,
      cityId: `city-${index}`,
      lat: boston.lat + index,
      lng: boston.lng,
      website: null,
      isRejectedChain: false,
      ...attributes,
    }));
    return detectChains(buildSites([name]), otherSites, austin)[0]
      ?.chainEvidence;
  }

  test.each([
    ['Grackle Fired Pizza', 1, 'other_cities'],
    ['Grackle Cup', 1, undefined],
    ['Grackle Cup', 2, 'other_cities'],
    ['Golden Dragon', 5, undefined],
  ])('the evidence of %s in %i other cities is %s', (name, count, expected) => {
    expect(getEvidence(name, count)).toBe(expected);
  });

  test('suspects a name that the team rejected in another city', () => {
    expect(getEvidence('Grackle', 1, { isRejectedChain: true })).toBe(
      'other_cities',
    );
  });
});
