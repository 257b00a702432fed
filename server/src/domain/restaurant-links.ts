export interface ContactLink {
  kind: 'call' | 'whatsapp' | 'website' | 'menu';
  url: string;
}

interface Destination {
  lat: number | null;
  lng: number | null;
  address: string;
  city: { name: string };
}

const DIRECTIONS_URL_PREFIXES = {
  apple: 'https://maps.apple.com/?daddr=',
  google: 'https://www.google.com/maps/dir/?api=1&destination=',
};

/** A pending restaurant may have no coordinates; the maps app then searches its address. */
export function getDirectionsUrl(
  { lat, lng, address, city }: Destination,
  mapsApp: keyof typeof DIRECTIONS_URL_PREFIXES,
): string {
  const destination =
    lat !== null && lng !== null
      ? `${lat},${lng}`
      : encodeURIComponent(`${address}, ${city.name}`);
  return DIRECTIONS_URL_PREFIXES[mapsApp] + destination;
}

/** Any other scheme could run a script or start an action in another app. */
function filterWebUrl(url: string | null): string | null {
  return url !== null && /^https?:\/\/\S/i.test(url) ? url : null;
}

/** The contact links that a restaurant has, in display order. */
export function listContactLinks({
  phone,
  whatsapp,
  website,
  menuUrl,
}: Record<
  'phone' | 'whatsapp' | 'website' | 'menuUrl',
  string | null
>): ContactLink[] {
  const urls = [
    ['call', phone && `tel:${phone.replace(/[^\d+]/g, '')}`],
    ['whatsapp', whatsapp && `https://wa.me/${whatsapp.replace(/\D/g, '')}`],
    ['website', filterWebUrl(website)],
    ['menu', filterWebUrl(menuUrl)],
  ] as const;
  return urls.flatMap(([kind, url]) => (url ? [{ kind, url }] : []));
}
