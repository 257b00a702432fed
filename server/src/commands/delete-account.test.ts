import { Op } from 'sequelize';
import { expect, it } from 'vitest';
import { runInTransaction } from '../database/connection.js';
import { createAppleProvider } from '../integrations/sign-in/apple.js';
import { Report } from '../models/report.js';
import { User } from '../models/user.js';
import { saveIdentity } from '../modules/auth/identities.js';
import { lockRestaurants } from '../modules/restaurant-changes/queries.js';
import { useTestApp } from '../test/app.js';
import { expectDerivedDataToMatchSources } from '../test/consistency.js';
import { waitForBlockedQueries } from '../test/database.js';
import { runDueJobs } from '../test/due-jobs.js';
import {
  createCity,
  createPrice,
  createRestaurant,
  createUser,
} from '../test/factories.js';
import {
  createListedRestaurant,
  createVote,
} from '../test/foodlist-factories.js';
import {
  createPhoto,
  listMediaFiles,
  SIDEWAYS_JPEG,
} from '../test/photo-factories.js';
import { startAppleServer } from '../test/sign-in/apple-server.js';
import { listTablesContaining } from '../test/sign-in/database-text.js';
import { createSignInFlows, EMAIL, PHONE } from '../test/sign-in/flows.js';

const { request, dependencies } = useTestApp();
const { signInWithWhatsApp, signInWithEmail, startEmailSignIn, register } =
  createSignInFlows(request);

type SignedInUser = Awaited<ReturnType<typeof createUser>>;

function deleteAccount(user: { token: string }) {
  return request(user).delete('/me').expect(204);
}

/** Gives `user` a row in every table that a user can reach. */
async function addActivity(user: SignedInUser) {
  const { city, restaurant, list, item } = await createListedRestaurant();
  const [friend, blocked] = [await createUser(), await createUser()];
  const price = {
    restaurantId: restaurant.id,
    dishName: 'Migas plate',
    price: '7.25',
  };
  await request(user)
    .post('/price-reports')
    .send({ ...price, clientId: 'first' })
    .expect(201);
  await request(friend)
    .post('/price-reports')
    .send({ ...price, clientId: 'second' })
    .expect(201);
  await createPrice(restaurant, {
    userId: user.id,
    dishName: 'Taco',
    price: '3.00',
  });
  await createRestaurant(city, { createdBy: user.id, status: 'pending' });
  await createVote(item, user, 1);
  await createVote(item, friend, 1);
  await createPhoto(restaurant, user, dependencies.mediaStorage);
  await request(user)
    .put('/me/photo')
    .attach('photo', SIDEWAYS_JPEG, 'me.jpg')
    .expect(200);
  await request(user).put(`/foodlists/${list.id}/follow`).expect(204);
  await request(user).put(`/users/${friend.id}/follow`).expect(204);
  await request(friend).put(`/users/${user.id}/follow`).expect(204);
  await request(user).put(`/users/${blocked.id}/block`).expect(204);
  await request(user)
    .post('/reports')
    .send({ targetType: 'list', targetId: list.id, reason: 'spam' })
    .expect(204);
  await request(friend)
    .post('/reports')
    .send({ targetType: 'profile', targetId: user.id, reason: 'spam' })
    .expect(204);
  return { restaurant, list, friend };
}

async function deleteActiveUser() {
  const user = await createUser();
  const activity = await addActivity(user);
  await deleteAccount(user);
  return activity;
}

it('Acceptance check 11: revokes the session', async () => {
  const user = await createUser();

  await deleteAccount(user);

  await request(user).get('/me').expect(401);
});

it('Acceptance check 11: the profile is not found', async () => {
  const user = await createUser();

  await deleteAccount(user);

  await request().get(`/users/${user.id}`).expect(404);
});

