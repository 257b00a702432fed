import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { Block } from '../../models/block.js';
import { useTestApp } from '../../test/app.js';
import { setCurrentTime } from '../../test/database.js';
import {
  createCity,
  createUser,
  createPrice,
  createRestaurant,
} from '../../test/factories.js';
import {
  unpublishFoodlist,
  updateListItem,
} from '../../test/foodlist-edits.js';
import {
  createDraftList,
  createListedRestaurant,
  createPublishedList,
} from '../../test/foodlist-factories.js';

const { request } = useTestApp();

async function getFirstItem(list: { id: string }, user?: { token: string }) {
  return (await request(user).get(`/foodlists/${list.id}`).expect(200)).body
    .items[0];
}

describe('GET /foodlists', () => {
  it("lists a city's published lists with their pins", async () => {
    const { city, list, restaurant } = await createListedRestaurant();
    await createDraftList(city);
    await createListedRestaurant();

    const response = await request()
      .get('/foodlists')
      .query({ cityId: city.id })
      .expect(200);

    expect(response.body.items).toEqual([
      {
        id: list.id,
        title: 'Best tacos',
        official: true,
        fromThread: false,
        shareUrl: `https://fairplate.example/lists/${list.id}`,
        city: { id: city.id, name: 'Austin' },
        pins: [{ id: restaurant.id, lat: restaurant.lat, lng: restaurant.lng }],
        itemCount: 1,
        followerCount: 0,
        isFollowing: false,
        updatedAt: expect.any(String),
      },
    ]);
  });

  it('pages through lists that were published at the same time', async () => {
    setCurrentTime('2027-01-04T12:00:00Z');
    const city = await createCity();
    const restaurant = await createRestaurant(city);
    for (let index = 0; index < 22; index++) {
      await createPublishedList(city, [restaurant]);
    }

    const first = (await request().get('/foodlists').query({ cityId: city.id }))
      .body;
    const second = (
      await request()
        .get('/foodlists')
        .query({ cityId: city.id, cursor: first.nextCursor })
    ).body;

    expect(
      new Set([...first.items, ...second.items].map(list => list.id)).size,
    ).toBe(22);
    expect(second).toMatchObject({ items: { length: 2 }, nextCursor: null });
  });

  it('rejects a cursor that it did not issue', async () => {
    await request()
      .get('/foodlists')
      .query({ cityId: '1', cursor: 'abc' })
      .expect(422);
  });
});

describe('GET /foodlists/{id}', () => {
  it("shows a restaurant's cheapest meal with its label", async () => {
    const { list, restaurant } = await createListedRestaurant();
    await createPrice(restaurant, {
      dishName: 'Pozole',
      price: '9.00',
    });
    await createPrice(restaurant, { dishName: 'Tacos', price: '4.50' });

    expect(await getFirstItem(list)).toMatchObject({
      meal: {
        dishName: 'Tacos',
        currentPrice: '4.50',
        label: 'from_restaurant',
      },
      thread: null,
    });
  });

  it('shows the dish that the team chose instead of the cheapest', async () => {
    const { list, restaurant } = await createListedRestaurant();
    const { meal } = await createPrice(restaurant, {
      dishName: 'Pozole',
      price: '9.00',
    });
    await createPrice(restaurant, { dishName: 'Tacos', price: '4.50' });
    await updateListItem(list.id, restaurant.id, { mealId: meal.id });

    expect((await getFirstItem(list)).meal.dishName).toBe('Pozole');
  });

  it("shows the thread's price on a thread list", async () => {
    const { list, restaurant } = await createListedRestaurant({
      listFields: { fromThread: true },
    });
    await createPrice(restaurant);
    await updateListItem(list.id, restaurant.id, {
      dishName: 'Beef phở',
      threadPrice: '$8,5',
    });

    expect(await getFirstItem(list)).toMatchObject({
      meal: null,
      thread: { price: '8.50', dishName: 'Beef phở' },
    });
  });

  it('hides a price that only a blocked user spotted', async () => {
    const { list, restaurant } = await createListedRestaurant();
    const [viewer, blocked] = await Promise.all([createUser(), createUser()]);
    await Block.create({ blockerId: viewer.id, blockedId: blocked.id });
    await createPrice(restaurant, { dishName: 'Pozole', price: '9.00' });
    const { meal } = await createPrice(restaurant, {
      dishName: 'Tacos',
      price: '4.50',
      userId: blocked.id,
    });
    await updateListItem(list.id, restaurant.id, { mealId: meal.id });

    expect((await getFirstItem(list, viewer)).meal.dishName).toBe('Pozole');
  });

  it('omits a restaurant that is no longer active', async () => {
    const { list, restaurant } = await createListedRestaurant();
    await restaurant.update({ status: 'removed', removalReason: 'closed' });

    expect(await getFirstItem(list)).toBeUndefined();
  });

  it('responds with 404 for a draft', async () => {
    const draft = await createDraftList(await createCity());

    expect(
      (await request().get(`/foodlists/${draft.id}`).expect(404)).body.code,
    ).toBe('foodlist_not_found');
  });
});

describe('following a list', () => {
  it('counts concurrent follows by one user once', async () => {
    const { list } = await createListedRestaurant();
    const user = await createUser();

    await Promise.all(
      [1, 2, 3].map(() =>
        request(user).put(`/foodlists/${list.id}/follow`).expect(204),
      ),
    );

    expect((await request(user).get('/me/foodlists')).body.items).toMatchObject(
      [{ id: list.id, isFollowing: true, followerCount: 1 }],
    );
  });

  it('counts a repeated unfollow once', async () => {
    const { list } = await createListedRestaurant();
    const user = await createUser();
    await request(user).put(`/foodlists/${list.id}/follow`);

    await request(user).delete(`/foodlists/${list.id}/follow`).expect(204);
    await request(user).delete(`/foodlists/${list.id}/follow`).expect(204);

    expect(
      (await request(user).get(`/foodlists/${list.id}`)).body,
    ).toMatchObject({ isFollowing: false, followerCount: 0 });
  });

  it('omits an unpublished list from the saved lists', async () => {
    const { list } = await createListedRestaurant();
    const user = await createUser();
    await request(user).put(`/foodlists/${list.id}/follow`);
    await unpublishFoodlist(list.id);

    expect((await request(user).get('/me/foodlists')).body.items).toEqual([]);
  });

  it('responds with 404 for an unknown list', async () => {
    await request(await createUser())
      .put(`/foodlists/${randomUUID()}/follow`)
      .expect(404);
  });
});
