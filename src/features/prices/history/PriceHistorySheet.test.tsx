import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createTestServices } from '../../../test/createTestServices';
import { createCity } from '../../../test/factories/nearby';
import {
  createHistoryEntry,
  createPriceHistory,
  createSpottedMeal,
  THEO,
} from '../../../test/factories/prices';
import { createPriceReportResult } from '../../../test/factories/queue';
import { createCurrentUser } from '../../../test/factories/users';
import {
  createErrorResponse,
  getRequests,
  mockApi,
} from '../../../test/mockApi';
import { renderWithProviders } from '../../../test/renderWithProviders';
import { PriceHistorySheet } from './PriceHistorySheet';
import { ThreadPriceSheet } from './ThreadPriceSheet';

const user = createCurrentUser();
const params = { mealId: 'meal-1', restaurantId: 'restaurant-1' };
const CONFIRM = 'I paid $7.25 too';

function renderSheet(history: object = createPriceHistory(), isGuest = false) {
  return renderWithProviders(<PriceHistorySheet route={{ params }} />, {
    user: isGuest ? undefined : user,
    api: {
      'GET /meals/meal-1': history,
      'POST /price-reports': createPriceReportResult(),
    },
  });
}

function renderOffline(meal = createSpottedMeal()) {
  const services = createTestServices();
  services.connectivity.setConnected(false);
  const summary = { ...createPriceHistory(), meal };
  return renderWithProviders(
    <PriceHistorySheet route={{ params: { ...params, summary } }} />,
    { user, services },
  );
}

async function pressText(text: string) {
  fireEvent.press(await screen.findByText(text));
}

test.each([
  ['verified', 'user', /^Two locals reported the same price\./],
  ['verified', 'team', /^Our team checked this price/],
  ['spotted', 'user', /Take it as a tip/],
  ['from_restaurant', 'website', /No local has checked it yet/],
  ['needs_check', 'user', /more than six months ago/],
] as const)('explains %s from a %s report', async (label, source, meaning) => {
  await renderSheet(
    createPriceHistory({
      meal: createSpottedMeal({ label }),
      reports: [createHistoryEntry({ source })],
    }),
  );

  expect(await screen.findByText(meaning)).toBeVisible();
});

test('names the source of each report', async () => {
  const reports = [
    createHistoryEntry({ id: '1', isOwn: true, isConfirmation: true }),
    createHistoryEntry({ id: '2', source: 'menu_scan' }),
    createHistoryEntry({ id: '3', user: null }),
    createHistoryEntry({ id: '4', user: null, source: 'website' }),
  ];
  await renderSheet(createPriceHistory({ reports }));

  expect(await screen.findByText('You confirmed it')).toBeVisible();
  expect(screen.getByText('theo snapped the menu')).toBeVisible();
  expect(screen.getByText('A local paid this')).toBeVisible();
  expect(screen.getByText('The restaurant’s website')).toBeVisible();
});

test('a website price opens its page from the day that it was read', async () => {
  const sourceUrl = 'https://luz.example/menu';
  const reports = [
    createHistoryEntry({
      source: 'website',
      user: null,
      sourceUrl,
      observedOn: '2027-01-03',
    }),
  ];
  const { services } = await renderSheet(createPriceHistory({ reports }));

  await pressText('Read on 3 Jan 2027');

  expect(services.links.openUrl).toHaveBeenCalledWith(sourceUrl);
});

test('a confirmation sends no choice', async () => {
  await renderSheet();

  await pressText(CONFIRM);

  await waitFor(() =>
    expect(getRequests('POST /price-reports')).toHaveLength(1),
  );
  expect(getRequests('POST /price-reports')[0]?.body).not.toHaveProperty(
    'isSideOrDrink',
  );
});

test('a long history opens on request', async () => {
  const reports = [...'123456'].map(id => createHistoryEntry({ id }));
  await renderSheet(createPriceHistory({ reports }));

  await pressText('Show 2 earlier reports');

  expect(screen.getAllByText('theo paid this')).toHaveLength(6);
});

test.each([
  ['theo paid this', 'UserProfile', { userId: THEO.id }],
  ['What’s wrong?', 'MealCorrection', { summary: { meal: { id: 'meal-1' } } }],
  [
    'It’s a different price',
    'AddMeal',
    { dishName: 'Migas plate', restaurant: { id: 'restaurant-1' } },
  ],
])('%j opens %s', async (text, routeName, routeParams) => {
  const { onNavigate } = await renderSheet();

  await pressText(text);

  expect(onNavigate.mock.calls).toMatchObject([[routeName, routeParams]]);
});

test('confirming reports the current price', async () => {
  await renderSheet();

  await pressText(CONFIRM);

  await waitFor(() =>
    expect(getRequests('POST /price-reports')).toMatchObject([
      { body: { dishName: 'Migas plate', price: '7.25' } },
    ]),
  );
});

