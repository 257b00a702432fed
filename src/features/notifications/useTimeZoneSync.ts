import { useEffect } from 'react';
import {
  useNotificationSettings,
  useUpdateNotificationSettings,
} from '../../api/notifications';
import { getPhoneTimeZone } from '../../format';

/** Saves the phone's time zone, in which the server applies quiet hours. */
export function useTimeZoneSync(): void {
  const { data: settings, dataUpdatedAt } = useNotificationSettings();
  const { mutate } = useUpdateNotificationSettings();
  const savedTimeZone = settings?.timeZone;

  // The settings refetch when the app returns to the foreground, so `dataUpdatedAt` repeats the check.
  useEffect(() => {
    const timeZone = getPhoneTimeZone();
    if (savedTimeZone && savedTimeZone !== timeZone) {
      mutate({ timeZone });
    }
  }, [savedTimeZone, dataUpdatedAt, mutate]);
}
