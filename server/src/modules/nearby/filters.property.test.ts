import { randomUUID } from 'node:crypto';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { runInTransaction } from '../../database/connection.js';
import { getDistanceMeters } from '../../domain/distance.js';
import { Block } from '../../models/block.js';
import { Meal, MEAL_LABELS } from '../../models/meal.js';
import { Restaurant } from '../../models/restaurant.js';
import { Vote } from '../../models/vote.js';
import { useTestApp } from '../../test/app.js';
import { setCurrentTime } from '../../test/database.js';
import { createCity, createUser } from '../../test/factories.js';
import { refreshRestaurantSummaries } from '../summaries/queries.js';
import { MAX_RESTAURANT_COUNT } from './queries/statistics.js';

const { request } = useTestApp();

const SEED = 18;
/** Near the corner of four grid cells. */
const CENTER = { lat: 30.251, lng: -97.749 };
const CATEGORIES = ['pizza', 'mexican', 'indian'] as const;
/** Monday at noon in the cities' time zone, which is minute 720 of the week. */
const NOW = '2027-01-11T12:00:00-06:00';
const HOURS = {
  open: { source: '', weeklyIntervals: [[600, 900]] },
  closed: { source: '', weeklyIntervals: [[0, 720]] },
  uncertain: {
    source: '',
    weeklyIntervals: [[0, 60]],
    uncertainIntervals: [[60, 800]],
  },
  unknown: null,
} satisfies Record<string, Restaurant['hours']>;

/** Prices and positions come from small sets, so that both have ties. */
const priceArbitrary = fc
  .integer({ min: 8, max: 24 })
  .map(value => (value / 2).toFixed(2));
const createPositionArbitrary = (stepCount: number) => {
  const offset = fc.integer({ min: -stepCount, max: stepCount });
  return fc.tuple(offset, offset).map(([row, column]) => ({
    lat: CENTER.lat + row * 0.004,
    lng: CENTER.lng + column * 0.005,
  }));
};
const createRareFlag = () =>
  fc.constantFrom(true, false, false, false, false, false);

const mealArbitrary = fc.record({
  id: fc.uuid(),
  currentPrice: priceArbitrary,
  label: fc.constantFrom(...MEAL_LABELS),
  isVegetarian: fc.boolean(),
  isSideOrDrink: createRareFlag(),
  isHidden: createRareFlag(),
  reporterIndexes: fc.subarray([0, 1, 2]),
});

const restaurantArbitrary = fc.record({
  position: createPositionArbitrary(10),
  cityIndex: fc.constantFrom(0, 0, 0, 0, 1, 2),
  category: fc.constantFrom(...CATEGORIES),
  otherCategories: fc.subarray([...CATEGORIES], { maxLength: 1 }),
  hoursName: fc.constantFrom('open', 'open', 'closed', 'uncertain', 'unknown'),
  status: fc.constantFrom(
    'active',
    'active',
    'active',
    'active',
    'active',
    'pending',
    'removed',
  ),
  voteCount: fc.nat(2),
  meals: fc.array(mealArbitrary, { maxLength: 6, size: 'max' }),
});

const optional = <Value>(arbitrary: fc.Arbitrary<Value>) =>
  fc.option(arbitrary, { nil: undefined, freq: 2 });

const requestArbitrary = fc.record({
  viewerName: fc.constantFrom('guest', 'author', 'blocker'),
  position: fc.option(createPositionArbitrary(3)),
  filters: fc.record({
    category: optional(fc.constantFrom(...CATEGORIES)),
    verifiedOnly: optional(fc.boolean()),
    vegetarianOnly: optional(fc.boolean()),
    openNow: optional(fc.boolean()),
    maxPrice: optional(priceArbitrary),
    radiusMeters: optional(fc.constantFrom(800, 1600, 3000)),
    sort: optional(fc.constantFrom('price', 'distance')),
  }),
});

type Generated<Arbitrary> =
  Arbitrary extends fc.Arbitrary<infer Value> ? Value : never;
type NearbyRequest = Generated<typeof requestArbitrary>;
type TestRestaurant = Generated<typeof restaurantArbitrary> & { id: string };

