import { fireEvent, screen } from '@testing-library/react-native';
import { createTestServices } from '../../test/createTestServices';
import { renderWithProviders } from '../../test/renderWithProviders';
import { AddSheetScreen } from './AddSheetScreen';

test.each([
  ['Add meal', 'AddMeal'],
  ['Snap menu', 'MenuScan'],
  ['Recommend place', 'RecommendRestaurant'],
])('%j opens %s', async (title, routeName) => {
  const { onNavigate } = await renderWithProviders(<AddSheetScreen />);

  fireEvent.press(await screen.findByText(title));

  expect(onNavigate).toHaveBeenCalledWith(routeName, {});
});

test('offline, only Snap menu is disabled', async () => {
  const services = createTestServices();
  services.connectivity.setConnected(false);

  await renderWithProviders(<AddSheetScreen />, { services });

  expect(await screen.findByRole('button', { name: /Add meal/ })).toBeEnabled();
  expect(screen.getByRole('button', { disabled: true })).toHaveTextContent(
    /Snap menu/,
  );
});
