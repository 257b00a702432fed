import { i18n } from '../../i18n';
import { collapseWhitespace, normalizeName } from './nameMatching';

const MAX_DISH_NAME_LENGTH = 80;

/** Returns the message to show under the field, or undefined if `text` is a valid dish name. */
export function validateDishName(text: string): string | undefined {
  if (normalizeName(text) === '') {
    return i18n.t('addMeal.dishRequired', { ns: 'prices' });
  }
  return collapseWhitespace(text).length > MAX_DISH_NAME_LENGTH
    ? i18n.t('addMeal.dishTooLong', {
        ns: 'prices',
        maxLength: MAX_DISH_NAME_LENGTH,
      })
    : undefined;
}
