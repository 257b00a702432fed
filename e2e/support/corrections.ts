import type { Page } from '@playwright/test';
import { getButton } from './prices';

/** Opens a dish's "What's wrong?" sheet from the label of the first card. */
export async function openMealCorrections(page: Page): Promise<void> {
  await page
    .getByTestId('meal-card')
    .first()
    .getByRole('button', { name: /^Spotted by/ })
    .click();
  await getButton(page, 'What’s wrong?').click();
}

/** Opens the "What's wrong?" sheet from a restaurant's page. */
export async function openRestaurantCorrections(page: Page): Promise<void> {
  await getButton(page, 'More options').click();
  await getButton(page, 'What’s wrong?').click();
}
