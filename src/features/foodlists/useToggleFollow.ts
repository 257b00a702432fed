import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { getErrorMessage } from '../../api/errors';
import { useFollowFoodlist, type FoodlistDetails } from '../../api/foodlists';
import { showToast } from '../../components/Toast';
import { useRequireMember } from '../../context/useRequireMember';

/** Returns a function that follows or unfollows a list. A guest signs in first. */
export function useToggleFollow() {
  const { t } = useTranslation('foodlists');
  const requireMember = useRequireMember();
  const { mutate } = useFollowFoodlist(error =>
    showToast(t('followFailed', { reason: getErrorMessage(error) }), 'error'),
  );
  return useCallback(
    (list: FoodlistDetails) =>
      requireMember(
        () => mutate({ listId: list.id, isFollowing: !list.isFollowing }),
        'follow',
      ),
    [mutate, requireMember],
  );
}
