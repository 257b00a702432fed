import { randomUUID } from 'node:crypto';
import { expect, test } from '../accountFixtures';
import { createPhoneNumber, createUsername } from '../support/AccountDriver';
import { failRequests } from '../support/requests';

test('guest profile, About and the providers', async ({
  account,
  app,
  api,
  page,
}) => {
  await account.openProfileTab();
  await app.takeScreenshot('guest');
  await account.tapButton('About');
  await app.takeScreenshot('about');
  await page.getByText('Typeface').scrollIntoViewIfNeeded();
  await app.takeScreenshot('about-credits');
  await account.tapButton('Back');

  await account.tapButton('Sign in');
  await expect(page.getByText('Continue with email')).toBeVisible();
  await app.takeScreenshot('sign-in');
  await account.tapButton('Continue with Google');
  await account.tapButton('Cancel');
  await app.takeScreenshot('sign-in-cancelled');
  await failRequests(
    page,
    `${api.url}/auth/apple`,
    503,
    'provider_unavailable',
  );
  await account.tapButton('Continue with Apple');
  await expect(page.getByRole('alert')).toBeVisible();
  await app.takeScreenshot('sign-in-outage');
});

test('WhatsApp and the username', async ({ account, app, api, page }) => {
  const phoneNumber = createPhoneNumber();
  await account.openProfileTab();
  await account.chooseProvider('WhatsApp');
  await expect(page.getByText('United States')).toBeVisible();
  await app.takeScreenshot('phone');
  await account.tapButton(/^Country/);
  await app.takeScreenshot('countries');
  await account.tapButton('Back');
  await account.submitPhoneNumber('555');
  await expect(page.getByRole('alert')).toBeVisible();
  await app.takeScreenshot('phone-invalid');

  await account.submitPhoneNumber(phoneNumber);
  await page.getByLabel('6-digit code').fill('204');
  await app.takeScreenshot('code');
  const code = await api.getLoggedCode(`+1${phoneNumber}`);
  await page
    .getByLabel('6-digit code')
    .fill(code === '000000' ? '000001' : '000000');
  await expect(page.getByText('That code isn’t right')).toBeVisible();
  await app.takeScreenshot('code-wrong');

  await account.enterLoggedCode(`+1${phoneNumber}`);
  await page.getByLabel('Username').fill('maya');
  await expect(page.getByText('Someone already has')).toBeVisible();
  await app.takeScreenshot('username-taken');
  await page.getByLabel('Username').fill(createUsername());
  await page.getByRole('radio', { name: 'Avocado' }).click();
  await expect(page.getByText('is available')).toBeVisible();
  await app.takeScreenshot('username');
  await account.tapButton('Create account');
  await expect(page.getByText('Explorer in Austin')).toBeVisible();
  await app.takeScreenshot('profile-new');
});

test('email', async ({ account, app, page }) => {
  await account.openProfileTab();
  await account.chooseProvider('email');
  await expect(
    page.frameLocator('iframe').getByLabel('Email address'),
  ).toBeVisible();
  await app.takeScreenshot('email');
  await account.submitEmail('sam@gmail');
  await expect(page.frameLocator('iframe').getByRole('alert')).toBeVisible();
  await app.takeScreenshot('email-invalid');
  await account.submitEmail(`${createUsername()}@a-rather-long-domain.example`);
  await expect(page.getByText('We emailed 6 digits')).toBeVisible();
  await app.takeScreenshot('email-code');
});

test('own profile', async ({ account, app, api, database, page }) => {
  const user = await api.createUser({ username: 'maya' });
  // A waiting notification's banner would cover the header.
  await database.query('DELETE FROM notifications WHERE user_id = $1', [
    user.id,
  ]);
  // A user who has a city skips onboarding.
  await app.launchApp({ user });
  await app.getTab('Profile').click();
  await app.takeScreenshot('profile');
  await account.tapButton(/^Heat/);
  await app.takeScreenshot('heat');
  await account.tapButton('Done');
  await account.tapButton(/^Local legend/);
  await app.takeScreenshot('badges');
  await account.tapButton('Done');
  await account.tapButton('Blocked users');
  await expect(page.getByText('You haven’t blocked anyone')).toBeVisible();
  await app.takeScreenshot('blocked-empty');
  await account.tapButton('Back');
  await account.tapButton('Sign out everywhere');
  await app.takeScreenshot('sign-out-everywhere');
  await account.tapButton('Stay signed in');
  await account.tapButton('Delete account');
  await app.takeScreenshot('delete-account');
  await account.tapButton('Close');
  await app.goOffline();
  await app.takeScreenshot('profile-offline');
});

test('a revoked session', async ({ account, app, api, database, page }) => {
  const user = await api.createUser();
  await account.openProfileTab({ user });
  await database.query('DELETE FROM sessions WHERE user_id = $1', [user.id]);
  await app.restartApp();
  await expect(page.getByText('been signed out')).toBeVisible();
  await app.takeScreenshot('session-ended');
});

