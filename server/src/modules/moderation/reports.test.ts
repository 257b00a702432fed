import { describe, expect, test } from 'vitest';
import { Report } from '../../models/report.js';
import { useTestApp } from '../../test/app.js';
import { createUser } from '../../test/factories.js';
import { createPriceClient, createScene } from '../../test/price-client.js';

const { request } = useTestApp();
const { addPrice, undoPrice } = createPriceClient(request);

function postReport(user: { token: string }, body: object) {
  return request(user).post('/reports').send(body).expect(204);
}

describe('a report of a false price', () => {
  async function createFalsePrice() {
    const scene = await createScene();
    const price = await addPrice(scene.theo, scene.restaurant, { price: '1' });
    const body = {
      targetType: 'meal',
      targetId: price.meal.id,
      reason: 'false_price',
    };
    const expected = {
      authorId: scene.theo.id,
      snapshot: { name: 'Pad Thai', price: '1.00' },
    };
    return { ...scene, price, body, expected };
  }

  test('names the price that its reporter has just corrected', async () => {
    const { restaurant, maya, body, expected } = await createFalsePrice();
    await addPrice(maya, restaurant);
    await postReport(maya, body);
    expect(await Report.findAll()).toMatchObject([expected]);
  });

  test('names the price that priceReportId gives', async () => {
    const { restaurant, maya, price, body, expected } =
      await createFalsePrice();
    await addPrice(await createUser(), restaurant);
    await postReport(maya, { ...body, priceReportId: price.id });
    expect(await Report.findAll()).toMatchObject([expected]);
  });

  test('keeps the price and its author after the price is undone', async () => {
    const { maya, theo, price, body, expected } = await createFalsePrice();
    await postReport(maya, body);
    await undoPrice(theo, price);
    expect(await Report.findAll()).toMatchObject([expected]);
  });
});

test('a report of a profile keeps the username that was reported', async () => {
  const { maya, theo } = await createScene();
  await postReport(maya, {
    targetType: 'profile',
    targetId: theo.id,
    reason: 'offensive_username',
  });
  await theo.update({ username: 'renamed' });
  expect(await Report.findAll()).toMatchObject([
    { snapshot: { name: 'theo' } },
  ]);
});

describe('a correction of a restaurant', () => {
  async function createCorrection() {
    const { restaurant, maya } = await createScene();
    const body = {
      targetType: 'restaurant',
      targetId: restaurant.id,
      reason: 'moved',
      note: 'Now at 9 Elm Row',
    };
    return { maya, body };
  }

  test.each(['wrong_hours', 'moved', 'closed', 'chain'])(
    'is stored with the reason %s and its note',
    async reason => {
      const { maya, body } = await createCorrection();
      await postReport(maya, { ...body, reason });
      expect(await Report.findAll()).toMatchObject([
        { reason, note: body.note, snapshot: { address: '14 Pecan Row' } },
      ]);
    },
  );

  test('is not filed again by a retry after the team closed it', async () => {
    const { maya, body } = await createCorrection();
    await postReport(maya, { ...body, clientId: 'retried' });
    await Report.update({ status: 'closed' }, { where: {} });
    await postReport(maya, { ...body, clientId: 'retried' });
    expect(await Report.count()).toBe(1);
  });

  test('is filed again with another note', async () => {
    const { maya, body } = await createCorrection();
    await postReport(maya, body);
    await postReport(maya, { ...body, note: 'Sorry, 19 Elm Row' });
    expect(await Report.count()).toBe(2);
  });

  test("loses its note with its author's account", async () => {
    const { maya, body } = await createCorrection();
    await postReport(maya, body);
    await request(maya).delete('/me').expect(204);
    expect(await Report.findAll()).toMatchObject([
      { reporterId: null, note: null },
    ]);
  });
});
