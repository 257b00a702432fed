import { formatPrice } from '../../domain/format-price.js';
import type { CityResponse } from '../../modules/cities/city-response.js';
import type {
  FoodlistItem,
  FoodlistResponse,
} from '../../modules/foodlists/schemas.js';
import { formatLabel, LABELS } from '../price-text.js';

const PREVIEW_NAME_COUNT = 3;

function presentPrice({ meal, thread }: FoodlistItem, city: CityResponse) {
  const source = thread
    ? {
        dishName: thread.dishName,
        currentPrice: thread.price,
        label: 'said_in_thread' as const,
      }
    : meal;
  if (!source) {
    return null;
  }
  const { dishName, currentPrice, label } = source;
  const labelText = formatLabel(label, meal?.spottedBy?.username);
  return {
    dishName,
    amount: formatPrice(currentPrice, city),
    label,
    labelText,
  };
}

function presentItem(item: FoodlistItem, city: CityResponse) {
  const { name, address, lat, lng } = item.restaurant;
  return {
    name,
    address,
    price: presentPrice(item, city),
    appleMapsUrl: `https://maps.apple.com/?daddr=${lat},${lng}`,
    googleMapsUrl: `https://www.google.com/maps/dir/?api=1&destination=${lat},${lng}`,
  };
}

/** The data of `views/shared-lists/list.eta`. */
export function presentSharedList(list: FoodlistResponse, publicUrl: string) {
  const items = list.items.map(item => presentItem(item, list.city));
  const summary = `${items.length} ${items.length === 1 ? 'place' : 'places'} that locals love in ${list.city.name}`;
  const previewNames = items
    .slice(0, PREVIEW_NAME_COUNT)
    .map(item => item.name);
  return {
    title: list.title,
    official: list.official,
    summary,
    items,
    appUrl: `fairplate://lists/${list.id}`,
    legend: Object.entries(LABELS)
      .filter(([label]) => items.some(item => item.price?.label === label))
      .map(([label, text]) => ({ label, ...text })),
    openGraph: {
      type: 'website',
      site_name: 'Fairplate',
      title: list.title,
      description: [summary, ...previewNames].join(' · '),
      url: list.shareUrl,
      image: `${publicUrl}/assets/shared-list-preview.jpg`,
    },
  };
}
