import { fireEvent, screen } from '@testing-library/react-native';
import { createRestaurantCard } from '../../../test/factories/nearby';
import { createOwnPriceReport } from '../../../test/factories/prices';
import { createCurrentUser } from '../../../test/factories/users';
import {
  createErrorResponse,
  mockApi,
  NETWORK_ERROR,
} from '../../../test/mockApi';
import { renderWithProviders } from '../../../test/renderWithProviders';
import { MyPricesScreen } from './MyPricesScreen';

const LIST_ROUTE = 'GET /me/price-reports';
const DELETE_ROUTE = 'DELETE /price-reports/report-1';

async function renderMyPrices(report = createOwnPriceReport()) {
  await renderWithProviders(<MyPricesScreen />, {
    user: createCurrentUser(),
    api: { [LIST_ROUTE]: { items: [report], nextCursor: null } },
  });
  await screen.findByText('Migas plate');
}

async function removeReport() {
  fireEvent.press(screen.getByRole('button', { name: 'Remove Migas plate' }));
  fireEvent.press(await screen.findByText('Remove price'));
}

test('a superseded report also shows the current price that its label describes', async () => {
  await renderMyPrices(createOwnPriceReport({ price: '6.50' }));

  expect(screen.getByText('$6.50')).toBeVisible();
  expect(screen.getByText('Now $7.25')).toBeVisible();
});

test('removing the last report leaves the empty state', async () => {
  await renderMyPrices();
  mockApi({
    [DELETE_ROUTE]: () =>
      mockApi({ [LIST_ROUTE]: { items: [], nextCursor: null } }),
  });

  await removeReport();

  expect(await screen.findByText('No prices yet')).toBeVisible();
});

describe('a rejected removal', () => {
  beforeEach(async () => {
    await renderMyPrices();
    mockApi({ [DELETE_ROUTE]: createErrorResponse(403, 'account_banned') });
    await removeReport();
  });

  test('is reported', async () => {
    expect(await screen.findByText(/has been suspended/)).toBeOnTheScreen();
  });

  test('keeps the report', async () => {
    await screen.findByText(/has been suspended/);

    expect(await screen.findByText('Migas plate')).toBeOnTheScreen();
  });
});

test('a removal with no response marks the report as waiting', async () => {
  await renderMyPrices();
  mockApi({ [DELETE_ROUTE]: NETWORK_ERROR });

  await removeReport();

  expect(await screen.findByText(/^Not removed yet/)).toBeOnTheScreen();
  expect(await screen.findByText('Waiting to be removed')).toBeOnTheScreen();
});

function renderAtRestaurant(status: 'pending' | 'removed') {
  return renderMyPrices(
    createOwnPriceReport({ restaurant: createRestaurantCard({ status }) }),
  );
}

test('a price at a rejected restaurant has "Place not listed" instead of its label', async () => {
  await renderAtRestaurant('removed');

  expect(screen.getByText('Place not listed')).toBeVisible();
  expect(screen.queryByText(/Spotted by/)).toBeNull();
});

test('a price at a pending restaurant is marked as private', async () => {
  await renderAtRestaurant('pending');

  expect(screen.getByText(/^Only you see this/)).toBeVisible();
});
