import { describe, expect, test, vi } from 'vitest';
import { deleteAccount } from '../../commands/delete-account.js';
import { runInTransaction } from '../../database/connection.js';
import { City } from '../../models/city.js';
import { Photo } from '../../models/photo.js';
import { createReport } from '../../modules/moderation/reports.js';
import { Report } from '../../models/report.js';
import { TeamAction } from '../../models/team-action.js';
import { saveIdentity } from '../../modules/auth/identities.js';
import { submitProfilePhoto } from '../../modules/photos/profile-photos.js';
import {
  readNotice,
  TEAM_EMAIL,
  useConsoleApp,
} from '../../test/console-app.js';
import {
  createUser,
  createPrice,
  createRestaurant,
} from '../../test/factories.js';
import { createListedRestaurant } from '../../test/foodlist-factories.js';
import {
  createPhoto,
  setPhotoStatus,
  SIDEWAYS_JPEG,
} from '../../test/photo-factories.js';
import { listTablesContaining } from '../../test/sign-in/database-text.js';
import { EMAIL, PHONE } from '../../test/sign-in/flows.js';

const { request, dependencies, signInAsTeam } = useConsoleApp();
const { mediaStorage } = dependencies;

const LOG_FAILURE = new Error('team_actions is not writable');
const APPROVAL = { decision: 'approved' };

async function createFixture() {
  const author = await createUser({ username: 'theo_eats' });
  const { restaurant, list } = await createListedRestaurant();
  const photo = await createPhoto(restaurant, author, mediaStorage, {
    status: 'pending',
  });
  return { author, restaurant, list, photo, browser: await signInAsTeam() };
}

describe('photos', () => {
  test('the team can see a pending photo', async () => {
    const { photo, browser } = await createFixture();
    await browser
      .get(`/photos/${photo.id}/full.jpg`)
      .expect(200)
      .expect('Content-Type', 'image/jpeg');
  });

  test('several are approved at once', async () => {
    const { author, photo, browser } = await createFixture();
    const profilePhoto = await submitProfilePhoto(
      author.id,
      SIDEWAYS_JPEG,
      mediaStorage,
    );
    await browser.post('/photos/review', {
      ...APPROVAL,
      photoIds: [photo.id, profilePhoto.id],
    });
    expect(await Photo.count({ where: { status: 'approved' } })).toBe(2);
  });

  test('a stale page does not undo a teammate’s rejection', async () => {
    const { photo, browser } = await createFixture();
    const form = await browser.openForm('/photos', '/review');
    await setPhotoStatus(photo.id, 'rejected', mediaStorage);
    const response = await form.submit({ ...APPROVAL, photoIds: photo.id });
    expect(readNotice(response)).toBe(
      '0 photos approved; 1 already reviewed or deleted',
    );
  });

  test('a selection skips the photos of a user who was banned since', async () => {
    const { author, photo, browser } = await createFixture();
    const form = await browser.openForm('/photos?selected=all', '/review');
    await browser.post(`/members/${author.id}/ban`);
    await form.submit({ ...APPROVAL, photoIds: photo.id });
    expect(await Photo.count({ where: { status: 'approved' } })).toBe(0);
  });

  test('a rejected photo is not approved past the limit of five', async () => {
    const { author, restaurant, photo, browser } = await createFixture();
    await setPhotoStatus(photo.id, 'rejected', mediaStorage);
    for (let index = 0; index < 5; index++) {
      await createPhoto(restaurant, author, mediaStorage);
    }
    const response = await browser.post('/photos/review', {
      ...APPROVAL,
      photoIds: photo.id,
    });
    expect(readNotice(response)).toBe(
      '0 photos approved; 1 left, since a member can have only 5 of a restaurant',
    );
  });

  test('approving with nothing selected renders an error notice', async () => {
    const browser = await signInAsTeam();
    expect(readNotice(await browser.post('/photos/review', APPROVAL))).toBe(
      'Select at least one photo.',
    );
  });
});

const TARGET_TYPES = [
  'photo',
  'list',
  'restaurant',
  'meal',
  'profile',
  'profile_photo',
] as const;

