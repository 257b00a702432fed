import { expect, test } from './accountFixtures';
import { createPhoneNumber, createUsername } from './support/AccountDriver';
import { loseResponses } from './support/requests';

test('a new user signs in by WhatsApp and returns to the action that asked for it', async ({
  account,
  app,
  page,
}) => {
  const phoneNumber = createPhoneNumber();
  await app.openApp();
  await page.getByRole('button', { name: 'Add a meal, menu or place' }).click();

  await account.tapButton('Continue with WhatsApp');
  await account.submitPhoneNumber(phoneNumber);
  await account.enterLoggedCode(`+1${phoneNumber}`);
  await account.submitUsername(createUsername());

  await expect(page.getByText('Snap menu')).toBeVisible();
});

test('email, Google and Apple reach one account through one proven address', async ({
  account,
  page,
}) => {
  const username = createUsername();
  const email = `${username}@gmail.com`;
  const profileHeading = page.getByRole('heading', { name: username });
  await account.openProfileTab({ appleEmail: email });
  await account.chooseProvider('email');
  await account.submitEmail(email);
  await account.enterLoggedCode(email);
  await account.submitUsername(username);
  await expect(profileHeading).toBeVisible();

  await account.signOut();
  await account.chooseProvider('Google');
  await page.frameLocator('iframe').getByLabel('Another account').fill(email);
  await page
    .frameLocator('iframe')
    .getByRole('button', { name: 'Continue' })
    .click();
  await expect(profileHeading).toBeVisible();

  await account.signOut();
  await account.chooseProvider('Apple');
  await expect(profileHeading).toBeVisible();
});

test('signing out revokes the token', async ({ account, api, page }) => {
  const user = await api.createUser();
  await account.openProfileTab({ user });

  await account.signOut();

  await expect(page.getByText('Become an Explorer')).toBeVisible();
  await expect
    .poll(async () => (await api.sendRequest('GET', '/me', { user })).status())
    .toBe(401);
});

test('a blocked follower disappears until unblocked', async ({
  account,
  api,
  page,
}) => {
  const [user, follower] = [await api.createUser(), await api.createUser()];
  await account.openFollowerProfile(user, follower);

  await account.tapButton('Report or block');
  await account.tapButton('Block this person');
  await account.tapButton('Block');

  await expect(page.getByText('No followers yet')).toBeVisible();
  await account.tapButton('Back');
  await account.tapButton('Blocked users');
  await account.tapButton(`Unblock ${follower.username}`);
  await expect(page.getByText('You haven’t blocked anyone')).toBeVisible();
});

test('Acceptance check 11: deleting the account signs the user out, and their profile is not found', async ({
  account,
  api,
  page,
}) => {
  const user = await api.createUser();
  await account.openProfileTab({ user });

  await account.tapButton('Delete account');
  await page.getByLabel('Type DELETE to confirm').fill('DELETE');
  await account.tapButton('Delete my account');

  await expect(page.getByText('Become an Explorer')).toBeVisible();
  expect((await api.sendRequest('GET', `/users/${user.id}`)).status()).toBe(
    404,
  );
});

test('a city chosen in Edit profile is saved with the typed username', async ({
  account,
  api,
  page,
}) => {
  const username = createUsername();
  await account.openProfileTab({ user: await api.createUser() });
  await account.tapButton('Edit profile');
  await page.getByLabel('Username').fill(username);

  await account.tapButton(/^City:/);
  await account.tapButton(/^Lisbon/);

  await account.tapButton('Save');

  await expect(page.getByText('Explorer in Lisbon')).toBeVisible();
  await expect(page.getByRole('heading', { name: username })).toBeVisible();
});

test("a guest's report is sent once they have signed in", async ({
  account,
  app,
  page,
}) => {
  const username = createUsername();
  await app.openApp({ appleEmail: `${username}@example.com` });
  await app.getTab('Foodlists').click();
  await page.getByTestId('foodlist-card').first().click();
  await account.tapButton('Report this list');
  await page.getByRole('radio', { name: 'Spam or advertising' }).click();
  await account.tapButton('Send report');

  await account.tapButton('Continue with Apple');
  await account.submitUsername(username);

  await expect(page.getByText('Our team will take a look')).toBeVisible();
});

test('Use my location in Edit profile saves the city of the position', async ({
  account,
  api,
  page,
}) => {
  await account.openProfileTab({
    user: await api.createUser(),
    city: 'Mumbai',
  });
  await account.tapButton('Edit profile');
  await account.tapButton(/^City:/);

  await account.tapButton(/^Use my location/);
  await account.tapButton('Save');

  await expect(page.getByText('Explorer in Mumbai')).toBeVisible();
});

test('My prices closes when the session has ended', async ({
  account,
  api,
  page,
}) => {
  const user = await api.createUser();
  await account.openProfileTab({ user });
  await account.tapButton('My prices');
  await expect(page.getByRole('heading', { name: 'My prices' })).toBeVisible();

  await api.fetchJson('DELETE', '/auth/sessions', { user });

  await expect(page.getByRole('heading', { name: 'My prices' })).toBeHidden();
  await expect(page.getByText('Become an Explorer')).toBeVisible();
});

test('a deletion whose response is lost is still confirmed', async ({
  account,
  api,
  page,
}) => {
  await account.openProfileTab({ user: await api.createUser() });
  await loseResponses(page, 'DELETE', `${api.url}/me`);

  await account.tapButton('Delete account');
  await page.getByLabel('Type DELETE to confirm').fill('DELETE');
  await account.tapButton('Delete my account');

  await expect(page.getByText('Your account has been deleted.')).toBeVisible();
});

test('a registration whose response is lost signs in on the next tap', async ({
  account,
  api,
  page,
}) => {
  const username = createUsername();
  await account.openProfileTab({ appleEmail: `${username}@example.com` });
  await account.chooseProvider('Apple');
  await loseResponses(page, 'POST', `${api.url}/auth/registrations`);
  await account.submitUsername(username);
  await expect(page.getByRole('alert')).toContainText('offline');
  await page.unrouteAll();

  await account.tapButton('Create account');

  await expect(page.getByRole('heading', { name: username })).toBeVisible();
});
