import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { getErrorMessage } from '../../api/errors';
import { revokeAllSessions } from '../../api/session';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { Notice } from '../../components/Notice';
import { showToast } from '../../components/Toast';
import { useSession } from '../../context/SessionContext';
import { useQueuedMutations } from '../../offline/OfflineQueueContext';

/** Asks, then revokes all the user's sessions. Unlike signing out, it needs the server. Render the dialog once. */
export function useSignOutEverywhere() {
  const { t } = useTranslation(['profile', 'prices']);
  const { signOut } = useSession();
  const count = useQueuedMutations().length;
  const [isConfirming, setIsConfirming] = useState(false);
  const revocation = useMutation({
    mutationFn: revokeAllSessions,
    onSuccess: async () => {
      setIsConfirming(false);
      await signOut();
      showToast(t('signOutEverywhere.done'), 'info');
    },
  });

  const signOutEverywhereDialog = (
    <ConfirmDialog
      isDestructive
      isVisible={isConfirming}
      isLoading={revocation.isPending}
      title={t('signOutEverywhere.question')}
      message={t('signOutEverywhere.message')}
      confirmLabel={t('signOutEverywhere.confirm')}
      cancelLabel={t('prices:signOut.cancel')}
      onConfirm={() => revocation.mutate()}
      onCancel={() => setIsConfirming(false)}
      onHidden={revocation.reset}
    >
      {count > 0 && (
        <Notice
          tone="warning"
          message={`${t('prices:signOut.unsentTitle', { count })}. ${t('prices:signOut.unsentMessage', { count })}`}
        />
      )}
      {revocation.isError && (
        <Notice tone="danger" message={getErrorMessage(revocation.error)} />
      )}
    </ConfirmDialog>
  );

  return {
    requestSignOutEverywhere: () => setIsConfirming(true),
    signOutEverywhereDialog,
  };
}
