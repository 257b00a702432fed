import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import {
  createTestServices,
  TEST_PHOTO,
} from '../../../test/createTestServices';
import { createSpottedMeal, THEO } from '../../../test/factories/prices';
import {
  createPricePayload,
  createPriceReportResult,
  storeQueue,
} from '../../../test/factories/queue';
import { createCurrentUser } from '../../../test/factories/users';
import {
  createErrorResponse,
  getRequests,
  mockApi,
  NETWORK_ERROR,
} from '../../../test/mockApi';
import { pressButton } from '../../../test/pressButton';
import { renderWithProviders } from '../../../test/renderWithProviders';
import type { PriceReportPayload } from '../../../offline/queueTypes';
import { PriceSavedScreen } from './PriceSavedScreen';

const user = createCurrentUser();
const verifiedMeal = createSpottedMeal({
  label: 'verified',
  currentPrice: '6.00',
});

interface SheetOptions {
  response?: object;
  payload?: PriceReportPayload;
  isConnected?: boolean;
}

async function renderSheet({
  response = createPriceReportResult(),
  payload = createPricePayload(),
  isConnected = true,
}: SheetOptions = {}) {
  await storeQueue(user.id, [{ payload }]);
  const services = createTestServices();
  services.connectivity.setConnected(isConnected);
  return renderWithProviders(
    <PriceSavedScreen route={{ params: { clientId: 'entry-1', payload } }} />,
    {
      user,
      services,
      api: {
        'POST /price-reports': response,
        'DELETE /price-reports/report-1': null,
        'POST /restaurants/restaurant-1/photos': createErrorResponse(
          422,
          'photo_limit_reached',
        ),
      },
    },
  );
}

test.each(['Spotted by sam_eats', '+1 Heat'])(
  'a first report renders %j',
  async text => {
    await renderSheet();

    expect(await screen.findByText(text)).toBeVisible();
  },
);

test.each([
  [
    'verifies a price',
    createPriceReportResult({
      outcome: 'verified',
      meal: verifiedMeal,
      matchedUser: THEO,
    }),
    'You and theo both paid $6.00.',
  ],
  [
    'repeats a verified price',
    createPriceReportResult({ outcome: 'confirmed', meal: verifiedMeal }),
    'You confirmed that it’s still $6.00.',
  ],
  [
    'arrives after a newer one',
    createPriceReportResult({
      outcome: 'superseded',
      meal: createSpottedMeal(),
    }),
    'Your $6.00 is in its history. A newer report shows first.',
  ],
  [
    'is too late to pair',
    createPriceReportResult({ outcome: 'too_old_to_pair' }),
    /^The last report was too old/,
  ],
  [
    'repeats the user’s own',
    createPriceReportResult({ outcome: 'repeat' }),
    'You reported $6.00 for this dish earlier today.',
  ],
  [
    'meets an outage',
    createErrorResponse(503, 'service_unavailable'),
    'It hasn’t gone through yet. We’ll keep trying.',
  ],
  [
    'meets an expired session',
    createErrorResponse(401, 'unauthorized'),
    'What you added is safe on this phone. Sign in again to send it.',
  ],
  [
    'is rejected',
    createErrorResponse(404, 'restaurant_not_found'),
    'This price wasn’t sent',
  ],
])('a report that %s has its own message', async (_, response, message) => {
  await renderSheet({ response });

  expect(await screen.findByText(message)).toBeVisible();
});

test('a waiting price shows its label once the connection returns', async () => {
  const { services } = await renderSheet({ isConnected: false });
  await screen.findByText('Waiting to send');

  act(() => services.connectivity.setConnected(true));

  expect(await screen.findByText('Spotted by sam_eats')).toBeVisible();
});

test('a rejected photo is explained beside the saved price', async () => {
  await renderSheet({ payload: createPricePayload({ photo: TEST_PHOTO }) });

  expect(
    await screen.findAllByText(/photo isn’t\. Limit of 5 photos reached/),
  ).not.toEqual([]);
  expect(screen.getByText('Price saved')).toBeVisible();
});

test('Undo deletes the report', async () => {
  await renderSheet();
  await screen.findByText('Price saved');

  fireEvent.press(screen.getByText('Undo'));

  await waitFor(() =>
    expect(getRequests('DELETE /price-reports/report-1')).toHaveLength(1),
  );
});

test.each([
  ['succeeds', null, /^Price removed/],
  ['has no response', NETWORK_ERROR, /^Not removed yet/],
  [
    'receives a 500',
    createErrorResponse(500, 'internal_error'),
    /^Not removed yet/,
  ],
])('an Undo that %s has its own message', async (_, response, expected) => {
  await renderSheet();
  await screen.findByText('Price saved');
  mockApi({ 'DELETE /price-reports/report-1': response });

  fireEvent.press(screen.getByText('Undo'));

  expect(await screen.findByText(expected)).toBeOnTheScreen();
});

test('Add another dish keeps the restaurant', async () => {
  const { onNavigate } = await renderSheet();
  await screen.findByText('Price saved');

  fireEvent.press(screen.getByText('Add another dish'));

  expect(onNavigate.mock.calls).toMatchObject([
    ['AddMeal', { restaurant: { id: 'restaurant-1' } }],
  ]);
});

describe('the dish’s placement', () => {
  const CORRECTION_ROUTE = 'POST /meals/meal-1/corrections';
  const side = createSpottedMeal({
    isSideOrDrink: true,
    exclusionReason: 'not_a_meal',
  });

  async function changeToSide(status: 'applied' | 'waiting') {
    const meal = status === 'applied' ? side : createSpottedMeal();
    mockApi({ [CORRECTION_ROUTE]: { status, meal } });
    await renderSheet();
    await pressButton('It isn’t a meal');
  }

  test.each([
    [/^Listed as a meal/, createSpottedMeal()],
    [/^Listed with drinks, sides and desserts/, side],
    [
      /^That’s unusually cheap/,
      createSpottedMeal({ exclusionReason: 'low_price' }),
    ],
  ])('renders %s', async (message, meal) => {
    await renderSheet({ response: createPriceReportResult({ meal }) });

    expect(await screen.findByText(message)).toBeVisible();
  });

  test('is changed by a correction that belongs to the report', async () => {
    await changeToSide('applied');

    await waitFor(() =>
      expect(getRequests(CORRECTION_ROUTE)).toMatchObject([
        { body: { type: 'not_meal', priceReportId: 'report-1' } },
      ]),
    );
  });

  test('follows an applied correction', async () => {
    await changeToSide('applied');

    expect(await screen.findByText(/^Listed with drinks/)).toBeVisible();
  });

  test('shows that a correction awaits review', async () => {
    await changeToSide('waiting');

    expect(await screen.findByText(/once our team has checked/)).toBeVisible();
  });

  test('shows that the form’s choice awaits review', async () => {
    await renderSheet({ payload: createPricePayload({ isSideOrDrink: true }) });

    expect(await screen.findByText(/once our team has checked/)).toBeVisible();
  });
});
