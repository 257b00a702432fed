import { QueryClient } from '@tanstack/react-query';
import { invalidateDependentQueries } from './invalidation';

test.each([
  ['prices', 'nearby', true],
  ['prices', 'me', true],
  ['prices', 'nearestRestaurants', false],
  ['prices', 'notificationSettings', false],
  ['votes', 'priceHistory', false],
] as const)(
  'a change to %s invalidates the %s query: %s',
  async (change, name, expected) => {
    const queryClient = new QueryClient({
      defaultOptions: { queries: { gcTime: Infinity } },
    });
    queryClient.setQueryData([name, 'id'], {});

    await invalidateDependentQueries(queryClient, change);

    expect(queryClient.getQueryState([name, 'id'])?.isInvalidated).toBe(
      expected,
    );
  },
);
