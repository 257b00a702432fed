import { normalizeSearchText } from '../../../domain/search-text.js';
import { groupBy } from '../../../group-by.js';
import { Foodlist } from '../../../models/foodlist.js';
import { ListItem } from '../../../models/list-item.js';
import { Meal } from '../../../models/meal.js';
import { Restaurant } from '../../../models/restaurant.js';
import { canStandOnList } from '../../../modules/foodlists/edit-items.js';
import { listEditableItems } from '../../../modules/foodlists/vote-queries.js';
import { findPage } from '../paging.js';
import { buildContainsCondition } from '../text-search.js';

/** Each list has the `items` that the app shows. */
export function searchFoodlists(query: string, pageNumber: number) {
  const activeRestaurant = {
    model: Restaurant.scope('active'),
    as: 'restaurant',
    attributes: [],
    required: true,
  };
  return findPage(
    Foodlist,
    {
      attributes: { exclude: ['threadLines'] },
      where: { searchText: buildContainsCondition(normalizeSearchText(query)) },
      include: [
        'city',
        {
          model: ListItem.scope('notRemoved'),
          as: 'items',
          separate: true,
          include: [activeRestaurant],
        },
      ],
      order: [['updatedAt', 'DESC'], 'id'],
    },
    pageNumber,
  );
}

/** A list's items, each with its chosen `meal` and the `meals` that it can show. */
export async function listItemsWithMeals(listId: string) {
  const items = await listEditableItems(listId);
  const meals = await Meal.findAll({
    attributes: [
      'id',
      'restaurantId',
      'dishName',
      'currentPrice',
      'exclusionReason',
      'isHidden',
    ],
    where: { restaurantId: items.map(item => item.restaurantId) },
    order: ['searchText'],
    raw: true,
  });
  const mealsByRestaurantId = groupBy(meals, meal => meal.restaurantId);
  return items.map(item => {
    const restaurantMeals = mealsByRestaurantId.get(item.restaurantId) ?? [];
    return {
      ...item,
      meal: restaurantMeals.find(({ id }) => id === item.mealId),
      meals: restaurantMeals.filter(canStandOnList),
    };
  });
}
