import { hasContactDetails } from '../../domain/dish-name.js';
import { createFieldError } from '../../http/api-error.js';
import { assertInoffensiveText } from '../text/offensive-text.js';

/** Rejects a dish name or section from a user that is offensive, or that holds a URL or a phone number. */
export function assertAllowedDishName(fieldName: string, text: string): void {
  assertInoffensiveText(fieldName, text);
  if (hasContactDetails(text)) {
    throw createFieldError(
      'contact_details',
      fieldName,
      `${JSON.stringify(text)} holds a URL or a phone number`,
    );
  }
}
