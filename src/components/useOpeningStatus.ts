import type { Schema } from '../api/types';
import { getOpeningStatus, type OpeningStatus } from '../domain';
import { resolveTimeZone } from '../format';
import { useCurrentMinute } from './useCurrentMinute';

/** The status at this minute, also for a cached restaurant and while a screen stays open. */
export function useOpeningStatus(
  schedule: Schema<'Schedule'> | null | undefined,
): OpeningStatus {
  const now = new Date(useCurrentMinute());
  return schedule
    ? getOpeningStatus(schedule, resolveTimeZone(schedule.timeZone), now)
    : { state: 'unknown', nextChange: null };
}
