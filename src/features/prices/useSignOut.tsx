import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { useSession } from '../../context/SessionContext';
import { useQueueEntries } from '../../offline/OfflineQueueContext';

/** Asks before signing out, with a warning if mutations are queued. Render `signOutDialog` once. */
export function useSignOut() {
  const { t } = useTranslation('prices');
  const { signOut } = useSession();
  const count = useQueueEntries().length;
  const [isConfirming, setIsConfirming] = useState(false);
  const hasUnsentEntries = count > 0;

  const signOutDialog = (
    <ConfirmDialog
      isVisible={isConfirming}
      isDestructive={hasUnsentEntries}
      title={
        hasUnsentEntries
          ? t('signOut.unsentTitle', { count })
          : t('signOut.title')
      }
      message={
        hasUnsentEntries
          ? t('signOut.unsentMessage', { count })
          : t('signOut.message')
      }
      confirmLabel={t(
        `signOut.${hasUnsentEntries ? 'confirmAnyway' : 'confirm'}`,
      )}
      cancelLabel={t('signOut.cancel')}
      onConfirm={() => {
        setIsConfirming(false);
        void signOut();
      }}
      onCancel={() => setIsConfirming(false)}
    />
  );

  return { requestSignOut: () => setIsConfirming(true), signOutDialog };
}
