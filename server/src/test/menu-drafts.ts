import { runInTransaction } from '../database/connection.js';
import type { Dependencies } from '../dependencies.js';
import { Meal } from '../models/meal.js';
import { MenuDraft } from '../models/menu-draft.js';
import { getCity } from '../modules/cities/get-city.js';
import { compareDraft } from '../modules/menu-drafts/compare-draft.js';
import { requestCityReadings } from '../modules/menu-drafts/request-readings.js';
import { publishMenuDraft } from '../modules/menu-drafts/review-draft.js';
import { runDueJobs } from './due-jobs.js';
import { createCity, createRestaurant } from './factories.js';
import { createMenuHtml, DELI_LINES } from './menu-reading.js';
import { startWebsite } from './website.js';

/** A restaurant in a city of its own, whose website on loopback lists `DELI_LINES`. */
export async function createRestaurantWithWebsite(dependencies: Dependencies) {
  const site = await startWebsite({ '/': createMenuHtml(...DELI_LINES) });
  const city = await createCity();
  const restaurant = await createRestaurant(city, { website: site.url });
  const where = { restaurantId: restaurant.id };

  /** Returns the pending draft, if there is one. `lines` first replace the website's. */
  async function readWebsite(...lines: string[]) {
    if (lines.length > 0) site.pages['/'] = createMenuHtml(...lines);
    await runInTransaction(transaction =>
      requestCityReadings(city.id, transaction),
    );
    await runDueJobs(dependencies);
    return (await MenuDraft.findOne({
      where: { ...where, status: 'pending' },
    }))!;
  }

  async function compare(draft: MenuDraft) {
    return compareDraft(draft, await getCity(city.id));
  }

  /** Publishes the default selection. `names` rename lines. */
  async function publish(draft: MenuDraft, names: Record<string, string> = {}) {
    const { lines, goneDishes } = await compare(draft);
    const decision = {
      lines: lines
        .filter(line => line.isSelected)
        .map(line => ({ ...line, dish: names[line.dish] ?? line.dish })),
      goneMealIds: goneDishes
        .filter(dish => dish.isSelected)
        .map(dish => dish.meal.id),
    };
    return runInTransaction(transaction =>
      publishMenuDraft(draft.id, decision, transaction),
    );
  }

  /** The dishes that the app shows, each as "Dish 8.50". */
  async function listPrices() {
    const meals = await Meal.findAll({
      where: { ...where, isHidden: false },
      order: ['currentPrice'],
    });
    return meals.map(meal => `${meal.dishName} ${meal.currentPrice}`);
  }

  async function getMeal(dishName: string) {
    return (await Meal.findOne({ where: { ...where, dishName } }))!;
  }

  return {
    site,
    city,
    restaurant,
    readWebsite,
    compare,
    publish,
    listPrices,
    getMeal,
  };
}
