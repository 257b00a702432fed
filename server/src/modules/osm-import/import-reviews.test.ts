import { beforeEach, describe, expect, test, vi } from 'vitest';
import type { City } from '../../models/city.js';
import { Restaurant } from '../../models/restaurant.js';
import { useTestApp } from '../../test/app.js';
import { createCity } from '../../test/factories.js';
import { buildOsmNode } from '../../test/osm-elements.js';
import { importRestaurants } from './import-restaurants.js';
import type { OsmElement, Tags } from './osm-file.js';

useTestApp();

let austin: City;
beforeEach(async () => {
  austin = await createCity();
});

function runImport(elements: OsmElement[], city = austin) {
  return importRestaurants(city.id, elements, vi.fn());
}

function getRestaurant(nodeId: number) {
  return Restaurant.findOne({
    where: { externalPlaceId: `osm:node/${nodeId}` },
    rejectOnEmpty: true,
  });
}

/** Independent restaurants with consecutive ids. */
function buildNodes(firstId: number, count: number, tags: Tags = {}) {
  return Array.from({ length: count }, (_, index) =>
    buildOsmNode(firstId + index, {
      name: `${firstId + index} Cocina`,
      ...tags,
    }),
  );
}

describe("the team's decision on a chain", () => {
  const sites = [1, 2, 3, 4].map(id => buildOsmNode(id));
  const newSite = buildOsmNode(5, { name: 'Chelo Express' });
  const rejection = {
    status: 'removed',
    removalReason: 'chain',
    reviewedAt: new Date(),
  } as const;
  const approval = { status: 'active', reviewedAt: new Date() } as const;

  test('a rejection skips a new site', async () => {
    await runImport(sites);
    await Restaurant.update(rejection, { where: {} });
    expect(await runImport([...sites, newSite])).toEqual({
      unchanged: 4,
      rejectedChain: 1,
    });
  });

  test('an approval lists a new site', async () => {
    await runImport(sites);
    await Restaurant.update(approval, { where: {} });
    expect(await runImport([...sites, newSite])).toMatchObject({ listed: 1 });
  });

  test('a rejection of one site removes the sites that still wait', async () => {
    await runImport(sites);
    await (await getRestaurant(1)).update(rejection);
    await runImport(sites);
    expect((await getRestaurant(2)).removalReason).toBe('chain');
  });

  test('opposite decisions leave a new site to the team', async () => {
    await runImport(sites);
    await (await getRestaurant(1)).update(rejection);
    await (await getRestaurant(2)).update(approval);
    await runImport([...sites, newSite]);
    expect((await getRestaurant(5)).status).toBe('pending');
  });

  test("an approval of a brand's lookalike does not list the brand", async () => {
    const lookalike = buildOsmNode(1, { name: 'Subway Deli' });
    await runImport([lookalike]);
    await (await getRestaurant(1)).update(approval);
    await runImport([lookalike, buildOsmNode(2, { name: 'Subway' })]);
    expect((await getRestaurant(2)).status).toBe('pending');
  });

  test('a rejection holds the name for review in another city', async () => {
    await runImport([buildOsmNode(1)]);
    await (await getRestaurant(1)).update(rejection);
    const dallas = await createCity({ lat: 32.78, lng: -96.8 });
    const position = { lat: dallas.lat, lng: dallas.lng };
    await runImport([{ ...buildOsmNode(2), position }], dallas);
    expect(await getRestaurant(2)).toMatchObject({
      status: 'pending',
      chainEvidence: 'other_cities',
    });
  });
});

describe('a restaurant that a newer file has lost', () => {
  const others = buildNodes(2, 3);

  test.each([
    { disused: 'yes' },
    { amenity: undefined, 'disused:amenity': 'restaurant' },
    { amenity: 'pharmacy' },
    { opening_hours: 'closed' },
    { end_date: '2020-05' },
    { name: 'Cocina Chelo (closed)' },
  ])('stays listed and goes to review as closed with %o', async tags => {
    await runImport([buildOsmNode(1)]);
    await runImport([buildOsmNode(1, tags)]);
    expect(await getRestaurant(1)).toMatchObject({
      status: 'active',
      reviewReason: 'closed',
    });
  });

  test('goes to review as missing when its entry is gone', async () => {
    await runImport([buildOsmNode(1), ...others]);
    await runImport(others);
    expect((await getRestaurant(1)).reviewReason).toBe('missing');
  });

  test('leaves review when its entry returns', async () => {
    await runImport([buildOsmNode(1), ...others]);
    await runImport(others);
    await runImport([buildOsmNode(1), ...others]);
    expect((await getRestaurant(1)).reviewReason).toBeNull();
  });

  test('does not return to review after the team kept it', async () => {
    await runImport([buildOsmNode(1), ...others]);
    await runImport(others);
    await (await getRestaurant(1)).update({ reviewReason: null });
    expect(await runImport(others)).toEqual({ unchanged: 3 });
  });

  test('is held when its name becomes that of a facility', async () => {
    await runImport([buildOsmNode(1)]);
    await runImport([buildOsmNode(1, { name: 'Dining Area' })]);
    expect(await getRestaurant(1)).toMatchObject({
      status: 'pending',
      reviewReason: 'facility',
    });
  });

  test('a file of part of the city reports nothing outside it', async () => {
    await runImport(buildNodes(1, 40));
    expect(await runImport(buildNodes(1, 25))).toEqual({ unchanged: 25 });
  });

  test('a file of restaurants alone reports no cafe', async () => {
    const restaurants = [...buildNodes(1, 10), ...buildNodes(30, 10)];
    await runImport([
      ...restaurants,
      ...buildNodes(11, 12, { amenity: 'cafe' }),
    ]);
    expect(await runImport(restaurants)).toEqual({ unchanged: 20 });
  });
});
