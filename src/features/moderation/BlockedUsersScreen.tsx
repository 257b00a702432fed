import { useTranslation } from 'react-i18next';
import { getErrorMessage } from '../../api/errors';
import { useBlockedUsers, useUnblockUser } from '../../api/moderation';
import type { UserSummary } from '../../api/users';
import { Button } from '../../components/Button';
import { showToast } from '../../components/Toast';
import { UserListLayout, UserRow } from '../../components/UserListLayout';

export function BlockedUsersScreen() {
  const { t } = useTranslation('moderation');
  return (
    <UserListLayout
      title={t('blockedUsers.title')}
      users={useBlockedUsers()}
      emptyState={{
        illustration: 'shield',
        tint: 'blue',
        title: t('blockedUsers.emptyTitle'),
        message: t('blockedUsers.emptyMessage'),
      }}
      // The key stops a recycled row from keeping another user's request state.
      renderUser={user => (
        <UserRow
          user={user}
          action={<UnblockButton key={user.id} user={user} />}
        />
      )}
    />
  );
}

function UnblockButton({ user: { id, username } }: { user: UserSummary }) {
  const { t } = useTranslation('moderation');
  const unblock = useUnblockUser(id);
  return (
    <Button
      title={t('blockedUsers.unblock')}
      aria-label={t('blockedUsers.unblockLabel', { username })}
      variant="tinted"
      size="small"
      isLoading={unblock.isPending}
      onPress={() =>
        unblock.mutate(undefined, {
          onSuccess: () => showToast(t('blockedUsers.unblocked', { username })),
          onError: error => showToast(getErrorMessage(error), 'error'),
        })
      }
    />
  );
}