test('confirming opens the saved sheet', async () => {
  const { onNavigate } = await renderSheet();

  await pressText(CONFIRM);

  await waitFor(() => expect(onNavigate.mock.calls[0]?.[0]).toBe('PriceSaved'));
});

test('a guest who confirms is asked to sign in', async () => {
  const { onNavigate } = await renderSheet(createPriceHistory(), true);

  await pressText(CONFIRM);

  await waitFor(() =>
    expect(onNavigate).toHaveBeenCalledWith('SignIn', { reason: 'addPrice' }),
  );
});

test('a user is not prompted to confirm their own report', async () => {
  await renderSheet(createPriceHistory({ canConfirm: false }));

  await screen.findByText('theo paid this');

  expect(screen.queryByText(CONFIRM)).toBeNull();
});

test('Retry loads a history that failed', async () => {
  await renderSheet(createErrorResponse(503, 'service_unavailable'));
  await screen.findByText(/busy right now/);
  mockApi({ 'GET /meals/meal-1': createPriceHistory() });

  await pressText('Retry');

  expect(await screen.findByText('theo paid this')).toBeVisible();
});

describe('offline, with no cached history', () => {
  test('the label is still explained', async () => {
    await renderOffline();

    expect(await screen.findByText(/reports will load/)).toBeVisible();
    expect(screen.getByText(/Take it as a tip/)).toBeVisible();
  });

  test('a queued confirmation replaces the Confirm button with a notice', async () => {
    await renderOffline();

    await pressText(CONFIRM);

    expect(await screen.findByText(/is waiting to send/)).toBeVisible();
    expect(screen.queryByText(CONFIRM)).toBeNull();
  });

  test('a Needs check price offers confirmation to its earlier reporter', async () => {
    await renderOffline(
      createSpottedMeal({ label: 'needs_check', spottedBy: user }),
    );

    expect(await screen.findByText(CONFIRM)).toBeVisible();
  });

  test.each([
    ['spotted by the user', { spottedBy: user }],
    ['verified, perhaps by the user', { label: 'verified', spottedBy: null }],
  ] as const)('a price that is %s offers no confirmation', async (_, meal) => {
    await renderOffline(createSpottedMeal(meal));

    await screen.findByText(/reports will load/);

    expect(screen.queryByText(CONFIRM)).toBeNull();
  });
});

const THREAD_PRICE = {
  restaurantId: 'restaurant-1',
  restaurantName: 'Olive & Thyme',
  price: '6',
  dishName: 'Brisket taco',
  post: { url: 'https://forum.example/t/1', postedOn: '2026-12-05' },
  city: createCity(),
};

test("a thread's price gives the day of its post", async () => {
  await renderWithProviders(
    <ThreadPriceSheet route={{ params: THREAD_PRICE }} />,
  );

  expect(await screen.findByText(/^Posted on 5 Dec 2026/)).toBeOnTheScreen();
});

test("a thread's price links to its post", async () => {
  const { services } = await renderWithProviders(
    <ThreadPriceSheet route={{ params: THREAD_PRICE }} />,
  );

  await pressText('Read the post');

  expect(services.links.openUrl).toHaveBeenCalledWith(
    'https://forum.example/t/1',
  );
});

test("a thread's price names its dish", async () => {
  await renderWithProviders(
    <ThreadPriceSheet route={{ params: THREAD_PRICE }} />,
  );

  expect(
    await screen.findByRole('heading', { name: 'Brisket taco' }),
  ).toBeOnTheScreen();
});

describe('a thread’s price', () => {
  function renderThreadPrice() {
    return renderWithProviders(
      <ThreadPriceSheet route={{ params: THREAD_PRICE }} />,
      { user },
    );
  }

  test('is explained as unchecked', async () => {
    await renderThreadPrice();

    expect(await screen.findByText(/Nobody has checked it/)).toBeOnTheScreen();
  });

  test('leads to Add meal', async () => {
    const { onNavigate } = await renderThreadPrice();

    await pressText('Add what you paid');

    expect(onNavigate).toHaveBeenCalledWith('AddMeal', {
      restaurantId: 'restaurant-1',
    });
  });
});

test('an unnamed author who can be blocked opens Report and Block', async () => {
  const entry = createHistoryEntry({ user: null, canBlockAuthor: true });
  const history = createPriceHistory({ reports: [entry] });
  const { onNavigate } = await renderSheet(history);

  fireEvent.press(await screen.findByRole('button', { name: /^A local/ }));

  expect(onNavigate).toHaveBeenCalledWith('Safety', {
    mealId: history.meal.id,
    priceReportId: entry.id,
  });
});
