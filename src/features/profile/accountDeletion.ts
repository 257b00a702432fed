import AsyncStorage from '@react-native-async-storage/async-storage';
import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';
import { hasErrorCode } from '../../api/errors';
import { deleteAccount, fetchProfile } from '../../api/users';
import { showToast } from '../../components/Toast';
import { useSession } from '../../context/SessionContext';
import { i18n } from '../../i18n';
import type { OfflineQueue } from '../../offline/OfflineQueue';
import { useOfflineQueue } from '../../offline/OfflineQueueContext';
import { useIsOffline } from '../../offline/useIsOffline';

/** Holds a user's id from the request to delete their account until its outcome is known. */
const STORAGE_KEY = 'unconfirmedDeletion';

async function finishDeletion(userId: string, queue: OfflineQueue) {
  await queue.clear(userId);
  await AsyncStorage.removeItem(STORAGE_KEY);
  showToast(i18n.t('profile:deletion.done'), 'info');
}

async function checkUnconfirmedDeletion(queue: OfflineQueue) {
  const userId = await AsyncStorage.getItem(STORAGE_KEY);
  if (!userId) {
    return;
  }
  try {
    await fetchProfile(userId);
    await AsyncStorage.removeItem(STORAGE_KEY);
  } catch (error) {
    // Any other error leaves the outcome unknown until the next check.
    if (hasErrorCode(error, 'user_not_found')) {
      await finishDeletion(userId, queue);
    }
  }
}

export function useDeleteAccount(userId: string) {
  const { signOut } = useSession();
  const queue = useOfflineQueue();
  return useMutation({
    async mutationFn() {
      await AsyncStorage.setItem(STORAGE_KEY, userId);
      await deleteAccount();
      await signOut();
      await finishDeletion(userId, queue);
    },
  });
}

/** Finishes a deletion whose response was lost. It checks at launch, on reconnection and when the session ends. */
export function UnconfirmedDeletionCheck() {
  const isSignedIn = useSession().user !== null;
  const isOffline = useIsOffline();
  const queue = useOfflineQueue();

  useEffect(() => {
    if (!isOffline) {
      void checkUnconfirmedDeletion(queue);
    }
  }, [isSignedIn, isOffline, queue]);

  return null;
}