test('editing the profile', async ({ account, app, api, database, page }) => {
  const user = await api.createUser();
  await account.openProfileTab({ user });
  await account.tapButton('Edit profile');
  await app.takeScreenshot('edit-profile');
  await account.tapButton('Add photo');
  await app.pickPhoto(page.getByRole('button', { name: /library/i }), {
    name: 'me.jpg',
    mimeType: 'image/jpeg',
    buffer: await page.screenshot({ type: 'jpeg' }),
  });
  await expect(page.getByText('Our team checks every photo')).toBeVisible();
  await app.takeScreenshot('edit-profile-photo-pending');
  await account.tapButton('Close');
  await app.takeScreenshot('profile-photo-pending');
  await account.tapButton('Edit profile');

  await database.query(
    `WITH photo AS (UPDATE photos SET status = 'approved' WHERE user_id = $1 RETURNING id)
      UPDATE users SET photo_id = photo.id FROM photo WHERE users.id = $1`,
    [user.id],
  );
  await page.getByRole('radio', { name: 'Avocado' }).click();
  await account.tapButton('Save');
  await expect(page.getByText('Profile saved')).toBeVisible();
  await expect(page.getByText('Profile saved')).toBeHidden();
  await app.takeScreenshot('profile-with-photo');
});

test('another profile', async ({ account, app, api, page }) => {
  const user = await api.createUser();
  const follower = await api.createUser({ username: 'southside_taco_scout' });
  await account.openFollowerProfile(user, follower);
  await expect(page.getByText('No places yet')).toBeVisible();
  await app.takeScreenshot('other-profile-new');
  await account.tapButton('Follow');
  await account.tapButton(/^Follower/);
  await expect(page.getByRole('button', { name: user.username })).toBeVisible();
  await app.takeScreenshot('followers');
  await account.tapButton('Back');

  await account.tapButton('Report or block');
  await app.takeScreenshot('profile-menu');
  await account.tapButton('Report profile');
  await page.getByRole('radio', { name: 'Spam or advertising' }).click();
  await app.takeScreenshot('report');
  await account.tapButton('Send report');
  await account.tapButton('Report or block');
  await account.tapButton('Block this person');
  await app.takeScreenshot('block');
  await account.tapButton('Block');
  await expect(page.getByText('No followers yet')).toBeVisible();
  await app.takeScreenshot('followers-empty');
  await account.tapButton('Back');
  await account.tapButton('Blocked users');
  await expect(page.getByText('Unblock')).toBeVisible();
  await app.takeScreenshot('blocked');
});

test('a profile with contributions', async ({ account, app, api, page }) => {
  const user = await api.createUser();
  const follower = await api.createUser({ username: 'maya' });
  const { items } = await api.fetchJson('GET', '/restaurants', {
    params: { cityId: await api.getCityId('Austin') },
  });
  for (const { id } of items.slice(0, 4)) {
    await api.fetchJson('POST', '/recommendations', {
      user: follower,
      data: { restaurantId: id },
    });
  }
  await account.openFollowerProfile(user, follower);
  await expect(page.getByText(/^Recommends \d+ places/)).toBeVisible();
  await app.takeScreenshot('other-profile');
});

test('a price by someone who blocked the user', async ({
  account,
  app,
  api,
  page,
}) => {
  const [user, author] = [await api.createUser(), await api.createUser()];
  const { items } = await api.fetchJson('GET', '/restaurants', {
    params: { cityId: await api.getCityId('Austin') },
  });
  const restaurantId = items[0].id;
  await api.fetchJson('POST', '/price-reports', {
    user: author,
    data: {
      clientId: randomUUID(),
      restaurantId,
      dishName: 'Chilaquiles verdes',
      price: '9.50',
    },
  });
  await api.fetchJson('PUT', `/users/${user.id}/block`, { user: author });
  await app.openApp({ user });
  await app.restartApp(`/restaurants/${restaurantId}`);
  await account.tapButton(/Spotted by a local/);
  await account.tapButton(/^A local/);
  await app.takeScreenshot('unnamed-author-menu');
  await account.tapButton('Block this person');
  await account.tapButton('Block');
  await expect(page.getByText('Chilaquiles verdes')).toBeHidden();
});

test('a profile that is loading', async ({ account, app, api, page }) => {
  const [user, follower] = [await api.createUser(), await api.createUser()];
  await page.route(`${api.url}/users/${follower.id}`, () => {});
  await account.openFollowerProfile(user, follower);
  await app.takeScreenshot('profile-loading');
});

test('a profile that is gone', async ({ account, app, api, page }) => {
  const [user, follower] = [await api.createUser(), await api.createUser()];
  await failRequests(
    page,
    `${api.url}/users/${follower.id}`,
    404,
    'user_not_found',
  );
  await account.openFollowerProfile(user, follower);
  await expect(page.getByText('Profile not found')).toBeVisible();
  await app.takeScreenshot('profile-not-found');
});

for (const name of ['terms', 'privacy']) {
  test(`the ${name} page`, async ({ app, api, page }) => {
    await page.goto(`${api.url}/${name}`);
    await app.takeScreenshot(name);
  });
}
