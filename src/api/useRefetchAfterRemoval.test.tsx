import { screen, waitFor } from '@testing-library/react-native';
import { Text } from '../components/Text';
import { createErrorResponse, getRequests } from '../test/mockApi';
import { renderWithProviders } from '../test/renderWithProviders';
import { useCityFoodlists, useFoodlist } from './foodlists';
import { useRefetchAfterRemoval } from './useRefetchAfterRemoval';

function FoodlistStatus() {
  useRefetchAfterRemoval(useFoodlist('list-1').isError);
  return null;
}

function FoodlistsWithDetail() {
  return useCityFoodlists('1').data ? (
    <>
      <Text>Loaded</Text>
      <FoodlistStatus />
    </>
  ) : null;
}

async function renderRemovedFoodlist() {
  await renderWithProviders(<FoodlistsWithDetail />, {
    api: {
      'GET /foodlists': { items: [], nextCursor: null },
      'GET /foodlists/list-1': createErrorResponse(404, 'foodlist_not_found'),
    },
  });
  await screen.findByText('Loaded');
}

test('a removal refetches the lists once', async () => {
  await renderRemovedFoodlist();

  await waitFor(() => expect(getRequests('GET /foodlists')).toHaveLength(2));
});

test('a removal does not refetch the failed query', async () => {
  await renderRemovedFoodlist();
  await waitFor(() => expect(getRequests('GET /foodlists')).toHaveLength(2));

  expect(getRequests('GET /foodlists/list-1')).toHaveLength(1);
});