/** Reports a target of `targetType`, which the API's response to `path` shows as `text`. */
async function createReportedTarget(targetType: (typeof TARGET_TYPES)[number]) {
  const { author, restaurant, list, photo, browser } = await createFixture();
  const { meal } = await createPrice(restaurant, { userId: author.id });
  const profilePhoto = await submitProfilePhoto(
    author.id,
    SIDEWAYS_JPEG,
    mediaStorage,
  );
  await browser.post('/photos/review', {
    ...APPROVAL,
    photoIds: [photo.id, profilePhoto.id],
  });
  const restaurantPath = `/restaurants/${restaurant.id}`;
  const listPath = `/foodlists/${list.id}`;
  const profilePath = `/users/${author.id}`;
  const [targetId, path, text] = (
    {
      photo: [photo.id, restaurantPath, photo.id],
      list: [list.id, listPath, list.title],
      restaurant: [restaurant.id, listPath, restaurant.name],
      meal: [meal.id, restaurantPath, meal.dishName],
      profile: [author.id, profilePath, author.username],
      profile_photo: [author.id, profilePath, profilePhoto.id],
    } as const
  )[targetType];
  await Report.create({ targetType, targetId, reason: 'other' });
  const removeTarget = () =>
    browser.post('/reports/remove-target', {
      targetType,
      targetId,
      ...(targetType === 'profile_photo' && { photoId: profilePhoto.id }),
    });
  return { browser, path, text, removeTarget };
}

describe('reports', () => {
  test.each(TARGET_TYPES)(
    'removing a reported %s hides it from the API',
    async targetType => {
      const { path, text, removeTarget } =
        await createReportedTarget(targetType);
      expect((await request().get(path)).text).toContain(text);

      await removeTarget();

      expect((await request().get(path)).text).not.toContain(text);
    },
  );

  test.each(TARGET_TYPES)(
    'removing a reported %s closes its reports',
    async targetType => {
      const { browser, text, removeTarget } =
        await createReportedTarget(targetType);
      expect((await browser.get('/reports')).text).toContain(text);

      await removeTarget();

      expect((await browser.get('/reports')).text).toContain('No open reports');
    },
  );

  test('a false price shows its author, not the reporter who corrected it first', async () => {
    const { author, restaurant, browser } = await createFixture();
    const reporter = await createUser();
    const { meal } = await createPrice(restaurant, { userId: author.id });
    await createPrice(restaurant, { userId: reporter.id, price: '9.00' });
    await createReport(reporter.id, {
      targetType: 'meal',
      targetId: meal.id,
      reason: 'false_price',
      note: 'It was never this cheap',
    });
    const { text } = await browser.get('/reports');
    expect(text).toMatch(
      /Migas plate, \$7\.25.*never this cheap.*Ban theo_eats/s,
    );
    expect(text).not.toContain(`Ban ${reporter.username}`);
  });

  test('an offensive username is shown as reported after a rename', async () => {
    const { author, browser } = await createFixture();
    await createReport((await createUser()).id, {
      targetType: 'profile',
      targetId: author.id,
      reason: 'offensive_username',
      note: null,
    });
    await author.update({ username: 'theo_renamed' });
    expect((await browser.get('/reports')).text).toContain(
      'Reported as <strong>theo_eats</strong>',
    );
  });

  test('a duplicate report links to Merge', async () => {
    const { restaurant, browser } = await createFixture();
    await Report.create({
      targetType: 'restaurant',
      targetId: restaurant.id,
      reason: 'duplicate',
    });
    expect((await browser.get('/reports')).text).toContain(
      `href="/admin/restaurants/${restaurant.id}/merge"`,
    );
  });

  test('merging closes the duplicate report', async () => {
    const { restaurant, browser } = await createFixture();
    const duplicate = await createRestaurant(
      (await City.findByPk(restaurant.cityId))!,
    );
    const report = await Report.create({
      targetType: 'restaurant',
      targetId: duplicate.id,
      reason: 'duplicate',
    });
    await browser.post(`/restaurants/${duplicate.id}/merge`, {
      survivorId: restaurant.id,
    });
    expect((await report.reload()).status).toBe('closed');
  });

  test('closing leaves the target as it is', async () => {
    const { list, browser } = await createFixture();
    const target = { targetType: 'list', targetId: list.id } as const;
    const report = await Report.create({ ...target, reason: 'spam' });
    await browser.post('/reports/close', target);
    expect((await report.reload()).status).toBe('closed');
    await request().get(`/foodlists/${list.id}`).expect(200);
  });
});

