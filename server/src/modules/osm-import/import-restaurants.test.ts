import { beforeEach, describe, expect, test, vi } from 'vitest';
import { runInTransaction } from '../../database/connection.js';
import type { City } from '../../models/city.js';
import { Notification } from '../../models/notification.js';
import { Restaurant } from '../../models/restaurant.js';
import { useTestApp } from '../../test/app.js';
import { waitForBlockedQueries } from '../../test/database.js';
import { runDueJobs } from '../../test/due-jobs.js';
import {
  createCity,
  createPrice,
  createRestaurant,
  createUser,
} from '../../test/factories.js';
import { createPublishedList } from '../../test/foodlist-factories.js';
import { buildOsmNode } from '../../test/osm-elements.js';
import { followFoodlist } from '../foodlists/follow-queries.js';
import { lockRestaurants } from '../restaurant-changes/queries.js';
import { importRestaurants } from './import-restaurants.js';
import type { OsmElement, Tags } from './osm-file.js';

const { dependencies, request } = useTestApp();

let austin: City;
beforeEach(async () => {
  austin = await createCity({ id: 'austin' });
});

function runImport(elements: OsmElement[], cityId = austin.id) {
  return importRestaurants(cityId, elements, vi.fn());
}

function getOnlyRestaurant() {
  return Restaurant.findOne({ rejectOnEmpty: true });
}

describe('a first import', () => {
  test('stores the details of a restaurant', async () => {
    await runImport([
      buildOsmNode(1, {
        cuisine: 'mexican',
        phone: '512 555 0100',
        opening_hours: 'Mo 09:00-17:00',
      }),
    ]);
    expect(await getOnlyRestaurant()).toMatchObject({
      externalPlaceId: 'osm:node/1',
      cityId: 'austin',
      status: 'active',
      name: 'Cocina Chelo',
      searchText: 'cocina chelo',
      category: 'mexican',
      phone: '+15125550100',
      hours: { weeklyIntervals: [[540, 1020]] },
    });
  });

  test('a meal at an imported restaurant appears in Near me', async () => {
    await runImport([buildOsmNode(1)]);
    await createPrice(await getOnlyRestaurant());
    const { body } = await request()
      .get('/nearby/meals')
      .query({ cityId: austin.id });
    expect(body.items).toMatchObject([
      { restaurant: { name: 'Cocina Chelo' } },
    ]);
  });

  test('counts each skipped entry by its reason', async () => {
    const counts = await runImport([
      buildOsmNode(1),
      buildOsmNode(1),
      { ...buildOsmNode(1, { name: 'COCINA CHELO' }), id: 'way/1' },
      buildOsmNode(2, { name: undefined }),
      buildOsmNode(3, { name: 'Grackle Cup', brand: 'Grackle Cup' }),
      buildOsmNode(4, { amenity: 'bar' }),
      buildOsmNode(5, { access: 'private' }),
      { ...buildOsmNode(6), position: null },
      buildOsmNode(7, { name: 'Dining Area' }),
      buildOsmNode(1_000),
    ]);
    expect(counts).toEqual({
      listed: 1,
      duplicate: 2,
      unnamed: 1,
      brandedChain: 1,
      otherAmenity: 1,
      notOpenToPublic: 1,
      noPosition: 1,
      facility: 1,
      outsideCity: 1,
    });
    expect(await Restaurant.count()).toBe(1);
  });

  test("holds an untagged brand's branch for review", async () => {
    await runImport([buildOsmNode(1, { name: 'Mc Donalds Riverside' })]);
    expect(await getOnlyRestaurant()).toMatchObject({
      status: 'pending',
      isSuspectedChain: true,
    });
  });

  test('holds one name at four sites, and that name with more words, for review', async () => {
    const elements = [
      ...[1, 2, 3, 4].map(id => buildOsmNode(id)),
      buildOsmNode(5, { name: 'Cocina Chelo Express' }),
    ];
    expect(await runImport(elements)).toEqual({ suspectedChain: 5 });
  });

  test('does not duplicate a restaurant that a user added', async () => {
    await createRestaurant(austin, { name: 'Cocina Chelo' });
    expect(await runImport([buildOsmNode(0)])).toEqual({ duplicate: 1 });
  });

  test('skips a restaurant across the border', async () => {
    const elPaso = await createCity({ lat: 31.76, lng: -106.49 });
    const counts = await runImport(
      [
        { ...buildOsmNode(1), position: { lat: 31.76, lng: -106.49 } },
        { ...buildOsmNode(2), position: { lat: 31.72, lng: -106.46 } },
      ],
      elPaso.id,
    );
    expect(counts).toEqual({ listed: 1, outsideCountry: 1 });
  });

  test('two concurrent imports store a restaurant once', async () => {
    const counts = await Promise.all([
      runImport([buildOsmNode(1)]),
      runImport([buildOsmNode(1)]),
    ]);
    expect(counts).toEqual(
      expect.arrayContaining([{ listed: 1 }, { unchanged: 1 }]),
    );
  });
});

