import { parsePrice } from '../../../domain/parse-price.js';
import { cleanText } from '../../text/schemas.js';
import type { ItemPrice, MenuItem, MenuLocale } from '../menu-item.js';

type JsonObject = Record<string, unknown>;

function listObjects(value: unknown): JsonObject[] {
  return [value]
    .flat()
    .filter(
      entry => typeof entry === 'object' && entry !== null,
    ) as JsonObject[];
}

function readText(value: unknown): string {
  return typeof value === 'string' || typeof value === 'number'
    ? cleanText(String(value))
    : '';
}

function readOffers(item: JsonObject, locale: MenuLocale): ItemPrice[] {
  const offers = listObjects(item.offers);
  return offers.flatMap(offer => {
    const { price } = parsePrice(
      readText(offer.price ?? offer.lowPrice),
      locale,
    );
    const isLocalCurrency = [locale.currency, ''].includes(
      readText(offer.priceCurrency),
    );
    const size =
      offers.length > 1 ? readText(offer.name ?? offer.description) : '';
    return price && isLocalCurrency
      ? { amount: price, size: size || undefined }
      : [];
  });
}

function listItems(
  value: unknown,
  section: string | null,
  locale: MenuLocale,
): MenuItem[] {
  return listObjects(value).flatMap(node => {
    const types = [node['@type']].flat();
    const name = readText(node.name);
    if (!types.includes('MenuItem')) {
      const childSection = types.includes('MenuSection') ? name : section;
      return Object.values(node).flatMap(child =>
        listItems(child, childSection, locale),
      );
    }
    const isVegetarian = /Vegetarian|Vegan/.test(
      JSON.stringify(node.suitableForDiet ?? ''),
    );
    return {
      name,
      section,
      prices: readOffers(node, locale),
      isVegetarian,
      isLowConfidence: false,
    };
  });
}

/** Reads the priced `MenuItem`s of a JSON-LD script. A script that is not JSON gives none. */
export function readSchemaOrgMenu(
  script: string,
  locale: MenuLocale,
): MenuItem[] {
  let json: unknown;
  try {
    json = JSON.parse(script);
  } catch {
    return [];
  }
  return listItems(json, null, locale).filter(item => item.prices.length > 0);
}
