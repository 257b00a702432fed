import { describe, expect, test } from 'vitest';
import { Photo } from '../../models/photo.js';
import { Report } from '../../models/report.js';
import { TeamAction } from '../../models/team-action.js';
import { submitProfilePhoto } from '../../modules/photos/profile-photos.js';
import { deleteAccount } from '../../modules/users/delete-account.js';
import {
  readNotice,
  TEAM_EMAIL,
  useConsoleApp,
} from '../../test/console-app.js';
import { createMember, createPrice } from '../../test/factories.js';
import { createListedRestaurant } from '../../test/foodlist-factories.js';
import {
  createPhoto,
  setPhotoStatus,
  SIDEWAYS_JPEG,
} from '../../test/photo-factories.js';
import { listTablesContaining } from '../../test/sign-in/database-text.js';

const { request, dependencies, signInAsTeam } = useConsoleApp();
const { mediaStorage } = dependencies;

const APPROVAL = { status: 'pending', decision: 'approved' };

async function createScene() {
  const author = await createMember({ username: 'theo_eats' });
  const { restaurant, list } = await createListedRestaurant();
  const photo = await createPhoto(restaurant, author, mediaStorage, {
    status: 'pending',
  });
  return { author, restaurant, list, photo, browser: await signInAsTeam() };
}

describe('photos', () => {
  test('the team can see a pending photo', async () => {
    const { photo, browser } = await createScene();
    await browser
      .get(`/photos/${photo.id}/full.jpg`)
      .expect(200)
      .expect('Content-Type', 'image/jpeg');
  });

  test('several are approved at once', async () => {
    const { author, photo, browser } = await createScene();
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
    const { photo, browser } = await createScene();
    await setPhotoStatus(photo.id, 'rejected', mediaStorage);
    const response = await browser.post('/photos/review', {
      ...APPROVAL,
      photoIds: photo.id,
    });
    expect(readNotice(response)).toBe(
      '0 photos approved; 1 already reviewed or deleted',
    );
  });

  test('approving with nothing selected says so', async () => {
    const browser = await signInAsTeam();
    expect(readNotice(await browser.post('/photos/review', APPROVAL))).toBe(
      'Select at least one photo.',
    );
  });
});

describe('reports', () => {
  test.each([
    'photo',
    'list',
    'restaurant',
    'meal',
    'profile',
    'profile_photo',
  ] as const)(
    'removing a reported %s takes it out of the app and closes its reports',
    async targetType => {
      const { author, restaurant, list, photo, browser } = await createScene();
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
      const { targetId, path, text, fields } = {
        photo: {
          targetId: photo.id,
          path: `/restaurants/${restaurant.id}`,
          text: photo.id,
        },
        list: {
          targetId: list.id,
          path: `/foodlists/${list.id}`,
          text: list.title,
        },
        restaurant: {
          targetId: restaurant.id,
          path: `/foodlists/${list.id}`,
          text: restaurant.name,
        },
        meal: {
          targetId: meal.id,
          path: `/restaurants/${restaurant.id}`,
          text: meal.dishName,
        },
        profile: {
          targetId: author.id,
          path: `/users/${author.id}`,
          text: author.username,
        },
        profile_photo: {
          targetId: author.id,
          path: `/users/${author.id}`,
          text: profilePhoto.id,
          fields: { photoId: profilePhoto.id },
        },
      }[targetType];
      await Report.create({ targetType, targetId, reason: 'other' });
      expect((await browser.get('/reports')).text).toContain(text);
      expect((await request().get(path)).text).toContain(text);

      await browser.post('/reports/remove-target', {
        targetType,
        targetId,
        ...fields,
      });

      expect((await request().get(path)).text).not.toContain(text);
      expect((await browser.get('/reports')).text).toContain('No open reports');
    },
  );

  test('a false price offers to ban its author, not a member who corrected it later', async () => {
    const { author, restaurant, browser } = await createScene();
    const { meal } = await createPrice(restaurant, { userId: author.id });
    await Report.create({
      targetType: 'meal',
      targetId: meal.id,
      reason: 'false_price',
    });
    await createPrice(restaurant, {
      userId: (await createMember()).id,
      price: '9.00',
    });
    expect((await browser.get('/reports')).text).toContain('Ban theo_eats');
  });

  test('closing leaves the target as it is', async () => {
    const { list, browser } = await createScene();
    const target = { targetType: 'list', targetId: list.id } as const;
    const report = await Report.create({ ...target, reason: 'spam' });
    await browser.post('/reports/close', target);
    expect((await report.reload()).status).toBe('closed');
    await request().get(`/foodlists/${list.id}`).expect(200);
  });
});

describe('bans', () => {
  test('a ban ends the member’s sessions', async () => {
    const member = await createMember();
    await (await signInAsTeam()).post(`/members/${member.id}/ban`);
    await request(member).get('/me').expect(401);
  });

  test('a ban can be lifted', async () => {
    const member = await createMember({ bannedAt: new Date() });
    await (await signInAsTeam()).post(`/members/${member.id}/unban`);
    await request().get(`/users/${member.id}`).expect(200);
  });

  test('a team member cannot be banned', async () => {
    const browser = await signInAsTeam();
    expect(
      readNotice(await browser.post(`/members/${browser.user.id}/ban`)),
    ).toContain('Revoke their role first');
  });
});

describe('the activity log', () => {
  test('shows what was done, to whom and by whom', async () => {
    const { author, browser } = await createScene();
    await browser.post(`/members/${author.id}/ban`);
    expect((await browser.get('/activity')).text).toMatch(
      /Member banned.*theo_eats.*team@fairplate.example.*\d\d:\d\d UTC/s,
    );
  });

  test('keeps its entries but no name or address of a deleted account', async () => {
    const { author, photo, browser } = await createScene();
    await browser.post('/photos/review', { ...APPROVAL, photoIds: photo.id });
    await browser.post(`/members/${author.id}/ban`);
    await deleteAccount(author.id, mediaStorage);
    await deleteAccount(browser.user.id, mediaStorage);
    for (const text of [author.username, browser.user.username, TEAM_EMAIL]) {
      expect(await listTablesContaining(text)).toEqual([]);
    }
    expect(await TeamAction.count()).toBe(3);
  });
});
