import { i18n } from '../i18n';

const MILE_COUNTRY_CODES = ['US', 'GB'];
const METERS_PER_MILE = 1609.344;
const FEET_PER_MILE = 5280;
/** 4.8 km/h. */
export const WALKING_METERS_PER_MINUTE = 80;

function roundToTens(value: number): number {
  return Math.max(10, Math.round(value / 10) * 10);
}

function roundLongDistance(value: number): number {
  return Number(value.toFixed(value < 10 ? 1 : 0));
}

/** Rounds `meters` to what a phone's position supports, in the country's unit: "40 m", "1.2 km", "250 ft", "0.4 mi". */
export function formatDistance(
  meters: number,
  countryCode: string | undefined,
): string {
  if (countryCode && MILE_COUNTRY_CODES.includes(countryCode)) {
    const miles = meters / METERS_PER_MILE;
    return miles < 0.1
      ? i18n.t('distance.feet', { value: roundToTens(miles * FEET_PER_MILE) })
      : i18n.t('distance.miles', { value: roundLongDistance(miles) });
  }
  return roundToTens(meters) < 1000
    ? i18n.t('distance.meters', { value: roundToTens(meters) })
    : i18n.t('distance.kilometers', {
        value: roundLongDistance(meters / 1000),
      });
}

/** Like `formatDistance`, but in whole miles: "3 mi" for 5 km. */
export function formatRadius(meters: number, countryCode: string): string {
  const isRounded =
    MILE_COUNTRY_CODES.includes(countryCode) && meters > METERS_PER_MILE;
  return formatDistance(
    isRounded ? Math.round(meters / METERS_PER_MILE) * METERS_PER_MILE : meters,
    countryCode,
  );
}

export function getWalkingMinutes(meters: number): number {
  return Math.max(1, Math.round(meters / WALKING_METERS_PER_MINUTE));
}
