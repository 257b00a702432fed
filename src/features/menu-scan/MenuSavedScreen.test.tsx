import { screen } from '@testing-library/react-native';
import type { CreatedPriceReport } from '../../api/prices';
import {
  createPriceReportResult,
  EXISTING_RESTAURANT,
  storeQueue,
} from '../../test/factories/queue';
import { createCurrentUser } from '../../test/factories/users';
import { SAVE_ROUTE } from '../../test/menuScan';
import { renderWithProviders } from '../../test/renderWithProviders';
import { MenuSavedScreen } from './MenuSavedScreen';

async function renderSheet(outcomes: CreatedPriceReport['outcome'][]) {
  const user = createCurrentUser();
  const payload = {
    kind: 'menuLines' as const,
    restaurant: EXISTING_RESTAURANT,
    lines: outcomes.map((_, index) => ({
      dishName: `Dish ${index}`,
      price: '5.00',
    })),
  };
  await storeQueue(user.id, [{ payload }]);
  const items = outcomes.map(outcome => createPriceReportResult({ outcome }));
  await renderWithProviders(
    <MenuSavedScreen route={{ params: { clientId: 'entry-1', payload } }} />,
    {
      user,
      api: { [SAVE_ROUTE]: { items, heatEarned: 2 } },
    },
  );
}

test('counts the prices that the menu verified', async () => {
  await renderSheet(['verified', 'verified', 'new_price']);

  expect(await screen.findByText('You verified 2 prices')).toBeOnTheScreen();
});

test('counts only the new prices as Spotted', async () => {
  await renderSheet(['verified', 'confirmed', 'new_price']);

  expect(
    await screen.findByText(/^1 price is Spotted by you/),
  ).toBeOnTheScreen();
});

test('counts every line as added when none became Verified', async () => {
  await renderSheet(['new_price', 'new_price']);

  expect(await screen.findByText('2 prices added')).toBeOnTheScreen();
});
