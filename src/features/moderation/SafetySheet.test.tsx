import { screen, waitFor } from '@testing-library/react-native';
import type { ComponentProps } from 'react';
import { createCurrentUser } from '../../test/factories/users';
import {
  getRequests,
  NETWORK_ERROR,
  type MockRoutes,
} from '../../test/mockApi';
import { pressButton } from '../../test/pressButton';
import { renderWithProviders } from '../../test/renderWithProviders';
import { SafetySheet } from './SafetySheet';

const PROFILE = { userId: 'user-1', username: 'maya', hasPhoto: true };
const PRICE = { mealId: 'meal-1', priceReportId: 'report-1' };

function renderSheet(
  params: ComponentProps<typeof SafetySheet>['route']['params'],
  api: MockRoutes = {},
) {
  return renderWithProviders(<SafetySheet route={{ params }} />, {
    user: createCurrentUser(),
    api,
  });
}

test.each([
  ['PUT /users/user-1/block', PROFILE],
  ['PUT /price-reports/report-1/author-block', PRICE],
])('sends %s only after a confirmation', async (route, params) => {
  await renderSheet(params, { [route]: {} });
  await pressButton('Block this person');
  expect(getRequests(route)).toEqual([]);

  await pressButton('Block');

  await waitFor(() => expect(getRequests(route)).toHaveLength(1));
});

test('shows a block that failed', async () => {
  await renderSheet(PROFILE, { 'PUT /users/user-1/block': NETWORK_ERROR });
  await pressButton('Block this person');

  await pressButton('Block');

  expect(await screen.findByText(/offline/)).toBeOnTheScreen();
});

test.each([
  [
    'Report profile photo',
    PROFILE,
    { targetType: 'profile_photo', targetId: 'user-1' },
  ],
  [
    'Report this price',
    PRICE,
    { targetType: 'meal', targetId: 'meal-1', priceReportId: 'report-1' },
  ],
])('"%s" opens the report form', async (title, params, expected) => {
  const { onNavigate } = await renderSheet(params);

  await pressButton(title);

  expect(onNavigate).toHaveBeenCalledWith('Report', expected);
});
