import { QueryClient } from '@tanstack/react-query';
import {
  createCity,
  createRestaurantCard,
  createSummary,
} from '../../test/factories/nearby';
import { listCachedResults, searchCachedResults } from './cachedResults';

const city = createCity();
const restaurant = createRestaurantCard({
  name: 'Doña Luz',
  lat: city.lat,
  lng: city.lng,
});
const { meal } = createSummary({ dishName: 'Fish taco' });

/** Searches a cache that holds `responses`, the last being the newest. */
function searchResponses(query: string, ...responses: object[]) {
  const queryClient = new QueryClient({
    defaultOptions: { queries: { gcTime: Infinity } },
  });
  responses.forEach((response, index) =>
    queryClient.setQueryData(['nearby', index], response, {
      updatedAt: index + 1,
    }),
  );
  return searchCachedResults(listCachedResults(queryClient, city), query, null);
}

test('a restaurant on a later page of a list is found', () => {
  const list = {
    pages: [{ items: [] }, { items: [{ restaurant, meal: null }] }],
  };

  expect(searchResponses('dona', list).restaurants).toMatchObject([
    { id: restaurant.id },
  ]);
});

test("an opened restaurant's dishes are found", () => {
  expect(
    searchResponses('tacos', { ...restaurant, meals: [meal] }).dishes,
  ).toMatchObject([{ meal }]);
});

test('an opened restaurant is found by its cuisine', () => {
  expect(
    searchResponses('oaxacan', { ...restaurant, cuisines: ['oaxacan'] })
      .restaurants,
  ).toHaveLength(1);
});

test('a dish in two responses shows once, at the newer price', () => {
  const results = searchResponses(
    'taco',
    { ...restaurant, meals: [meal] },
    { restaurant, meal: { ...meal, currentPrice: '9.00' } },
  );

  expect(results.dishes).toMatchObject([{ meal: { currentPrice: '9.00' } }]);
});

test.each([
  ['is in another city', { lat: city.lat + 2 }],
  ['uses another currency', { city: { currency: 'MXN' } }],
  ['was removed', { status: 'removed' }],
])('a restaurant that %s is left out', (_, attributes) => {
  expect(
    searchResponses('dona', { ...restaurant, ...attributes }).restaurants,
  ).toEqual([]);
});
