import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { getErrorMessage } from '../../api/errors';
import { useSetBlocked } from '../../api/moderation';
import type { UserSummary } from '../../api/users';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { showToast } from '../../components/Toast';
import { useRequireUser } from '../../context/useRequireUser';

/** Asks for confirmation, blocks `user`, and calls `onBlocked` once the dialog has closed. */
export function BlockRow({
  user: { id, username },
  onBlocked,
}: {
  user: UserSummary;
  onBlocked: () => void;
}) {
  const { t } = useTranslation('moderation');
  const requireUser = useRequireUser();
  const setBlocked = useSetBlocked(id);
  const [isConfirming, setIsConfirming] = useState(false);

  function blockUser() {
    setBlocked.mutate(true, {
      onSuccess: () => {
        setIsConfirming(false);
        showToast(t('block.done', { username }), 'info');
      },
    });
  }

  return (
    <>
      <ListRow
        isDestructive
        icon="ban-outline"
        title={t('block.action')}
        onPress={() => requireUser(() => setIsConfirming(true), 'block')}
      />
      <ConfirmDialog
        isDestructive
        isVisible={isConfirming}
        isLoading={setBlocked.isPending}
        title={t('block.title', { username })}
        message={t('block.message')}
        confirmLabel={t('block.confirm')}
        onConfirm={blockUser}
        onCancel={() => setIsConfirming(false)}
        onHidden={() =>
          setBlocked.isSuccess ? onBlocked() : setBlocked.reset()
        }
      >
        {setBlocked.isError && (
          <Notice tone="danger" message={getErrorMessage(setBlocked.error)} />
        )}
      </ConfirmDialog>
    </>
  );
}
