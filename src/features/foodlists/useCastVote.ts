import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import type { FoodlistItem } from '../../api/foodlists';
import type { VoteValue } from '../../api/votes';
import { showToast } from '../../components/Toast';
import { useRequireUser } from '../../context/useRequireUser';
import { useOfflineQueue } from '../../offline/OfflineQueueContext';

/** Returns a function that adds a vote to the offline queue. A guest signs in first. */
export function useCastVote(listId: string) {
  const { t } = useTranslation('foodlists');
  const queue = useOfflineQueue();
  const requireUser = useRequireUser();
  return useCallback(
    ({ restaurant }: FoodlistItem, value: VoteValue) =>
      requireUser(() => {
        queue
          .enqueue({
            kind: 'vote',
            listId,
            restaurantId: restaurant.id,
            restaurantName: restaurant.name,
            value,
          })
          .catch(() => showToast(t('voteFailed'), 'error'));
      }, 'vote'),
    [listId, queue, requireUser, t],
  );
}
