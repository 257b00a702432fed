import { runInTransaction } from '../../database/connection.js';
import { normalizeDishName } from '../../domain/dish-name.js';
import { groupBy } from '../../group-by.js';
import { MenuDraft, type DraftSource } from '../../models/menu-draft.js';
import { Restaurant } from '../../models/restaurant.js';
import type { CityResponse } from '../cities/city-response.js';
import type { MenuItem } from '../menu-reading/menu-item.js';
import { changeRestaurantAsTeam } from '../restaurant-changes/change-restaurants.js';
import {
  buildDraftContent,
  createMenuDraft,
  haveSameLines,
  type SourcePage,
} from './create-draft.js';

export interface MenuUpload {
  city: CityResponse;
  source: DraftSource;
  pages: SourcePage[];
}

export interface UnmatchedName {
  name: string;
  /** 0, or several if the city has more than one restaurant of that name. */
  matchCount: number;
}

/** Returns a function that lists the city's listed restaurants of a name, whatever its case, accents and punctuation. */
export async function createRestaurantFinder(
  cityId: string,
): Promise<(name: string) => Restaurant[]> {
  const restaurants = await Restaurant.scope('active').findAll({
    attributes: ['id', 'name'],
    where: { cityId },
  });
  const getKey = (name: string) => normalizeDishName(name).replace(/^the /, '');
  const restaurantsByKey = groupBy(restaurants, restaurant =>
    getKey(restaurant.name),
  );
  return name => restaurantsByKey.get(getKey(name)) ?? [];
}

/** Creates the draft of one restaurant. The same upload again, as after a double click, returns the same draft. */
export function createUploadedDraft(
  restaurantId: string,
  { city, source, pages }: MenuUpload,
): Promise<MenuDraft> {
  const content = buildDraftContent(pages, city);
  const fields = { restaurantId, source, isCrawled: false };
  return runInTransaction(transaction =>
    changeRestaurantAsTeam(restaurantId, transaction, async () => {
      const pendingDrafts = await MenuDraft.findAll({
        where: { ...fields, status: 'pending' },
        transaction,
      });
      return (
        pendingDrafts.find(
          draft =>
            haveSameLines(draft, content) &&
            draft.pages[0]?.url === pages[0]?.url,
        ) ??
        createMenuDraft(
          { ...fields, previousDraftId: null },
          content,
          transaction,
        )
      );
    }),
  );
}

function formatItem({ section, name, prices }: MenuItem): string {
  const priceTexts = prices.map(({ size, amount }) =>
    size ? `${size} ${amount}` : amount,
  );
  return [section, name, ...priceTexts].filter(Boolean).join('  ·  ');
}

/** Creates a draft for each restaurant that the files' Restaurant column names, and lists the names that match none or several. */
export async function createDraftsByRestaurantName(upload: MenuUpload) {
  const findRestaurants = await createRestaurantFinder(upload.city.id);
  const unmatchedNames = new Map<string, UnmatchedName>();
  const entries = upload.pages.flatMap(page =>
    page.document.items.flatMap(item => {
      const name = item.restaurantName ?? '';
      const matches = findRestaurants(name);
      if (matches[0] && matches.length === 1)
        return { restaurantId: matches[0].id, page, item };
      unmatchedNames.set(name, { name, matchCount: matches.length });
      return [];
    }),
  );
  const drafts: MenuDraft[] = [];
  for (const [restaurantId, restaurantEntries] of groupBy(
    entries,
    entry => entry.restaurantId,
  )) {
    const pages = [...groupBy(restaurantEntries, entry => entry.page)].map(
      ([page, pageEntries]) => {
        const items = pageEntries.map(entry => entry.item);
        return {
          ...page,
          document: {
            ...page.document,
            items,
            warnings: [],
            text: items.map(formatItem).join('\n'),
          },
        };
      },
    );
    drafts.push(await createUploadedDraft(restaurantId, { ...upload, pages }));
  }
  return { drafts, unmatchedNames: [...unmatchedNames.values()] };
}
