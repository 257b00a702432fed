import {
  focusManager,
  onlineManager,
  useQueryClient,
} from '@tanstack/react-query';
import {
  createContext,
  useContext,
  useEffect,
  useLayoutEffect,
  useMemo,
  useState,
  useSyncExternalStore,
  type ReactNode,
} from 'react';
import { getErrorMessage } from '../api/errors';
import { showToast } from '../components/Toast';
import { useServices } from '../context/ServicesContext';
import { useSession } from '../context/SessionContext';
import { i18n } from '../i18n';
import { OfflineQueue } from './OfflineQueue';
import { isReversal } from './queueEntries';
import type { QueuedMutation, SendResult, VotePayload } from './queueTypes';

const OfflineQueueContext = createContext<OfflineQueue | null>(null);

function showRejection({ payload }: QueuedMutation, error: unknown): void {
  const reason = getErrorMessage(error);
  showToast(
    i18n.t(`queue.rejected.${payload.kind}`, { ns: 'prices', reason }),
    'error',
  );
}

function logException(error: unknown): void {
  // eslint-disable-next-line no-console -- The device log is the app's only error channel.
  console.error('The offline queue threw an unexpected error.', error);
}

export function OfflineQueueProvider({ children }: { children: ReactNode }) {
  const { fileStore, random } = useServices();
  const queryClient = useQueryClient();
  const accountId = useSession().user?.id;
  const [queue] = useState(
    () =>
      new OfflineQueue({
        fileStore,
        random,
        queryClient,
        onBackgroundRejection: showRejection,
        onException: logException,
      }),
  );

  // A layout effect, so the queue is open before a screen resumes an action after sign-in.
  useLayoutEffect(() => {
    if (accountId) {
      void queue.open(accountId);
      return () => queue.close();
    }
  }, [accountId, queue]);

  useEffect(() => onlineManager.subscribe(() => queue.flush()), [queue]);
  useEffect(() => focusManager.subscribe(() => queue.flush()), [queue]);

  return <OfflineQueueContext value={queue}>{children}</OfflineQueueContext>;
}

/** The queue never changes identity, so using it causes no re-render. */
export function useOfflineQueue(): OfflineQueue {
  const queue = useContext(OfflineQueueContext);
  if (!queue) {
    throw new Error('useOfflineQueue() was called outside DataProvider.');
  }
  return queue;
}

/** Every entry, oldest first. */
export function useQueueEntries(): QueuedMutation[] {
  const queue = useOfflineQueue();
  return useSyncExternalStore(queue.subscribe, queue.getEntries);
}

/** The user's unsent contributions, oldest first: every entry but the reversals. */
export function useQueuedMutations(): QueuedMutation[] {
  const entries = useQueueEntries();
  return useMemo(() => entries.filter(entry => !isReversal(entry)), [entries]);
}

/** The entry that a form corrects. It and its photo stay readable if it is sent while the form is open. */
export function useEditedEntry(
  clientId: string | undefined,
): QueuedMutation | undefined {
  const queue = useOfflineQueue();
  const [entry] = useState(() => queue.findEntry(clientId));
  useLayoutEffect(() => entry && queue.retainPhoto(entry), [entry, queue]);
  return entry;
}

export function useUploadProgress(clientId: string): number | null {
  const queue = useOfflineQueue();
  return useSyncExternalStore(queue.subscribe, () =>
    queue.getUploadProgress(clientId),
  );
}

/** What the server returned for an entry, once it is sent. */
export function useSendResult(
  clientId: string | undefined,
): SendResult | undefined {
  const queue = useOfflineQueue();
  return useSyncExternalStore(queue.subscribe, () => queue.getResult(clientId));
}

/** The value of the unsent vote on a list item. Re-renders only when that value changes. */
export function useQueuedVote(
  listId: string,
  restaurantId: string,
): VotePayload['value'] | undefined {
  const queue = useOfflineQueue();
  return useSyncExternalStore(queue.subscribe, () => {
    const payload = queue
      .getEntries()
      .find(
        entry =>
          entry.status !== 'rejected' &&
          entry.payload.kind === 'vote' &&
          entry.payload.listId === listId &&
          entry.payload.restaurantId === restaurantId,
      )?.payload;
    return payload?.kind === 'vote' ? payload.value : undefined;
  });
}