/** Of three cities, the third has another currency. The blocker has blocked the first two of three reporters. */
async function createWorld() {
  const cities = [
    await createCity(CENTER),
    await createCity(CENTER),
    await createCity({ ...CENTER, currency: 'MXN' }),
  ];
  const reporters = [
    await createUser(),
    await createUser(),
    await createUser(),
  ];
  const viewers = {
    guest: undefined,
    author: await createUser(),
    blocker: await createUser(),
  };
  await Block.bulkCreate(
    reporters
      .slice(0, 2)
      .map(({ id }) => ({ blockerId: viewers.blocker.id, blockedId: id })),
  );
  const restaurants = fc
    .sample(restaurantArbitrary, { seed: SEED, numRuns: 220, unbiased: true })
    .map(restaurant => ({ ...restaurant, id: randomUUID() }));

  await Restaurant.bulkCreate(
    restaurants.map(({ position, cityIndex, hoursName, ...fields }) => ({
      ...fields,
      ...position,
      name: 'Diner',
      address: '',
      cityId: cities[cityIndex]!.id,
      hours: HOURS[hoursName],
      createdBy: viewers.author.id,
      removalReason: fields.status === 'removed' ? ('closed' as const) : null,
    })),
  );
  await Meal.bulkCreate(
    restaurants.flatMap(restaurant =>
      restaurant.meals.map(({ reporterIndexes, ...meal }) => ({
        ...meal,
        restaurantId: restaurant.id,
        dishName: meal.id,
        searchText: meal.id,
        exclusionReason: getExclusionReason(meal),
        observedAt: new Date(NOW),
        observedOn: NOW.slice(0, 10),
        reporterIds:
          reporterIndexes.length > 0
            ? reporterIndexes.map(index => reporters[index]!.id)
            : null,
      })),
    ),
  );
  await Vote.bulkCreate(
    restaurants.flatMap(({ id, voteCount }) =>
      reporters.slice(0, voteCount).map(user => ({
        userId: user.id,
        restaurantId: id,
        value: 1 as const,
      })),
    ),
  );
  await runInTransaction(transaction =>
    refreshRestaurantSummaries(
      restaurants.map(({ id }) => id),
      transaction,
    ),
  );
  setCurrentTime(NOW);
  return { cityId: cities[0]!.id, viewers, restaurants };
}

type World = Awaited<ReturnType<typeof createWorld>>;

function getExclusionReason(meal: {
  isHidden: boolean;
  isSideOrDrink: boolean;
}) {
  if (meal.isHidden) {
    return 'not_served' as const;
  }
  return meal.isSideOrDrink ? ('not_a_meal' as const) : null;
}

/** Cheapest first. */
function listMatchingMeals(
  { meals }: TestRestaurant,
  { viewerName, filters }: NearbyRequest,
) {
  return meals
    .filter(meal => getExclusionReason(meal) === null)
    .filter(
      ({ reporterIndexes }) =>
        viewerName !== 'blocker' ||
        reporterIndexes.length === 0 ||
        reporterIndexes.includes(2),
    )
    .filter(meal => !filters.verifiedOnly || meal.label === 'verified')
    .filter(meal => !filters.vegetarianOnly || meal.isVegetarian)
    .filter(
      meal => Number(meal.currentPrice) <= Number(filters.maxPrice ?? Infinity),
    )
    .toSorted(
      (first, second) =>
        Number(first.currentPrice) - Number(second.currentPrice) ||
        Number(second.label === 'verified') -
          Number(first.label === 'verified') ||
        first.id.localeCompare(second.id),
    );
}

/** The cards of the restaurants that pass the filters on restaurants, by id. */
function listCards({ restaurants }: World, nearbyRequest: NearbyRequest) {
  const { viewerName, position, filters } = nearbyRequest;
  return restaurants
    .filter(
      ({ status }) =>
        status === 'active' ||
        (status === 'pending' && viewerName === 'author'),
    )
    .filter(restaurant =>
      position
        ? restaurant.cityIndex !== 2 &&
          getDistanceMeters(position, restaurant.position) <=
            (filters.radiusMeters ?? 5000)
        : restaurant.cityIndex === 0,
    )
    .filter(({ category, otherCategories }) =>
      [undefined, category, ...otherCategories].includes(filters.category),
    )
    .filter(({ hoursName }) => !filters.openNow || hoursName === 'open')
    .map(restaurant => ({
      ...restaurant,
      meals: listMatchingMeals(restaurant, nearbyRequest),
    }))
    .toSorted((first, second) => first.id.localeCompare(second.id));
}

function listPricedCards(world: World, nearbyRequest: NearbyRequest) {
  return listCards(world, nearbyRequest).filter(
    ({ meals }) => meals.length > 0,
  );
}

