import { i18n } from '../i18n';

/** Rounds `meters` to what a phone's position supports: "40 m", "1.2 km", "14 km". */
export function formatDistance(meters: number): string {
  const roundedMeters = Math.max(10, Math.round(meters / 10) * 10);
  if (roundedMeters < 1000) {
    return i18n.t('distance.meters', { value: roundedMeters });
  }
  const kilometers = meters / 1000;
  return i18n.t('distance.kilometers', {
    value: Number(kilometers.toFixed(kilometers < 10 ? 1 : 0)),
  });
}
