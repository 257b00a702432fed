import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { Follow } from '../../models/follow.js';
import { Report } from '../../models/report.js';
import { useTestApp } from '../../test/app.js';
import { createUser, createPrice } from '../../test/factories.js';
import { createListedRestaurant } from '../../test/foodlist-factories.js';
import { createPhoto } from '../../test/photo-factories.js';

const { request, dependencies } = useTestApp();

type User = Awaited<ReturnType<typeof createUser>>;

function blockUser(blocker: User, blocked: User) {
  return request(blocker).put(`/users/${blocked.id}/block`).expect(204);
}

function followUser(follower: User, followed: User) {
  return request(follower).put(`/users/${followed.id}/follow`);
}

async function createPair() {
  return {
    blocker: await createUser(),
    blocked: await createUser({ username: 'troll' }),
  };
}

describe('blocks', () => {
  it('ends only the follows between the two users', async () => {
    const { blocker, blocked } = await createPair();
    const friend = await createUser();
    await Promise.all([
      followUser(blocker, blocked),
      followUser(blocked, blocker),
      followUser(blocker, friend),
    ]);

    await blockUser(blocker, blocked);

    expect(await Follow.findAll()).toMatchObject([{ targetId: friend.id }]);
  });

  it('leaves no follow when one races the block', async () => {
    const pairs = await Promise.all(
      Array.from(
        { length: 10 },
        async () => [await createUser(), await createUser()] as const,
      ),
    );

    await Promise.all(
      pairs.flatMap(([first, second]) => [
        followUser(second, first),
        blockUser(first, second),
      ]),
    );

    expect(await Follow.count()).toBe(0);
  });

  it('hides each profile from the other', async () => {
    const { blocker, blocked } = await createPair();

    await blockUser(blocker, blocked);

    await request(blocker).get(`/users/${blocked.id}`).expect(404);
    await request(blocked).get(`/users/${blocker.id}`).expect(404);
  });

  it('stops the blocked user from following again', async () => {
    const { blocker, blocked } = await createPair();
    await blockUser(blocker, blocked);

    await followUser(blocked, blocker).expect(404);
  });

  it('lists a blocked user once, however often they are blocked', async () => {
    const { blocker, blocked } = await createPair();

    await blockUser(blocker, blocked);
    await blockUser(blocker, blocked);

    expect((await request(blocker).get('/me/blocks')).body.items).toMatchObject(
      [{ username: 'troll' }],
    );
  });

  it('shows the profile again after an unblock', async () => {
    const { blocker, blocked } = await createPair();
    await blockUser(blocker, blocked);

    await request(blocker).delete(`/users/${blocked.id}/block`).expect(204);

    await request(blocker).get(`/users/${blocked.id}`).expect(200);
  });

  it("hides the blocked user's name, unchecked price and photo in every query that returned them", async () => {
    const { blocker, blocked } = await createPair();
    const { city, restaurant, list } = await createListedRestaurant();
    const friend = await createUser();
    await followUser(blocked, friend);
    await followUser(friend, blocked);
    await createPrice(restaurant, {
      userId: blocked.id,
      dishName: 'Troll taco',
      price: '1.00',
    });
    const { meal } = await createPrice(restaurant, { userId: blocked.id });
    await createPrice(restaurant, { userId: friend.id });
    const photo = await createPhoto(
      restaurant,
      blocked,
      dependencies.mediaStorage,
    );
    const paths = [
      `/nearby?cityId=${city.id}`,
      `/nearby/meals?cityId=${city.id}`,
      `/restaurants?cityId=${city.id}`,
      `/restaurants/${restaurant.id}`,
      `/meals/${meal.id}`,
      `/search?cityId=${city.id}&query=taco`,
      `/foodlists/${list.id}`,
      `/users/${friend.id}/followers`,
      `/users/${friend.id}/following`,
    ];
    async function listPathsShowingBlockedUser() {
      const trace = new RegExp(`troll|${blocked.id}|${photo.id}`, 'i');
      const responses = await Promise.all(
        paths.map(path => request(blocker).get(path).expect(200)),
      );
      return paths.filter((_path, index) => trace.test(responses[index]!.text));
    }
    expect(await listPathsShowingBlockedUser()).toEqual(paths);

    await blockUser(blocker, blocked);

    expect(await listPathsShowingBlockedUser()).toEqual([]);
  });
});

