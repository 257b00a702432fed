import type { Request } from 'express';
import { describe, expect, test } from 'vitest';
import { runInTransaction } from '../../../database/connection.js';
import { Foodlist } from '../../../models/foodlist.js';
import { ListItem } from '../../../models/list-item.js';
import { MealCorrection } from '../../../models/meal-correction.js';
import { Report } from '../../../models/report.js';
import { TeamAction } from '../../../models/team-action.js';
import { readNotice, useConsoleApp } from '../../../test/console-app.js';
import {
  createCity,
  createPrice,
  createRestaurant,
  createUser,
} from '../../../test/factories.js';
import {
  createDraftList,
  createListedRestaurant,
  createPublishedList,
} from '../../../test/foodlist-factories.js';
import { createRestaurantWithWebsite } from '../../../test/menu-drafts.js';
import { createPhoto } from '../../../test/photo-factories.js';
import { consoleRoutes } from '../router.js';

const { dependencies, signInAsTeam } = useConsoleApp();

const OUTDATED_TEXT = 'This changed after you opened the page';
const formRoutes = consoleRoutes.filter(route => route.form);

function matchRoute(action: string) {
  const [match] = formRoutes.flatMap(route => {
    const result = new RegExp(
      `^${route.path.replace(/:(\w+)/g, '(?<$1>[0-9a-f-]+)')}$`,
    ).exec(action);
    return result ? { route, params: result.groups } : [];
  });
  return match!;
}

/** Creates records in every state that has a form, and returns the forms of their pages. */
async function listEveryForm() {
  const { city, restaurant, readWebsite, publish } =
    await createRestaurantWithWebsite(dependencies);
  await publish(await readWebsite());
  const draft = await readWebsite(
    'Falafel wrap 7.00',
    'Lamb gyro 9.00',
    'Lentil soup 5.00',
    'Kafta plate 11.00',
  );
  const [user] = await Promise.all([
    createUser(),
    createUser({ bannedAt: new Date() }),
  ]);
  const { meal } = await createPrice(restaurant, { userId: user.id });
  await MealCorrection.create({
    mealId: meal.id,
    userId: user.id,
    isByTeam: false,
    isWaiting: true,
    type: 'not_meal',
    dishName: meal.dishName,
    price: meal.currentPrice,
    observedAt: new Date(),
  });
  await createPhoto(restaurant, user, dependencies.mediaStorage, {
    status: 'pending',
  });
  await Report.create({
    targetType: 'profile',
    targetId: user.id,
    reason: 'spam',
  });
  await createRestaurant(city, { name: 'Casa Sol', status: 'pending' });
  await createRestaurant(city, {
    name: 'Burger Barn',
    status: 'pending',
    externalPlaceId: 'node/1',
    isSuspectedChain: true,
  });
  await createCity({ name: 'Round Rock' });
  const other = await createRestaurant(city, { name: 'Casa Luz' });
  const list = await createPublishedList(city, [restaurant, other]);
  await ListItem.update(
    { removedAt: new Date() },
    { where: { restaurantId: other.id } },
  );
  const draftList = await createDraftList(city);

  const ids = {
    restaurants: restaurant.id,
    meals: meal.id,
    members: user.id,
    foodlists: list.id,
    menus: draft.id,
  };
  const pagePaths = consoleRoutes
    .filter(
      ({ method, path }) => method === 'get' && !/:size|:index/.test(path),
    )
    .map(({ path }) =>
      path
        .replace(':id', ids[path.split('/')[1] as keyof typeof ids])
        .replace(':cityId', city.id),
    );
  const browser = await signInAsTeam();
  const forms = [];
  for (const path of [
    ...pagePaths,
    `/foodlists/${draftList.id}?query=casa`,
    `/restaurants/${restaurant.id}/merge?query=casa`,
  ]) {
    forms.push(...(await browser.listForms(path)));
  }
  return forms
    .filter(({ action }) => action !== '/sign-out')
    .map(form => ({ ...form, ...matchRoute(form.action) }));
}

