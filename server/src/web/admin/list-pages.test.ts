import { describe, expect, test } from 'vitest';
import { ListItem } from '../../models/list-item.js';
import { User } from '../../models/user.js';
import { TEAM_EMAIL, useConsoleApp } from '../../test/console-app.js';
import {
  createCity,
  createPrice,
  createRestaurant,
  createUser,
} from '../../test/factories.js';
import { createListedRestaurants } from '../../test/foodlist-factories.js';

const { signInAsTeam } = useConsoleApp();

async function getPageText(path: string) {
  const browser = await signInAsTeam();
  return (await browser.get(path).expect(200)).text;
}

describe('the user list', () => {
  test('treats an underscore in the query as text', async () => {
    await createUser({ username: 'ana_eats' });
    await createUser({ username: 'anaxeats' });

    const text = await getPageText('/members?query=ANA_');

    expect(new Set(text.match(/ana.eats/g))).toEqual(new Set(['ana_eats']));
  });

  test('includes the exact username among too many matches', async () => {
    await User.bulkCreate(
      Array.from({ length: 300 }, (_, index) => ({ username: `ana_${index}` })),
    );
    const { id } = await createUser({ username: 'Ana' });

    expect(await getPageText('/members?query=ana')).toContain(id);
  });

  test('filters by group', async () => {
    await createUser({ username: 'banned_user', bannedAt: new Date() });
    await createUser({ username: 'active_user' });

    const text = await getPageText('/members?group=banned');

    expect(new Set(text.match(/(banned|active)_user/g))).toEqual(
      new Set(['banned_user']),
    );
  });

  test("shows a team member's email address", async () => {
    expect(await getPageText('/members?group=team')).toContain(TEAM_EMAIL);
  });
});

test('the restaurant search matches words across the name and the address', async () => {
  const city = await createCity();
  await createRestaurant(city, { name: 'Casa Luz', address: '14 Pecan Row' });
  await createRestaurant(city, { name: 'Casa Sol', address: '2 Elm Street' });

  const text = await getPageText('/restaurants?query=casa+pecan');

  expect(text.match(/Casa \w+/g)).toEqual(['Casa Luz']);
});

describe('the restaurant list', () => {
  test('counts each restaurant’s prices', async () => {
    const restaurant = await createRestaurant(await createCity());
    await createPrice(restaurant);
    await createPrice(restaurant, { dishName: 'Burrito' });

    expect(await getPageText('/restaurants')).toContain('2 prices');
  });

  test('filters by having a website and no prices', async () => {
    const city = await createCity();
    const website = 'https://restaurant.example';
    await createRestaurant(city, { name: 'Casa Luz', website });
    await createRestaurant(city, { name: 'Casa Sol' });
    await createPrice(
      await createRestaurant(city, { name: 'Casa Mar', website }),
    );

    expect(
      (await getPageText('/restaurants?needsMenu=true')).match(/Casa \w+/g),
    ).toEqual(['Casa Luz']);
  });

  test('filters by city', async () => {
    const city = await createCity();
    await createRestaurant(city, { name: 'Casa Luz' });
    await createRestaurant(await createCity(), { name: 'Casa Sol' });

    expect(
      (await getPageText(`/restaurants?cityId=${city.id}`)).match(/Casa \w+/g),
    ).toEqual(['Casa Luz']);
  });
});

test('the Foodlist search does not count a removed restaurant', async () => {
  const { restaurants } = await createListedRestaurants(3);
  await restaurants[0]!.update({ status: 'removed' });

  expect(await getPageText('/foodlists')).toContain('Austin · 2 places');
});

test('the Foodlist search counts the items that are not removed', async () => {
  const { restaurants } = await createListedRestaurants(3);
  await ListItem.update(
    { removedAt: new Date() },
    { where: { restaurantId: restaurants[0]!.id } },
  );

  expect(await getPageText('/foodlists')).toContain('Austin · 2 places');
});
