import { useQueryClient, type QueryClient } from '@tanstack/react-query';
import { useCallback, useEffect, useState } from 'react';
import { getSessionToken } from '../../api/client';
import { foodlistKeys, invalidateFoodlist } from '../../api/foodlists';
import { currentUserQueryKey } from '../../api/session';
import { useServices } from '../../context/ServicesContext';
import { useSession } from '../../context/SessionContext';
import type { PushEvent, PushNotification } from '../../services/push';
import { useSavedFoodlistsPrefetch } from '../foodlists/useSavedFoodlistsPrefetch';
import { NotificationBanner } from './NotificationBanner';
import { useTimeZoneSync } from './useTimeZoneSync';

function invalidateChangedData(
  queryClient: QueryClient,
  event: PushEvent,
): void {
  if (event.type === 'unauthorized') {
    // The 401 of this request ends the session.
    void queryClient.invalidateQueries({ queryKey: currentUserQueryKey });
  } else if (event.type === 'resync') {
    // A fetch that is in flight is not restarted.
    void queryClient.invalidateQueries(
      { queryKey: foodlistKeys.all },
      { cancelRefetch: false },
    );
  } else if (event.type !== 'notification' && event.listId) {
    invalidateFoodlist(queryClient, event.listId);
  }
}

function UserRealtime() {
  const { push } = useServices();
  const queryClient = useQueryClient();
  const [notifications, setNotifications] = useState<PushNotification[]>([]);
  const dismissNotification = useCallback(
    () => setNotifications(current => current.slice(1)),
    [],
  );
  useTimeZoneSync();
  useSavedFoodlistsPrefetch();

  useEffect(() => {
    // The server resends a notification whose acknowledgement was lost.
    const receivedIds = new Set<string>();
    return push.onReceive(event => {
      invalidateChangedData(queryClient, event);
      if (
        event.type === 'notification' &&
        !receivedIds.has(event.notification.id)
      ) {
        receivedIds.add(event.notification.id);
        setNotifications(current => [...current, event.notification]);
      }
    });
  }, [push, queryClient]);

  useEffect(() => {
    const sessionToken = getSessionToken();
    return sessionToken ? push.register(sessionToken) : undefined;
  }, [push]);

  const [notification] = notifications;
  return notification ? (
    <NotificationBanner
      key={notification.id}
      notification={notification}
      onDismiss={dismissNotification}
    />
  ) : null;
}

/** Keeps a user's data current and shows their notifications, one at a time. Mounted once. */
export function Realtime() {
  const { user } = useSession();
  return user ? <UserRealtime key={user.id} /> : null;
}
