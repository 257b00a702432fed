import { waitFor } from '@testing-library/react-native';
import { loadLocation } from '../../../context/locationStorage';
import { createCity } from '../../../test/factories/nearby';
import { createCurrentUser } from '../../../test/factories/users';
import { renderWithProviders } from '../../../test/renderWithProviders';
import { RestaurantPrefetch } from './RestaurantPrefetch';

test('the persisted city takes the current reference price', async () => {
  const city = createCity({ referencePrice: null });

  await renderWithProviders(<RestaurantPrefetch />, {
    user: createCurrentUser(),
    city,
    api: {
      'GET /restaurants': { items: [] },
      [`GET /cities/${city.id}`]: { ...city, referencePrice: '9.00' },
    },
  });

  await waitFor(async () =>
    expect(await loadLocation()).toMatchObject({
      city: { referencePrice: '9.00' },
    }),
  );
});
