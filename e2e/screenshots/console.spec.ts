import { test } from '../fixtures';
import {
  openSection,
  searchFor,
  signInToConsole,
  submitForm,
  takeConsoleScreenshot,
} from '../support/console';

test('every page of the console, wide and narrow', async ({
  page,
  app,
  api,
  database,
}) => {
  const takeScreenshot = (name: string) =>
    takeConsoleScreenshot({ page, app }, name);
  const followLink = (name: string) =>
    page.getByRole('main').getByRole('link', { name }).first().click();
  const pressButton = (name: string) =>
    page.getByRole('button', { name }).first().click();

  await page.goto(`${api.url}/admin`);
  await takeScreenshot('sign-in');
  await page.getByLabel('Email address').fill('guest@example.com');
  await pressButton('Send code');
  await page.getByRole('textbox', { name: 'Code' }).fill('123');
  await pressButton('Sign in');
  await takeScreenshot('sign-in-code-error');
  await signInToConsole({ page, api, database });

  await openSection(page, 'Photos');
  await page.getByRole('checkbox').first().check();
  await takeScreenshot('photos');
  await followLink('Rejected');
  await takeScreenshot('photos-empty');
  await openSection(page, 'Profile photos');
  await takeScreenshot('profile-photos');

  await openSection(page, 'New restaurants');
  await takeScreenshot('pending-restaurants');
  await followLink('Reject as duplicate');
  await searchFor(page, 'taco');
  await takeScreenshot('restaurant-merge');
  await followLink('Details');
  await page.getByLabel('Coordinates').fill('downtown');
  await pressButton('Save and approve');
  await takeScreenshot('restaurant-pending-error');

  await followLink('City');
  await takeScreenshot('restaurant-city');

  await database.query(
    `INSERT INTO restaurants (
      city_id, name, search_text, category, address, lat, lng, external_place_id, status, is_suspected_chain, chain_key,
      chain_evidence, review_reason, created_at)
    SELECT city_id, site.name, lower(site.name), 'pizza', site.address, lat + 0.2, lng, 'osm:' || site.address, site.status,
      site.key IS NOT NULL, site.key, site.evidence, site.reason, now() - interval '30 days'
    FROM (SELECT * FROM restaurants WHERE status = 'active' LIMIT 1) sample, (VALUES
      ('Zorno Pizza', '12 Elm Street', 'pending', 'zorno', 'sites', NULL),
      ('Zorno Pizza', '840 Ridge Road', 'pending', 'zorno', 'sites', NULL),
      ('Zorno Pizzeria', '3 Mill Lane', 'pending', 'zorno', 'sites', NULL),
      ('Zorno Pizza & Taphouse', '77 Depot Street', 'pending', 'zorno', 'sites', NULL),
      ('Quick Slice', '5 Airport Way', 'pending', 'quickslice', 'website', NULL),
      ('Old Oven', '19 Canal Street', 'active', NULL, NULL, 'closed')
    ) site (name, address, status, key, evidence, reason)`,
  );
  await openSection(page, 'New restaurants');
  await page.getByText('4 sites').click();
  await page.getByRole('checkbox').first().check();
  await takeScreenshot('pending-imports');

  await openSection(page, 'Reports');
  await takeScreenshot('reports');
  await pressButton('Ban');
  await takeScreenshot('confirmation');
  await pressButton('Cancel');
  await openSection(page, 'Prices to check');
  await takeScreenshot('prices-to-check');
  await followLink('Shrimp taco plat');
  await page.getByLabel('Price (USD)').fill('950');
  await page.getByLabel('Source').selectOption('The owner');
  await pressButton('Record price');
  await takeScreenshot('meal-outlier');
  await page.getByRole('table').last().getByRole('link').click();
  await takeScreenshot('member');

  await openSection(page, 'Restaurants');
  await takeScreenshot('restaurants');
  await searchFor(page, 'dona luz');
  await followLink('Taquería Doña Luz');
  await submitForm(page, 'Save', 'Restaurant saved');
  await takeScreenshot('restaurant');
  await followLink('Photos');
  await takeScreenshot('restaurant-photos');
  await followLink('Prices');
  await takeScreenshot('restaurant-prices');
  await followLink('Two al pastor tacos');
  await takeScreenshot('meal');
  await openSection(page, 'Restaurants');
  await followLink('Add a restaurant');
  await takeScreenshot('restaurant-new');

  await openSection(page, 'Foodlists');
  await takeScreenshot('foodlists');
  await page
    .getByRole('row', { name: 'From a thread' })
    .getByRole('link')
    .first()
    .click();
  await searchFor(page, 'ta');
  await page.locator('summary').first().click();
  await takeScreenshot('foodlist');
  await submitForm(page, 'Save details', 'List saved');
  await followLink('Foodlists');
  await followLink('New list');
  await takeScreenshot('foodlist-new');
  await followLink('Foodlists');
  await followLink('Paste a post');
  await page.getByLabel('Title').fill('Lunch under $10');
  await page.getByLabel('City').selectOption('Austin, Texas, US');
  await page.getByLabel('Link to the post').fill('forum.example/t/lunch');
  await page.getByLabel('Posted on').fill('2025-03-09');
  await page
    .getByLabel('The post and its comments')
    .fill(
      [
        'Where do you eat for under ten?',
        'Saigon Corner - chicken phở $8',
        'The pad thai at Bangkok Porch is $9.50.',
        'Harbour Diner - patty melt $9',
      ].join('\n'),
    );
  await takeScreenshot('foodlist-post');
  await submitForm(page, 'Read the post', 'List created');
  await takeScreenshot('foodlist-from-post');

  for (const section of ['Members', 'Activity', 'Overview']) {
    await openSection(page, section);
    await takeScreenshot(section.toLowerCase());
  }
  await page.setViewportSize({ width: 320, height: 800 });
  await pressButton('Menu');
  await takeScreenshot('menu');
  await page.goto(`${api.url}/admin/missing`);
  await takeScreenshot('not-found');
});
