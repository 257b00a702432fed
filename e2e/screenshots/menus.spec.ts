import { expect, test } from '../fixtures';
import {
  openSection,
  signInToConsole,
  takeConsoleScreenshot,
} from '../support/console';
import { createListedRestaurant } from '../support/prices';

test('every page of Menus to review, wide and narrow', async ({
  page,
  app,
  api,
  database,
}) => {
  const takeScreenshot = (name: string) =>
    takeConsoleScreenshot({ page, app }, `menus-${name}`);
  const followLink = (name: string | RegExp) =>
    page.getByRole('main').getByRole('link', { name }).first().click();
  const pressButton = (name: string | RegExp) =>
    page.getByRole('button', { name }).first().click();
  const { id } = await createListedRestaurant({ api, database }, 'Fargo');
  await signInToConsole({ page, api, database });

  await openSection(page, 'Menus to review');
  await takeScreenshot('empty');
  await followLink('Websites');
  await pressButton(/^Read .*Austin/);
  await takeScreenshot('websites-reading');
  await expect(page.getByText('Reading…')).toBeHidden({ timeout: 90_000 });
  await followLink('Austin');
  await takeScreenshot('city-websites');

  await openSection(page, 'Menus to review');
  await takeScreenshot('waiting');
  await followLink('Review: Olive & Thyme');
  await takeScreenshot('review-pdf');
  await openSection(page, 'Menus to review');
  await followLink('Review: The Night Heron Diner');
  await page.getByLabel('Price of Turkey club').fill('9.5.0');
  await pressButton(/^Publish/);
  await takeScreenshot('review-page-error');

  await openSection(page, 'Menus to review');
  await followLink('Upload or paste');
  await takeScreenshot('upload');
  await page
    .getByLabel('City')
    .selectOption({ label: 'Fargo, North Dakota, US' });
  await page.getByLabel('Source').selectOption('owner');
  await page.getByLabel('Or paste the menu').fill('Tacos €3.50');
  await pressButton('Read the menu');
  await takeScreenshot('upload-error');
  await page
    .getByLabel('Or paste the menu')
    .fill(
      'Restaurant;Dish;Price\nCasa Marisol;Pozole;9\nCasa Marisol;Oysters;market price\nCasa Lupe;Tamales;6',
    );
  await pressButton('Read the menu');
  await takeScreenshot('upload-result');

  await followLink('Start reviewing');
  await pressButton(/^Publish/);
  await followLink('Published');
  await takeScreenshot('published');
  await page.goto(`${api.url}/admin/restaurants/${id}/menus`);
  await takeScreenshot('restaurant');
});
