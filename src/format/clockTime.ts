import { i18n } from '../i18n';

/** Formats `HH:MM` as "10 PM", "11:30 AM" or "midnight". */
export function formatClockTime(time: string): string {
  const hour = Number(time.slice(0, 2)) % 24;
  const minutes = time.endsWith(':00') ? '' : time.slice(2);
  if (hour === 0 && !minutes) {
    return i18n.t('clock.midnight');
  }
  return i18n.t(hour < 12 ? 'clock.am' : 'clock.pm', {
    time: `${hour % 12 || 12}${minutes}`,
  });
}
