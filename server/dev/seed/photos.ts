import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';
import { runInTransaction } from '../../src/database/connection.js';
import { normalizeSearchText } from '../../src/domain/search-text.js';
import type { Viewer } from '../../src/http/authentication.js';
import type { MediaStorage } from '../../src/integrations/media/index.js';
import { Meal } from '../../src/models/meal.js';
import { addRestaurantPhoto } from '../../src/modules/photos/restaurant-photos.js';
import { reviewPhoto } from '../../src/modules/photos/review-photo.js';
import type { SeededRestaurant } from './restaurants.js';
import { pickUser } from './users.js';

const INTERIOR_FILE_PREFIX = 'interior';

interface PhotoMatch {
  fileName: string;
  restaurantId: string;
  /** Absent for a photo of the interior. */
  dishName?: string;
}

/** Adds the JPEG files of `photoDirectory` as approved photos of the dishes that they are named after. */
export async function seedPhotos(
  photoDirectory: string,
  restaurants: SeededRestaurant[],
  users: Viewer[],
  mediaStorage: MediaStorage,
): Promise<void> {
  const fileNames = (await readdir(photoDirectory))
    .filter(name => /\.jpe?g$/i.test(name))
    .sort();
  for (const [index, { fileName, restaurantId, dishName }] of matchPhotos(
    fileNames,
    restaurants,
  ).entries()) {
    const meal = dishName
      ? await Meal.findOne({ where: { restaurantId, dishName } })
      : null;
    const upload = await readFile(path.join(photoDirectory, fileName));
    const photo = await addRestaurantPhoto(
      pickUser(users, index),
      {
        restaurantId,
        upload,
        category: meal ? 'food' : 'inside',
        mealId: meal?.id,
      },
      mediaStorage,
    );
    await runInTransaction(transaction =>
      reviewPhoto(photo.id, 'approved', mediaStorage, transaction),
    );
  }
}

/**
 * Gives each file to one dish whose name has most of the file name's words, so `banh-mi-sandwich.jpg` matches "Pork bánh mì".
 * A restaurant's first dish is preferred, since its card shows that one. `interior*.jpg` goes to the first restaurant.
 */
export function matchPhotos(
  fileNames: string[],
  restaurants: SeededRestaurant[],
): PhotoMatch[] {
  const dishes = restaurants
    .flatMap(({ id, meals = [], sidesAndDrinks = [] }) =>
      [...meals, ...sidesAndDrinks].map(([dishName], index) => ({
        restaurantId: id,
        dishName,
        index,
      })),
    )
    .sort((left, right) => left.index - right.index);

  return fileNames.flatMap((fileName): PhotoMatch[] => {
    if (fileName.startsWith(INTERIOR_FILE_PREFIX)) {
      return restaurants
        .slice(0, 1)
        .map(({ id }) => ({ fileName, restaurantId: id }));
    }
    const fileWords = listWords(path.parse(fileName).name);
    const dish = dishes.find(({ dishName }) => {
      const sharedWords = fileWords.filter(word =>
        listWords(dishName).includes(word),
      );
      return sharedWords.length > fileWords.length / 2;
    });
    return dish
      ? [{ fileName, restaurantId: dish.restaurantId, dishName: dish.dishName }]
      : [];
  });
}

/** In the singular, roughly. */
function listWords(text: string): string[] {
  return normalizeSearchText(text)
    .split(' ')
    .map(word => word.replace(/s$/, ''));
}
