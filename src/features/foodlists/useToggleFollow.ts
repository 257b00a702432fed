import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { getErrorMessage } from '../../api/errors';
import { useFollowFoodlist, type FoodlistDetails } from '../../api/foodlists';
import { showToast } from '../../components/Toast';
import { useRequireUser } from '../../context/useRequireUser';

/** Returns a function that follows or unfollows a list. A guest signs in first. */
export function useToggleFollow() {
  const { t } = useTranslation('foodlists');
  const requireUser = useRequireUser();
  const { mutate } = useFollowFoodlist(error =>
    showToast(t('followFailed', { reason: getErrorMessage(error) }), 'error'),
  );
  return useCallback(
    (list: FoodlistDetails) =>
      requireUser(
        () => mutate({ listId: list.id, isFollowing: !list.isFollowing }),
        'follow',
      ),
    [mutate, requireUser],
  );
}