it("leaves the user's email, phone and username in no table", async () => {
  const { token } = (await register(await signInWithEmail(), 'ana_eats')).body;
  const user = Object.assign((await User.findOne())!, { token });
  await saveIdentity(user.id, {
    provider: 'whatsapp',
    subject: PHONE,
    phone: PHONE,
  });
  await signInWithWhatsApp();
  await startEmailSignIn();
  await addActivity(user);
  const listTables = () =>
    Promise.all([EMAIL, PHONE.slice(1), 'ana_eats'].map(listTablesContaining));
  expect(await listTables()).toEqual([
    ['public.identities', 'public.one_time_tokens'],
    ['public.identities'],
    ['public.reports', 'public.users'],
  ]);

  await deleteAccount(user);

  expect(await listTables()).toEqual([[], [], []]);
});

it('keeps the prices, with their labels and without the name', async () => {
  const { restaurant } = await deleteActiveUser();

  expect(
    (await request().get(`/restaurants/${restaurant.id}`)).body.meals,
  ).toMatchObject([
    { dishName: 'Taco', label: 'spotted', spottedBy: null },
    { dishName: 'Migas plate', label: 'verified' },
  ]);
});

it("succeeds together with an Undo that reverts the label to the user's price", async () => {
  const restaurant = await createRestaurant(await createCity());
  const [user, friend] = [await createUser(), await createUser()];
  await createPrice(restaurant, { userId: user.id, price: '5.00' });
  const { report } = await createPrice(restaurant, {
    userId: friend.id,
    price: '6.00',
  });

  // Deadlock: the report's deletion locks the restaurant and then the user, the account's deletion the reverse.
  const pendingStatuses = await runInTransaction(async transaction => {
    await lockRestaurants([restaurant.id], transaction);
    const undo = request(friend)
      .delete(`/price-reports/${report.id}`)
      .then(({ status }) => status);
    await waitForBlockedQueries(1);
    const deletion = request(user)
      .delete('/me')
      .then(({ status }) => status);
    await waitForBlockedQueries(2);
    return [undo, deletion];
  });

  expect(await Promise.all(pendingStatuses)).toEqual([204, 204]);
  await expectDerivedDataToMatchSources();
});

it('removes the photo files', async () => {
  const filesBefore = listMediaFiles(dependencies.config.mediaDirectory);

  await deleteActiveUser();

  expect(listMediaFiles(dependencies.config.mediaDirectory)).toEqual(
    filesBefore,
  );
});

it("removes the user's votes, photo and follow from lists and summaries", async () => {
  const { list, restaurant } = await deleteActiveUser();

  expect((await request().get(`/foodlists/${list.id}`)).body).toMatchObject({
    followerCount: 0,
    items: [{ netVotes: 1 }],
  });
  expect(
    (await request().get('/restaurants').query({ cityId: restaurant.cityId }))
      .body.items,
  ).toMatchObject([{ netVotes: 1, thumbnailUrl: null }]);
  await expectDerivedDataToMatchSources();
});

it('ends the follows in both directions', async () => {
  const { friend } = await deleteActiveUser();

  expect((await request(friend).get('/me')).body).toMatchObject({
    followerCount: 0,
    followingCount: 0,
  });
});

it("anonymises the user's reports", async () => {
  await deleteActiveUser();

  expect(await Report.findAll({ where: { targetType: 'list' } })).toMatchObject(
    [{ targetType: 'list', reporterId: null }],
  );
});

it('deletes the reports about the user', async () => {
  await deleteActiveUser();

  expect(
    await Report.count({ where: { targetType: { [Op.ne]: 'list' } } }),
  ).toBe(0);
});

it('lets the same number start a new account with the same username', async () => {
  await deleteAccount((await register(await signInWithWhatsApp())).body);

  await register(await signInWithWhatsApp()).expect(201);
});

it('revokes the Apple token in a job, so that the deletion does not wait for Apple', async () => {
  const server = await startAppleServer();
  dependencies.signIn.apple = createAppleProvider(server.options);
  const credential = await server.createCredential();
  const user = (
    await register(await request().post('/auth/apple').send(credential))
  ).body;

  await deleteAccount(user);
  expect(server.revokedTokens).toEqual([]);
  await runDueJobs(dependencies);

  expect(server.revokedTokens).toEqual([
    `refresh-${credential.authorizationCode}`,
  ]);
});
