import { screen } from '@testing-library/react-native';
import { createCity, createRestaurantCard } from '../../test/factories/nearby';
import {
  NETWORK_ERROR,
  type MockRequest,
  type MockRoutes,
} from '../../test/mockApi';
import { renderWithProviders } from '../../test/renderWithProviders';
import { SearchGroupScreen } from './SearchGroupScreen';

function renderGroup(mockResponse: MockRoutes[string]) {
  return renderWithProviders(
    <SearchGroupScreen
      route={{ params: { group: 'restaurants', query: 'mexican' } }}
    />,
    { city: createCity(), api: { 'GET /search/restaurants': mockResponse } },
  );
}

function createPage(name: string, nextCursor: string | null) {
  return {
    items: [
      {
        ...createRestaurantCard({ id: name, name }),
        address: '',
        mealCount: 0,
      },
    ],
    nextCursor,
  };
}

test('the next page loads at the end of the list', async () => {
  await renderGroup(({ params }: MockRequest) =>
    params.cursor
      ? createPage('El Comal', null)
      : createPage('Doña Luz', 'next'),
  );

  expect(await screen.findByText('El Comal')).toBeOnTheScreen();
});

test('a failed request offers Retry', async () => {
  await renderGroup(NETWORK_ERROR);

  expect(
    await screen.findByRole('button', { name: 'Retry' }),
  ).toBeOnTheScreen();
});