function describeCard({ id, meals }: TestRestaurant) {
  return {
    id,
    mealId: meals[0]?.id,
    moreMealCount: Math.max(meals.length - 1, 0),
  };
}

async function fetchBody(
  world: World,
  path: string,
  { viewerName, position, filters }: NearbyRequest,
  cursor?: string,
) {
  const response = await request(world.viewers[viewerName])
    .get(path)
    .query({ cityId: world.cityId, ...position, ...filters, cursor })
    .expect(200);
  return response.body;
}

async function fetchCards(
  world: World,
  path: string,
  nearbyRequest: NearbyRequest,
) {
  const cards = [];
  let cursor: string | undefined;
  do {
    const page = await fetchBody(world, path, nearbyRequest, cursor);
    for (const { restaurant, meal, moreMealCount } of page.items) {
      cards.push({ id: restaurant.id, mealId: meal?.id, moreMealCount });
    }
    cursor = page.nextCursor;
  } while (cursor);
  return cards;
}

async function assertForAnyRequest(
  numRuns: number,
  check: (world: World, nearbyRequest: NearbyRequest) => Promise<void>,
) {
  const world = await createWorld();
  await fc.assert(
    fc.asyncProperty(requestArbitrary, nearbyRequest =>
      check(world, nearbyRequest),
    ),
    { seed: SEED, numRuns, unbiased: true },
  );
}

test(
  'Cheap eats equals a recomputation for any filters, sort and viewer',
  () =>
    assertForAnyRequest(250, async (world, nearbyRequest) => {
      const { position, filters } = nearbyRequest;
      const expected = listPricedCards(world, nearbyRequest);

      const cards = await fetchCards(world, '/nearby/meals', nearbyRequest);

      if (position && filters.sort === 'distance') {
        // Mirrored positions are equally far up to rounding, so their order is not specified.
        const distances = cards.map(card =>
          Math.round(
            getDistanceMeters(
              position,
              expected.find(({ id }) => id === card.id)!.position,
            ),
          ),
        );
        expect(distances).toEqual(
          distances.toSorted((first, second) => first - second),
        );
        cards.sort((first, second) => first.id.localeCompare(second.id));
      } else {
        expected.sort(
          (first, second) =>
            Number(first.meals[0]!.currentPrice) -
            Number(second.meals[0]!.currentPrice),
        );
      }
      expect(cards).toEqual(expected.map(describeCard));
    }),
  120_000,
);

test(
  'Local favourites equals a recomputation for any filters and viewer',
  () =>
    assertForAnyRequest(80, async (world, nearbyRequest) => {
      const { maxPrice, verifiedOnly, vegetarianOnly } = nearbyRequest.filters;
      const needsMeal = maxPrice || verifiedOnly || vegetarianOnly;
      const expected = (needsMeal ? listPricedCards : listCards)(
        world,
        nearbyRequest,
      )
        .filter(({ status, voteCount }) => status === 'active' && voteCount > 0)
        .sort((first, second) => second.voteCount - first.voteCount);

      expect(
        await fetchCards(world, '/nearby/restaurants', nearbyRequest),
      ).toEqual(expected.map(describeCard));
    }),
  120_000,
);

test(
  "the filter sheet's counts equal a recomputation for any filters and viewer",
  () =>
    assertForAnyRequest(80, async (world, nearbyRequest) => {
      const filters = { ...nearbyRequest.filters, openNow: false };
      const unknownHoursCards = listPricedCards(world, {
        ...nearbyRequest,
        filters,
      }).filter(
        ({ hoursName }) => hoursName === 'unknown' || hoursName === 'uncertain',
      );

      expect(
        await fetchBody(world, '/nearby/statistics', nearbyRequest),
      ).toMatchObject({
        restaurantCount: Math.min(
          listPricedCards(world, nearbyRequest).length,
          MAX_RESTAURANT_COUNT,
        ),
        unknownHoursCount: Math.min(
          unknownHoursCards.length,
          MAX_RESTAURANT_COUNT,
        ),
      });
    }),
  120_000,
);

test(
  'the first page of Near me equals those of its lists',
  () =>
    assertForAnyRequest(40, async (world, nearbyRequest) => {
      expect(await fetchBody(world, '/nearby', nearbyRequest)).toMatchObject({
        meals: await fetchBody(world, '/nearby/meals', nearbyRequest),
        favourites: await fetchBody(
          world,
          '/nearby/restaurants',
          nearbyRequest,
        ),
      });
    }),
  120_000,
);
