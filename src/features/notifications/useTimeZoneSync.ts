import { useEffect } from 'react';
import {
  useNotificationSettings,
  useUpdateNotificationSettings,
} from '../../api/notifications';

/** Saves the phone's time zone, in which the server applies quiet hours. */
export function useTimeZoneSync(): void {
  const { data: settings, dataUpdatedAt } = useNotificationSettings();
  const { mutate } = useUpdateNotificationSettings();
  const savedTimeZone = settings?.timeZone;

  // The settings refetch when the app returns to the foreground, so `dataUpdatedAt` repeats the check.
  useEffect(() => {
    const { timeZone } = new Intl.DateTimeFormat().resolvedOptions();
    if (savedTimeZone && savedTimeZone !== timeZone) {
      mutate({ timeZone });
    }
  }, [savedTimeZone, dataUpdatedAt, mutate]);
}
