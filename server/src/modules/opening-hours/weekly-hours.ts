export const MINUTES_PER_DAY = 24 * 60;
export const MINUTES_PER_WEEK = 7 * MINUTES_PER_DAY;

/**
 * Minutes from Monday 00:00 in the city's local time. The end is exclusive. A restaurant's
 * intervals are sorted, never adjacent and within 0..MINUTES_PER_WEEK, so an opening that
 * runs from Sunday into Monday is stored as the last interval and the first.
 */
export type WeeklyInterval = [startMinute: number, endMinute: number];