describe('every form', () => {
  test('is defined by defineForm, except the card preview, which saves nothing', () => {
    const unguardedRoutes = consoleRoutes.filter(
      ({ method, form }) => method === 'post' && !form,
    );
    expect(unguardedRoutes.map(route => route.path)).toEqual([
      '/menus/drafts/:id/card',
    ]);
  });

  test('has a subject, unless it has a reason to have none', () => {
    const paths = formRoutes
      .filter(route => !route.form!.subject)
      .map(route => route.path);
    expect(new Set(paths)).toEqual(
      new Set([
        // These create records.
        '/foodlists/new',
        '/foodlists/from-post',
        '/foodlists/:id/items/:restaurantId/add',
        '/menus/new',
        '/restaurants/new',
        '/menus/websites/:cityId/read',
        // These check each row in runBatch.
        '/photos/review',
        '/pending-restaurants/groups',
        // A price report is immutable.
        '/price-reports/:id/delete',
      ]),
    );
  });

  test('is rendered with a submission id', async () => {
    const forms = (await listEveryForm()).filter(
      form => form.hiddenFields.submissionId,
    );
    expect(new Set(forms.map(form => form.route.path))).toEqual(
      new Set(formRoutes.map(route => route.path)),
    );
  });

  test('with a subject is rendered with its current version', async () => {
    const forms = (await listEveryForm()).filter(
      form => form.route.form!.subject,
    );
    for (const { action, route, params, hiddenFields } of forms) {
      const request = { params, body: hiddenFields } as Request;
      const version = await runInTransaction(transaction =>
        route.form!.subject!(request, transaction),
      );
      expect(hiddenFields.version, action).toBe(version);
    }
  });

  test('with a subject rejects another version', async () => {
    const forms = (await listEveryForm()).filter(
      form => form.route.form!.subject,
    );
    for (const { action, submit } of forms) {
      const response = await submit({ version: 'outdated' });
      expect(
        response.status === 303 ? readNotice(response) : response.text,
        action,
      ).toContain(OUTDATED_TEXT);
    }
  });
});

describe('an outdated page', () => {
  async function openPendingRestaurant(actionSuffix: string, attributes = {}) {
    const restaurant = await createRestaurant(await createCity(), {
      status: 'pending',
      ...attributes,
    });
    const browser = await signInAsTeam();
    return {
      restaurant,
      browser,
      form: await browser.openForm('/pending-restaurants', actionSuffix),
    };
  }

  test('does not list a restaurant that was rejected as a chain', async () => {
    const { restaurant, browser, form } =
      await openPendingRestaurant('/approve');
    await browser.post(`/restaurants/${restaurant.id}/remove`, {
      reason: 'chain',
    });

    expect(readNotice(await form.submit())).toContain(OUTDATED_TEXT);
    expect((await restaurant.reload()).status).toBe('removed');
  });

  test('does not list a rejected restaurant as part of a selection', async () => {
    const { restaurant, browser, form } = await openPendingRestaurant(
      '/groups',
      { externalPlaceId: 'node/1', isSuspectedChain: true },
    );
    await browser.post(`/restaurants/${restaurant.id}/remove`, {
      reason: 'chain',
    });

    await form.submit({ decision: 'approved', restaurantIds: restaurant.id });

    expect((await restaurant.reload()).status).toBe('removed');
  });

  test('applies only one of two concurrent decisions', async () => {
    const { browser, form } = await openPendingRestaurant('/approve');
    const rejection = await browser.openForm('/pending-restaurants', '/remove');

    await Promise.all([form.submit(), rejection.submit()]);

    expect(
      await TeamAction.count({ where: { actorId: browser.user.id } }),
    ).toBe(1);
  });

  test('does not close a report that arrived since', async () => {
    const { list } = await createListedRestaurant();
    const target = { targetType: 'list', targetId: list.id } as const;
    await Report.create({ ...target, reason: 'spam' });
    const form = await (await signInAsTeam()).openForm('/reports', '/close');
    await Report.create({ ...target, reason: 'offensive' });

    await form.submit();

    expect(await Report.scope('open').count()).toBe(2);
  });

  test('keeps the typed text beside the saved value', async () => {
    const list = await createDraftList(await createCity());
    const form = await (
      await signInAsTeam()
    ).openForm(`/foodlists/${list.id}`, list.id);
    await list.update({ title: 'Their title' });

    const { text } = await form
      .submit({ title: 'My title', kind: 'official' })
      .expect(409);

    expect(text).toMatch(/value="My title".*Now saved: Their title/s);
  });
});

describe('a double submit', () => {
  async function openNewList() {
    const city = await createCity();
    await createRestaurant(city);
    const form = await (
      await signInAsTeam()
    ).openForm('/foodlists/new', '/new');
    return (title = 'Best tacos') =>
      form.submit({ title, kind: 'official', cityId: city.id });
  }

  test('creates one list', async () => {
    const submit = await openNewList();
    await Promise.all([submit(), submit(), submit()]);
    expect(await Foodlist.count()).toBe(1);
  });

  test('responds as the first request did', async () => {
    const submit = await openNewList();
    const [first, second] = await Promise.all([submit(), submit()]);
    expect([second.get('Location'), readNotice(second)]).toEqual([
      first.get('Location'),
      'List created',
    ]);
  });

  test('is not reported as an outdated page', async () => {
    await createUser();
    const form = await (await signInAsTeam()).openForm('/members', '/ban');
    await form.submit();
    expect(readNotice(await form.submit())).toBe('Member banned');
  });

  test('with other values is a new submission', async () => {
    const submit = await openNewList();
    await submit('Best tacos');
    await submit('Best pizza');
    expect(await Foodlist.count()).toBe(2);
  });
});
