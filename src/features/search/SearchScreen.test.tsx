import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import type { SearchResults } from '../../api/search';
import {
  createCity,
  createRestaurantCard,
  createSummary,
} from '../../test/factories/nearby';
import {
  getRequests,
  NETWORK_ERROR,
  type MockRequest,
  type MockRoutes,
} from '../../test/mockApi';
import { renderWithProviders } from '../../test/renderWithProviders';
import { SearchScreen } from './SearchScreen';

const city = createCity();
const restaurant = {
  ...createRestaurantCard({ name: 'Phở Bà Năm', category: 'noodles' }),
  address: '14 Pecan Row',
  mealCount: 12,
};
const list = {
  id: 'list-1',
  title: 'Where do you get phở?',
  official: false,
  restaurantCount: 6,
};

function createResults(overrides: Partial<SearchResults> = {}): SearchResults {
  return { restaurants: [], dishes: [], lists: [], ...overrides };
}

function createDishResults(...dishNames: string[]) {
  return createResults({
    dishes: dishNames.map(dishName => ({
      restaurant,
      meal: createSummary({ dishName }).meal,
    })),
  });
}

function renderSearch(mockResponse: MockRoutes[string]) {
  return renderWithProviders(<SearchScreen />, {
    city,
    api: { 'GET /search': mockResponse },
  });
}

function typeQuery(query: string) {
  fireEvent.changeText(
    screen.getByLabelText('Search places, dishes and lists'),
    query,
  );
}

test('results are grouped by kind, with the details of each row', async () => {
  await renderSearch({
    ...createDishResults('Beef phở'),
    restaurants: [restaurant],
    lists: [list],
  });

  typeQuery('pho');
  await screen.findByText('Beef phở');

  expect(screen.root).toHaveTextContent(
    /Restaurants.*Noodles.*12 prices.*Dishes.*\$4\.50.*Verified.*Lists.*6 places/,
  );
});

test('a list opens its Foodlist', async () => {
  const { onNavigate } = await renderSearch(createResults({ lists: [list] }));

  typeQuery('pho');
  fireEvent.press(await screen.findByText(list.title));

  expect(onNavigate).toHaveBeenCalledWith('Foodlist', { listId: list.id });
});

test('fast typing sends one request', async () => {
  await renderSearch(createDishResults('Beef phở'));

  ['p', 'ph', 'pho'].forEach(typeQuery);
  await screen.findByText('Beef phở');

  expect(getRequests('GET /search')).toMatchObject([
    { params: { cityId: city.id, query: 'pho' } },
  ]);
});

test('a slow earlier response never replaces a later one', async () => {
  let finishSlowRequest = () => {};
  const slowResponse = new Promise(resolve => {
    finishSlowRequest = () => resolve(createDishResults('Pizza slice'));
  });
  await renderSearch(({ params }: MockRequest) =>
    params.query === 'p' ? slowResponse : createDishResults('Beef phở'),
  );
  typeQuery('p');
  await waitFor(() => expect(getRequests('GET /search')).toHaveLength(1));
  typeQuery('pho');
  await screen.findByText('Beef phở');

  await act(async () => finishSlowRequest());

  expect(screen.getByText('Beef phở')).toBeOnTheScreen();
  expect(screen.queryByText('Pizza slice')).not.toBeOnTheScreen();
});

test('a long group opens in full', async () => {
  const { onNavigate } = await renderSearch(
    createDishResults(...'ABCDEFGHIJK'),
  );
  typeQuery('taco');

  fireEvent.press(
    await screen.findByRole('button', { name: 'See all dishes' }),
  );

  expect(onNavigate).toHaveBeenCalledWith('SearchGroup', {
    group: 'dishes',
    query: 'taco',
  });
});

test('a restaurant shows its address', async () => {
  await renderSearch(createResults({ restaurants: [restaurant] }));

  typeQuery('pho');

  expect(await screen.findByText(/14 Pecan Row/)).toBeOnTheScreen();
});

test('a corrected query is named', async () => {
  await renderSearch({
    ...createDishResults('Fried chicken'),
    correctedQuery: 'chicken',
  });

  typeQuery('chiken');

  expect(
    await screen.findByText('Showing results for “chicken”'),
  ).toBeOnTheScreen();
});

test('no results names the city', async () => {
  await renderSearch(createResults());

  typeQuery('qqq');

  expect(await screen.findByText('No matches in Austin')).toBeOnTheScreen();
});

test('a failed search offers Retry', async () => {
  await renderSearch(NETWORK_ERROR);

  typeQuery('pho');

  expect(
    await screen.findByRole('button', { name: 'Retry' }),
  ).toBeOnTheScreen();
});

test('a category suggestion searches for its name', async () => {
  await renderSearch(createResults({ restaurants: [restaurant] }));

  fireEvent.press(screen.getByRole('button', { name: 'Noodles' }));
  await screen.findByText('Phở Bà Năm');

  expect(getRequests('GET /search')).toMatchObject([
    { params: { query: 'Noodles' } },
  ]);
});

describe('recent searches', () => {
  async function openResultAndClearField() {
    await renderSearch(createResults({ restaurants: [restaurant] }));
    typeQuery('pho');
    fireEvent.press(await screen.findByText('Phở Bà Năm'));
    fireEvent.press(screen.getByRole('button', { name: 'Clear search' }));
  }

  test('a query whose result was opened is offered again', async () => {
    await openResultAndClearField();

    expect(
      await screen.findByRole('button', { name: 'pho' }),
    ).toBeOnTheScreen();
  });

  test('they can be cleared', async () => {
    await openResultAndClearField();

    fireEvent.press(
      await screen.findByRole('button', { name: 'Clear recent searches' }),
    );

    await waitFor(() =>
      expect(screen.queryByText('Recent')).not.toBeOnTheScreen(),
    );
  });
});