describe('a user who was blocked first', () => {
  async function readPriceAsBlockedUser() {
    const { blocker, blocked } = await createPair();
    const { restaurant } = await createListedRestaurant();
    const { meal } = await createPrice(restaurant, { userId: blocker.id });
    await blockUser(blocker, blocked);
    const { body } = await request(blocked).get(`/meals/${meal.id}`);
    return { blocker, blocked, meal, entry: body.reports[0] };
  }

  it("is offered to block a price's unnamed author", async () => {
    const { entry } = await readPriceAsBlockedUser();

    expect(entry).toMatchObject({ user: null, canBlockAuthor: true });
  });

  it('blocks the author through the price', async () => {
    const { blocker, blocked, entry } = await readPriceAsBlockedUser();

    await request(blocked)
      .put(`/price-reports/${entry.id}/author-block`)
      .expect(204);

    expect((await request(blocked).get('/me/blocks')).body.items).toMatchObject(
      [{ id: blocker.id }],
    );
  });

  it('reports the author through the price', async () => {
    const { blocker, blocked, meal, entry } = await readPriceAsBlockedUser();

    await request(blocked)
      .post('/reports')
      .send({
        targetType: 'meal',
        targetId: meal.id,
        priceReportId: entry.id,
        reason: 'other',
      })
      .expect(204);

    expect(await Report.findOne()).toMatchObject({ authorId: blocker.id });
  });
});

describe('POST /reports', () => {
  function sendReport(user: User, report: object) {
    return request(user).post('/reports').send(report);
  }

  it('stores a report for each kind of target', async () => {
    const [reporter, author] = [await createUser(), await createUser()];
    const { restaurant, list } = await createListedRestaurant();
    const { meal } = await createPrice(restaurant);
    const photo = await createPhoto(
      restaurant,
      author,
      dependencies.mediaStorage,
    );
    await author.update({ photoId: photo.id });
    const reports = [
      { targetType: 'list', targetId: list.id, reason: 'misleading' },
      { targetType: 'meal', targetId: meal.id, reason: 'false_price' },
      { targetType: 'photo', targetId: photo.id, reason: 'privacy' },
      { targetType: 'profile', targetId: author.id, reason: 'impersonation' },
      { targetType: 'profile_photo', targetId: author.id, reason: 'offensive' },
      { targetType: 'restaurant', targetId: restaurant.id, reason: 'chain' },
    ];

    await Promise.all(
      reports.map(report => sendReport(reporter, report).expect(204)),
    );

    expect(
      await Report.findAll({
        where: { reporterId: reporter.id, status: 'open' },
        order: ['targetType'],
      }),
    ).toMatchObject(reports);
  });

  it('stores a repeated report once', async () => {
    const { blocker: reporter, blocked: target } = await createPair();
    const report = {
      targetType: 'profile',
      targetId: target.id,
      reason: 'spam',
    };

    await sendReport(reporter, report).expect(204);
    await sendReport(reporter, report).expect(204);

    expect(await Report.count()).toBe(1);
  });

  it('rejects a reason that does not fit the target', async () => {
    const user = await createUser();

    await sendReport(user, {
      targetType: 'profile',
      targetId: user.id,
      reason: 'chain',
    }).expect(422);
  });

  it('responds with 404 for a target that does not exist', async () => {
    await sendReport(await createUser(), {
      targetType: 'photo',
      targetId: randomUUID(),
      reason: 'spam',
    }).expect(404);
  });
});
