import { useMutation, useQueryClient } from '@tanstack/react-query';
import { getErrorMessage } from '../../api/errors';
import { getNearbyQueryOptions } from '../../api/nearby';
import { showToast } from '../../components/Toast';
import { useSelectedLocation } from '../../context/LocationContext';
import { useServices } from '../../context/ServicesContext';
import type { LocationResult } from '../../services';

/** Asks for the position and switches to it. The request that finds its city also fills Near me. */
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
      const { pages } = await queryClient.fetchInfiniteQuery({
        ...getNearbyQueryOptions(fix.position),
        pages: 1,
        staleTime: 0,
      });
      return { fix, city: pages[0]?.overview?.city };
    },
  });

  /** Has no effect once the screen has closed, so a slow fix cannot replace a chosen city. */
  function selectPosition(onDone: (status: LocationResult['status']) => void) {
    mutate(undefined, {
      onSuccess: ({ fix, city }) => {
        if (fix.status === 'granted' && city) {
          dispatchLocation({ type: 'positionSelected', city, fix });
        }
        onDone(fix.status);
      },
      onError: error => showToast(getErrorMessage(error), 'error'),
    });
  }

  return { selectPosition, isLocating: isPending };
}
