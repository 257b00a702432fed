// A version is a hash of the fields that a decision about a record depends on. A form posts the version that its page showed.
import { createHash } from 'node:crypto';
import type { Foodlist } from '../../../models/foodlist.js';
import type { ListItem } from '../../../models/list-item.js';
import type { Meal } from '../../../models/meal.js';
import type { MenuDraft } from '../../../models/menu-draft.js';
import type { Photo } from '../../../models/photo.js';
import type { Restaurant } from '../../../models/restaurant.js';
import type { User } from '../../../models/user.js';
import type { ReportedTarget } from '../reports/queries.js';

function hashValues(values: unknown[]): string {
  return createHash('sha256')
    .update(JSON.stringify(values))
    .digest('base64url')
    .slice(0, 16);
}

function defineVersion<Row>(...fieldNames: (keyof Row)[]) {
  return (row: Row) => hashValues(fieldNames.map(name => row[name]));
}

const getMealVersion = defineVersion<Meal>(
  'id',
  'restaurantId',
  'dishName',
  'currentPrice',
  'label',
  'isHidden',
  'isSideOrDrink',
  'isVegetarian',
);
const getDraftVersion = defineVersion<MenuDraft>('id', 'status', 'lines');

export const getVersion = {
  restaurant: defineVersion<Restaurant>(
    'id',
    'status',
    'removalReason',
    'reviewReason',
    'cityId',
    'name',
    'otherNames',
    'category',
    'otherCategories',
    'cuisines',
    'diets',
    'isWhollyVegetarian',
    'address',
    'lat',
    'lng',
    'phone',
    'whatsapp',
    'website',
    'menuUrl',
    'hours',
  ),
  meal: getMealVersion,
  user: defineVersion<User>('id', 'username', 'role', 'bannedAt'),
  photo: defineVersion<Photo>('id', 'status'),
  list: defineVersion<Foodlist>(
    'id',
    'title',
    'official',
    'fromThread',
    'threadUrl',
    'threadPostedOn',
    'publishedAt',
  ),
  listItem: defineVersion<ListItem>(
    'restaurantId',
    'mealId',
    'dishName',
    'threadPrice',
    'removedAt',
  ),
  listOrder: (items: ListItem[]) =>
    hashValues(items.map(item => item.restaurantId)),
  menuDraft: getDraftVersion,
  /** A review also shows each line beside the restaurant's current price. */
  menuReview: (draft: MenuDraft, meals: Meal[]) =>
    hashValues([getDraftVersion(draft), meals.map(getMealVersion).sort()]),
  reportedTarget: defineVersion<ReportedTarget>(
    'targetId',
    'complaintCount',
    'lastReportedAt',
    'isLive',
    'authorName',
    'photoId',
    'restaurantName',
    'listTitle',
    'dishName',
    'currentPrice',
  ),
};
