import { formatCuisine } from '../domain';
import { i18n } from '../i18n';
import type { Category } from '../theme';

const MAX_CUISINE_COUNT = 3;

/** A card's label: the category, or the cuisine where no category fits it. */
export function formatCategory({
  category,
  cuisine,
}: {
  category: Category;
  cuisine?: string | null;
}): string {
  return category === 'other' && cuisine
    ? formatCuisine(cuisine)
    : i18n.t(`common:categories.${category}`);
}

/** "Pizza, Italian", or the category if no cuisine is known. */
export function formatCuisines({
  category,
  cuisines,
}: {
  category: Category;
  cuisines: string[];
}): string {
  return (
    cuisines.slice(0, MAX_CUISINE_COUNT).map(formatCuisine).join(', ') ||
    formatCategory({ category })
  );
}