describe('a repeated import', () => {
  test.each([
    ['with', 'node/1'],
    ['without', null],
  ])('leaves an entry %s an id unchanged', async (_description, id) => {
    const element = { ...buildOsmNode(1, { opening_hours: '24/7' }), id };
    await runImport([element]);
    expect(await runImport([element])).toEqual({ unchanged: 1 });
  });

  test('updates a renamed restaurant', async () => {
    await runImport([buildOsmNode(1)]);
    expect(await runImport([buildOsmNode(1, { name: 'Cocina Rosa' })])).toEqual(
      {
        updated: 1,
      },
    );
    expect(await Restaurant.findAll()).toMatchObject([
      { name: 'Cocina Rosa', searchText: 'cocina rosa' },
    ]);
  });

  test('does not wait for a write at a restaurant that it leaves unchanged', async () => {
    await runImport([buildOsmNode(1)]);
    const { id } = await getOnlyRestaurant();

    const counts = await runInTransaction(async transaction => {
      await lockRestaurants([id], transaction);
      return runImport([
        buildOsmNode(1),
        buildOsmNode(2, { name: 'Cocina Rosa' }),
      ]);
    });

    expect(counts).toEqual({ unchanged: 1, listed: 1 });
  });

  test('keeps an edit that the team commits while the import waits for the restaurant', async () => {
    await runImport([buildOsmNode(1)]);
    const restaurant = await getOnlyRestaurant();

    const { pendingImport } = await runInTransaction(async transaction => {
      await restaurant.update({ name: 'Chelo’s' }, { transaction });
      const pendingImport = runImport([buildOsmNode(1, { cuisine: 'pizza' })]);
      await waitForBlockedQueries(1);
      return { pendingImport };
    });
    await pendingImport;

    expect(await getOnlyRestaurant()).toMatchObject({
      name: 'Chelo’s',
      category: 'pizza',
    });
  });

  test('notifies the followers of a list when it holds back one of its restaurants', async () => {
    await runImport([buildOsmNode(1)]);
    const list = await createPublishedList(austin, [await getOnlyRestaurant()]);
    await followFoodlist((await createUser()).id, list.id);

    await runImport([buildOsmNode(1, { brand: 'Cocina Chelo' })]);
    await runDueJobs(dependencies);

    expect(await Notification.findAll()).toMatchObject([{ refId: list.id }]);
  });

  test('commits earlier batches while it waits for a restaurant', async () => {
    const buildNodes = (tags: Tags) =>
      Array.from({ length: 150 }, (_, id) =>
        buildOsmNode(id, { name: `${id} Cocina`, ...tags }),
      );
    await runImport(buildNodes({}));
    const { id: lastId } = await Restaurant.findOne({
      order: [['id', 'DESC']],
      rejectOnEmpty: true,
    });

    const { pendingImport, updatedCount } = await runInTransaction(
      async transaction => {
        await lockRestaurants([lastId], transaction);
        const pendingImport = runImport(buildNodes({ cuisine: 'pizza' }));
        await waitForBlockedQueries(1);
        const where = { category: 'pizza' };
        return {
          pendingImport,
          updatedCount: await Restaurant.count({ where }),
        };
      },
    );
    await pendingImport;

    expect(updatedCount).toBe(100);
  });

  test('updates a restaurant that was redrawn with a new id', async () => {
    await runImport([buildOsmNode(1)]);
    await runImport([
      { ...buildOsmNode(1, { cuisine: 'pizza' }), id: 'way/9' },
    ]);
    expect(await Restaurant.findAll()).toMatchObject([
      { externalPlaceId: 'osm:way/9', category: 'pizza', reviewReason: null },
    ]);
  });

  test('keeps the address searchable when it changes', async () => {
    await runImport([buildOsmNode(1)]);
    await runImport([buildOsmNode(1, { 'addr:street': 'Pecan Row' })]);
    expect((await getOnlyRestaurant()).addressSearchText).toBe('pecan row');
  });

  test("keeps a moderator's edit and updates the other fields", async () => {
    await runImport([buildOsmNode(1, { website: 'spam.example' })]);
    await (
      await getOnlyRestaurant()
    ).update({ website: null, reviewedAt: new Date() });
    await runImport([
      buildOsmNode(1, { website: 'more-spam.example', phone: '512 555 0100' }),
    ]);
    expect(await getOnlyRestaurant()).toMatchObject({
      website: null,
      phone: '+15125550100',
    });
  });

  test.each([
    ['an approved suspected chain', 'Subway Deli', 'active'],
    ['a removed restaurant', 'Cocina Chelo', 'removed'],
  ] as const)('keeps the status of %s', async (_description, name, status) => {
    await runImport([buildOsmNode(1, { name })]);
    await (
      await getOnlyRestaurant()
    ).update({ status, reviewedAt: new Date() });
    await runImport([buildOsmNode(1, { name, cuisine: 'sandwich' })]);
    expect(await getOnlyRestaurant()).toMatchObject({
      status,
      category: 'sandwiches',
    });
  });

  test('does not bring back a removed restaurant that was redrawn with a new id', async () => {
    await runImport([buildOsmNode(1)]);
    await (
      await getOnlyRestaurant()
    ).update({ status: 'removed', reviewedAt: new Date() });
    expect(await runImport([{ ...buildOsmNode(1), id: 'way/9' }])).toEqual({
      duplicate: 1,
    });
  });

  test('holds a listed restaurant for review once it is tagged with a brand', async () => {
    await runImport([buildOsmNode(1)]);
    await runImport([buildOsmNode(1, { brand: 'Cocina Chelo' })]);
    expect(await getOnlyRestaurant()).toMatchObject({
      status: 'pending',
      isSuspectedChain: true,
    });
  });

  test("keeps a restaurant in its first city when a neighbour's extract overlaps", async () => {
    const roundRock = await createCity({
      name: 'Round Rock',
      lat: 30.51,
      population: 120_000,
    });
    await runImport([buildOsmNode(1)]);
    await runImport([buildOsmNode(1, { cuisine: 'mexican' })], roundRock.id);
    expect(await Restaurant.findAll()).toMatchObject([
      { cityId: austin.id, category: 'mexican' },
    ]);
  });
});

describe('the wrong city', () => {
  test("an unknown id gets the ids of the cities near the file's entries", async () => {
    await expect(runImport([buildOsmNode(1)], '12345')).rejects.toThrow(
      /No city has the id "12345"[^]*Austin, Texas, United States \(austin\)/,
    );
  });

  test('a distant city is rejected', async () => {
    const boise = await createCity({ name: 'Boise', lat: 43.6, lng: -116.2 });
    await expect(runImport([buildOsmNode(1)], boise.id)).rejects.toThrow(
      /more than 100 km[^]*\(austin\)/,
    );
  });

  test("a borough among a larger city's restaurants is rejected", async () => {
    await createRestaurant(austin);
    const borough = await createCity({
      name: 'East Austin',
      population: 20_000,
    });
    await expect(runImport([buildOsmNode(1)], borough.id)).rejects.toThrow(
      'Import with --city austin',
    );
  });
});
