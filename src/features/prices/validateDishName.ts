import {
  hasContactDetails,
  MAX_DISH_NAME_LENGTH,
  normalizeDishName,
} from '../../domain';
import { i18n } from '../../i18n';
import { collapseWhitespace } from './nameMatching';

/** Returns the message to show under the field, or undefined if `text` is a valid dish name. */
export function validateDishName(text: string): string | undefined {
  if (normalizeDishName(text) === '') {
    return i18n.t('addMeal.dishRequired', { ns: 'prices' });
  }
  if (hasContactDetails(text)) {
    return i18n.t('contact_details', { ns: 'errors' });
  }
  return collapseWhitespace(text).length > MAX_DISH_NAME_LENGTH
    ? i18n.t('addMeal.dishTooLong', {
        ns: 'prices',
        maxLength: MAX_DISH_NAME_LENGTH,
      })
    : undefined;
}
