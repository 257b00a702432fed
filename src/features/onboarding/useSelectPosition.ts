import { useMutation, useQueryClient } from '@tanstack/react-query';
import { getErrorMessage } from '../../api/errors';
import { getNearbyQueryOptions } from '../../api/nearby';
import { showToast } from '../../components/Toast';
import { useSelectedLocation } from '../../context/LocationContext';
import { useServices } from '../../context/ServicesContext';

/**
 * Asks for the position and switches to it. The request that finds its city
 * also fills Near me. The mutation's result is the status of the fix.
 */
export function useSelectPosition() {
  const { location } = useServices();
  const { dispatchLocation } = useSelectedLocation();
  const queryClient = useQueryClient();

  return useMutation({
    async mutationFn() {
      const fix = await location.getCurrentPosition();
      if (fix.status === 'granted') {
        const { pages } = await queryClient.fetchInfiniteQuery({
          ...getNearbyQueryOptions(fix.position),
          pages: 1,
          staleTime: 0,
        });
        const city = pages[0]?.overview?.city;
        if (city) {
          dispatchLocation({ type: 'positionSelected', city, fix });
        }
      }
      return fix.status;
    },
    onError: error => showToast(getErrorMessage(error), 'error'),
  });
}
