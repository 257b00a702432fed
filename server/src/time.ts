export const HOUR_MS = 60 * 60 * 1000;
export const DAY_MS = 24 * HOUR_MS;

export function getDateDaysAgo(dayCount: number): Date {
  return new Date(Date.now() - dayCount * DAY_MS);
}
