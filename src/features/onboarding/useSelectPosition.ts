import {
  useMutation,
  useQueryClient,
  type QueryClient,
} from '@tanstack/react-query';
import { getErrorMessage } from '../../api/errors';
import { getNearbyQueryOptions } from '../../api/nearby';
import { listCachedFeeds } from '../../api/nearbyCache';
import type { City } from '../../api/types';
import { showToast } from '../../components/Toast';
import { useSelectedLocation } from '../../context/LocationContext';
import { useServices } from '../../context/ServicesContext';
import type { Coordinates, LocationResult } from '../../services';

/** The request that finds the city also fills Near me. If it fails, Near me opens on the list that it last showed there. */
async function findCity(queryClient: QueryClient, position: Coordinates) {
  try {
    const { pages } = await queryClient.fetchInfiniteQuery({
      ...getNearbyQueryOptions(position),
      pages: 1,
      staleTime: 0,
    });
    return pages[0]?.overview?.city;
  } catch (error) {
    const [cachedFeed] = listCachedFeeds(queryClient, position);
    if (!cachedFeed) {
      throw error;
    }
    return cachedFeed.overview.city;
  }
}

/** Requests the position and selects it. */
export function useSelectPosition() {
  const { location } = useServices();
  const { dispatchLocation } = useSelectedLocation();
  const queryClient = useQueryClient();

  const { mutate, isPending } = useMutation({
    async mutationFn() {
      const fix = await location.getCurrentPosition();
      if (fix.status !== 'granted') {
        return { fix };
      }
      return { fix, city: await findCity(queryClient, fix.position) };
    },
  });

  /** Has no effect once the screen has closed, so a slow fix cannot replace a chosen city. */
  function selectPosition(
    onDone: (status: LocationResult['status'], city?: City) => void,
  ) {
    mutate(undefined, {
      onSuccess: ({ fix, city }) => {
        if (fix.status === 'granted' && city) {
          dispatchLocation({ type: 'positionSelected', city, fix });
        }
        onDone(fix.status, city);
      },
      onError: error => showToast(getErrorMessage(error), 'error'),
    });
  }

  return { selectPosition, isLocating: isPending };
}
