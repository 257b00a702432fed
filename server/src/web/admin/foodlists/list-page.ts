import type { Transaction } from 'sequelize';
import { createNotFoundError } from '../../../http/api-error.js';
import { Foodlist } from '../../../models/foodlist.js';
import { getCity } from '../../../modules/cities/get-city.js';
import { getShareUrl } from '../../../modules/foodlists/read-foodlists.js';
import { readListQuery } from '../paging.js';
import { searchRestaurants } from '../restaurants/read-restaurants.js';
import { definePage, readIdParameter } from '../route.js';
import { listItemsWithMeals } from './read-lists.js';

export async function getListAndCity(
  listId: string,
  transaction?: Transaction,
) {
  const list = await Foodlist.findByPk(listId, {
    transaction,
    rejectOnEmpty: createNotFoundError('foodlist', listId),
  });
  return { list, city: await getCity(list.cityId, transaction) };
}

export const listPage = definePage(
  '/foodlists/:id',
  'foodlists/edit',
  async ({ request, dependencies }) => {
    const { list, city } = await getListAndCity(readIdParameter(request));
    const { query, page } = readListQuery(request);
    return {
      list,
      city,
      query,
      items: await listItemsWithMeals(list.id),
      shareUrl: getShareUrl(dependencies.config.publicUrl, list.id),
      page: query
        ? await searchRestaurants(
            { query, cityId: city.id, status: 'active' },
            page,
          )
        : undefined,
    };
  },
);