describe('bans', () => {
  test('a ban ends the user’s sessions', async () => {
    const user = await createUser();
    await (await signInAsTeam()).post(`/members/${user.id}/ban`);
    await request(user).get('/me').expect(401);
  });

  test('a ban can be lifted', async () => {
    const user = await createUser({ bannedAt: new Date() });
    await (await signInAsTeam()).post(`/members/${user.id}/unban`);
    await request().get(`/users/${user.id}`).expect(200);
  });

  test.each(['ban', 'delete'])(
    '%s is rejected for a team member',
    async action => {
      const browser = await signInAsTeam();
      expect(
        readNotice(await browser.post(`/members/${browser.user.id}/${action}`)),
      ).toContain('Revoke their role first');
    },
  );
});

describe('deletion on request', () => {
  test.each([
    ['Ana@Example.test', { provider: 'email', subject: EMAIL, email: EMAIL }],
    [
      '+1 (512) 555-0123',
      { provider: 'whatsapp', subject: PHONE, phone: PHONE },
    ],
  ] as const)('the user who writes from %s is found', async (query, claims) => {
    await saveIdentity((await createUser({ username: 'ana_eats' })).id, claims);
    const browser = await signInAsTeam();
    expect((await browser.get('/members').query({ query })).text).toContain(
      'ana_eats',
    );
  });

  test('a banned user’s account is deleted', async () => {
    const user = await createUser({ bannedAt: new Date() });
    await (await signInAsTeam()).post(`/members/${user.id}/delete`);
    expect(await listTablesContaining(user.id)).toEqual([]);
  });
});

describe('the activity log', () => {
  test('shows what was done, to whom and by whom', async () => {
    const { author, browser } = await createFixture();
    await browser.post(`/members/${author.id}/ban`);
    expect((await browser.get('/activity')).text).toMatch(
      /Member banned.*theo_eats.*team@fairplate.example.*\d\d:\d\d UTC/s,
    );
  });

  test('a ban that cannot be logged does not happen', async () => {
    const { author, browser } = await createFixture();
    vi.spyOn(TeamAction, 'create').mockRejectedValue(LOG_FAILURE);
    await browser.post(`/members/${author.id}/ban`);
    await request(author).get('/me').expect(200);
  });

  test('a list edit that cannot be logged does not happen', async () => {
    const { list, browser } = await createFixture();
    vi.spyOn(TeamAction, 'create').mockRejectedValue(LOG_FAILURE);
    await browser.post(`/foodlists/${list.id}/unpublish`);
    await request().get(`/foodlists/${list.id}`).expect(200);
  });

  async function deleteLoggedAccounts() {
    const { author, photo, browser } = await createFixture();
    await browser.post('/photos/review', { ...APPROVAL, photoIds: photo.id });
    await browser.post(`/members/${author.id}/ban`);
    await runInTransaction(transaction =>
      deleteAccount(author.id, mediaStorage, transaction),
    );
    await runInTransaction(transaction =>
      deleteAccount(browser.user.id, mediaStorage, transaction),
    );
    return [author.username, browser.user.username, TEAM_EMAIL];
  }

  test('keeps no name or email address of a deleted account', async () => {
    const personalTexts = await deleteLoggedAccounts();
    for (const text of personalTexts) {
      expect(await listTablesContaining(text)).toEqual([]);
    }
  });

  test('keeps the entries of a deleted account', async () => {
    await deleteLoggedAccounts();

    expect(await TeamAction.count()).toBe(3);
  });
});
