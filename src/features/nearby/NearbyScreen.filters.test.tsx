import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { TEST_POSITION } from '../../test/createTestServices';
import {
  createCity,
  createNearby,
  createSummary,
  createSummaryPage,
} from '../../test/factories/nearby';
import { getRequests, mockApi, type MockRequest } from '../../test/mockApi';
import { renderWithProviders } from '../../test/renderWithProviders';
import { NearbyScreen } from './NearbyScreen';

function respondWithStatistics({ params }: MockRequest) {
  return {
    spread: {
      buckets: [{ maxPrice: '10.00', mealCount: 3 }],
      typicalMinPrice: '9.00',
      typicalMaxPrice: '15.00',
      steps: ['7.00', '10.00'],
    },
    restaurantCount: params.maxPrice ? 23 : 100,
    unknownHoursCount: 9,
    maxCount: 100,
  };
}

async function renderNearby(
  city = createCity(),
  position: typeof TEST_POSITION | null = TEST_POSITION,
) {
  const meals = createSummaryPage([{ ...createSummary(), moreMealCount: 7 }]);
  await renderWithProviders(<NearbyScreen />, {
    city,
    position,
    api: {
      'GET /nearby': createNearby({ city, meals }),
      'GET /nearby/statistics': respondWithStatistics,
      'GET /nearby/categories': {
        items: ['burgers', 'pizza'],
        nextCursor: null,
      },
    },
  });
  await screen.findByTestId('meal-card');
}

async function openSheet() {
  fireEvent.press(screen.getByRole('button', { name: 'Filters' }));
  await screen.findByText('Show 100+ places');
}

async function applyBudget(text: string) {
  await openSheet();
  fireEvent.changeText(screen.getByLabelText('Budget for a meal'), text);
  fireEvent.press(screen.getByRole('button', { name: /^Show/ }));
}

function getLastParams() {
  return getRequests('GET /nearby').at(-1)?.params;
}

test('every filter and the sort are sent to the server', async () => {
  await renderNearby();
  fireEvent.press(screen.getByRole('radio', { name: 'Pizza' }));
  await openSheet();

  fireEvent.press(screen.getByRole('radio', { name: '$10' }));
  fireEvent.press(screen.getByRole('radio', { name: /^20.min walk/ }));
  fireEvent.press(screen.getByRole('radio', { name: 'Nearest' }));
  for (const name of ['Open now', 'Vegetarian', 'Verified only']) {
    fireEvent(screen.getByRole('switch', { name }), 'valueChange', true);
  }
  fireEvent.press(
    await screen.findByRole('button', { name: 'Show 23 places' }),
  );

  await waitFor(() =>
    expect(getLastParams()).toEqual({
      ...TEST_POSITION,
      category: 'pizza',
      maxPrice: '10.00',
      radiusMeters: 1600,
      sort: 'distance',
      openNow: true,
      vegetarianOnly: true,
      verifiedOnly: true,
    }),
  );
});

test('the sheet shows typical prices and how many restaurants have unknown hours', async () => {
  await renderNearby();
  await openSheet();

  expect(
    screen.getByText('Most meals near you cost $9 to $15'),
  ).toBeOnTheScreen();
  expect(screen.getByText(/Leaves out 9 places/)).toBeOnTheScreen();
});

test('cards count the other meals within a typed budget', async () => {
  await renderNearby();

  await applyBudget('8,50');

  expect(await screen.findByText('7 more under $8.50')).toBeOnTheScreen();
});

test('a budget that is not a price shows the cause and is not applied', async () => {
  await renderNearby();

  await applyBudget('0');

  expect(
    await screen.findByText('The price must be more than 0.'),
  ).toBeOnTheScreen();
  expect(getRequests('GET /nearby')).toHaveLength(1);
});

test('filters survive a restart', async () => {
  await renderNearby();
  await applyBudget('10');
  await screen.findByText('7 more under $10');
  screen.unmount();

  await renderNearby();

  expect(screen.getByRole('button', { name: 'Under $10' })).toBeOnTheScreen();
});

test('a budget does not apply in another currency', async () => {
  await renderNearby();
  await applyBudget('10');
  await screen.findByText('7 more under $10');
  screen.unmount();

  await renderNearby(createCity({ id: '1275339', currency: 'INR' }), null);

  expect(getLastParams()).toEqual({ cityId: '1275339' });
});

test("categories start with the city's most common", async () => {
  await renderNearby();

  await waitFor(() =>
    expect(screen.getByLabelText('Category')).toHaveTextContent(
      /^AllBurgersPizzaMexican/,
    ),
  );
});

test('a filter with no matches offers to clear it', async () => {
  await renderNearby();
  mockApi({ 'GET /nearby': createNearby({ meals: createSummaryPage() }) });

  fireEvent.press(screen.getByRole('checkbox', { name: 'Open now' }));
  fireEvent.press(await screen.findByRole('button', { name: 'Clear filters' }));

  expect(await screen.findByText('Two al pastor tacos')).toBeOnTheScreen();
});
