import type { RestaurantDetail } from '../../api/restaurants';
import type { MapsApp } from '../../context/mapsAppStorage';

export interface ContactLink {
  kind: 'call' | 'whatsapp' | 'website' | 'menu';
  url: string;
}

const DIRECTIONS_URL_PREFIXES: Record<MapsApp, string> = {
  apple: 'https://maps.apple.com/?daddr=',
  google: 'https://www.google.com/maps/dir/?api=1&destination=',
};

/** A pending restaurant may have no coordinates; the maps app then searches its address. */
export function getDirectionsUrl(
  { lat, lng, address, city }: RestaurantDetail,
  mapsApp: MapsApp,
): string {
  const destination =
    lat !== null && lng !== null
      ? `${lat},${lng}`
      : encodeURIComponent(`${address}, ${city.name}`);
  return DIRECTIONS_URL_PREFIXES[mapsApp] + destination;
}

/** Any other scheme could start an action in another app. */
function filterWebUrl(url: string | null): string | null {
  return url !== null && /^https?:\/\/\S/i.test(url) ? url : null;
}

/** The contact links that `restaurant` has, in display order. */
export function listContactLinks({
  phone,
  whatsapp,
  website,
  menuUrl,
}: RestaurantDetail): ContactLink[] {
  const urls = [
    ['call', phone && `tel:${phone.replace(/[^\d+]/g, '')}`],
    ['whatsapp', whatsapp && `https://wa.me/${whatsapp.replace(/\D/g, '')}`],
    ['website', filterWebUrl(website)],
    ['menu', filterWebUrl(menuUrl)],
  ] as const;
  return urls.flatMap(([kind, url]) => (url ? [{ kind, url }] : []));
}
