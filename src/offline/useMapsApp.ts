import { useEffect, useState } from 'react';
import {
  loadMapsApp,
  saveMapsApp,
  type MapsApp,
} from '../context/mapsAppStorage';
import { useSession } from '../context/SessionContext';
import { useOfflineQueue, useQueuedMutations } from './OfflineQueueContext';

/** The app for directions, or null to prompt. A user's choice belongs to the account, and a guest's to the phone. */
export function useMapsApp() {
  const { user } = useSession();
  const queue = useOfflineQueue();
  const [queuedChoice] = useQueuedMutations().flatMap(({ payload }) =>
    payload.kind === 'mapsApp' ? [payload] : [],
  );
  const [guestMapsApp, setGuestMapsApp] = useState<MapsApp | null>(null);

  useEffect(() => {
    void loadMapsApp().then(setGuestMapsApp);
  }, []);

  async function setMapsApp(mapsApp: MapsApp | null): Promise<void> {
    if (user) {
      await queue.enqueue({ kind: 'mapsApp', mapsApp });
    } else {
      setGuestMapsApp(mapsApp);
      await saveMapsApp(mapsApp);
    }
  }

  return {
    mapsApp: user ? (queuedChoice ?? user).mapsApp : guestMapsApp,
    setMapsApp,
  };
}
