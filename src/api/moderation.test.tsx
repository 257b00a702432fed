import { useQueryClient, type QueryClient } from '@tanstack/react-query';
import { waitFor } from '@testing-library/react-native';
import { useEffect } from 'react';
import { Button } from '../components/Button';
import { createRestaurantDetail } from '../test/factories/restaurants';
import { createCurrentUser } from '../test/factories/users';
import { pressButton } from '../test/pressButton';
import { renderWithProviders } from '../test/renderWithProviders';
import { useBlockUser } from './moderation';
import { getRestaurantQueryKey } from './restaurants';

function BlockButton({
  onMount,
}: {
  onMount: (queryClient: QueryClient) => void;
}) {
  const queryClient = useQueryClient();
  const { mutate } = useBlockUser({ userId: 'user-2' });
  useEffect(() => onMount(queryClient), [onMount, queryClient]);
  return <Button title="Block" onPress={() => mutate()} />;
}

test('a block removes inactive queries', async () => {
  const onMount = jest.fn<void, [QueryClient]>();
  await renderWithProviders(<BlockButton onMount={onMount} />, {
    user: createCurrentUser(),
    api: { 'PUT /users/user-2/block': {} },
  });
  const [queryClient] = onMount.mock.lastCall!;
  const queryKey = getRestaurantQueryKey('restaurant-1');
  queryClient.setQueryData(queryKey, createRestaurantDetail());

  await pressButton('Block');

  await waitFor(() =>
    expect(queryClient.getQueryData(queryKey)).toBeUndefined(),
  );
});
