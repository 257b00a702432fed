import { describe, expect, test } from 'vitest';
import { Block } from '../../models/block.js';
import { Meal } from '../../models/meal.js';
import { PriceReport } from '../../models/price-report.js';
import { useTestApp } from '../../test/app.js';
import {
  createCity,
  createUser,
  createRestaurant,
} from '../../test/factories.js';
import { createPriceClient, createScene } from '../../test/price-client.js';
import { priceRateLimit } from './routes.js';

const { request } = useTestApp();

const { postPrice, postMenu } = createPriceClient(request);

describe('POST /price-reports', () => {
  test('labels a first report as spotted by its author', async () => {
    const { restaurant, maya } = await createScene();
    const { body } = await postPrice(maya, restaurant).expect(201);
    expect(body).toMatchObject({
      heatEarned: 1,
      meal: {
        currentPrice: '8.50',
        label: 'spotted',
        spottedBy: { id: maya.id, username: 'maya' },
      },
    });
  });

  test('Acceptance check 1: a second user reporting the same price makes it verified', async () => {
    const { restaurant, maya, theo } = await createScene();
    await postPrice(maya, restaurant);
    const { body } = await postPrice(theo, restaurant, { price: '8.5' });
    expect(body).toMatchObject({
      heatEarned: 2,
      matchedUser: { username: 'maya' },
      meal: { label: 'verified', spottedBy: null },
    });
  });

  test.each([' pad  thai ', 'PAD THAI', 'Pad\u00a0Thaï'])(
    'treats %j as the dish "Pad Thai"',
    async dishName => {
      const { restaurant, maya, theo } = await createScene();
      await postPrice(maya, restaurant);
      const { body } = await postPrice(theo, restaurant, { dishName });
      expect(body.meal).toMatchObject({
        dishName: 'Pad Thai',
        label: 'verified',
      });
    },
  );

  test('forms no pair with a user who blocks the author', async () => {
    const { restaurant, maya, theo } = await createScene();
    await Block.create({ blockerId: maya.id, blockedId: theo.id });
    await postPrice(maya, restaurant);
    expect((await postPrice(theo, restaurant)).body.meal.label).toBe('spotted');
  });

  test('forms no pair with a user whom the author blocks', async () => {
    const { restaurant, maya, theo } = await createScene();
    await Block.create({ blockerId: theo.id, blockedId: maya.id });
    await postPrice(maya, restaurant);
    expect((await postPrice(theo, restaurant)).body.meal.label).toBe('spotted');
  });

  test("forms no pair with a banned user's report", async () => {
    const { restaurant, maya, theo } = await createScene();
    await postPrice(maya, restaurant);
    await maya.update({ bannedAt: new Date() });
    expect((await postPrice(theo, restaurant)).body.meal.label).toBe('spotted');
  });

  test('stores one report for twenty concurrent posts with one client id', async () => {
    const { restaurant, maya } = await createScene();
    const responses = await Promise.all(
      Array.from({ length: 20 }, () =>
        postPrice(maya, restaurant, { clientId: 'retried' }).expect(201),
      ),
    );
    expect(new Set(responses.map(response => response.body.id)).size).toBe(1);
    expect(await PriceReport.count()).toBe(1);
  });

  test('produces one verified meal when two users post a new dish at once', async () => {
    const { restaurant, maya, theo } = await createScene();
    await Promise.all([
      postPrice(maya, restaurant),
      postPrice(theo, restaurant),
    ]);
    expect(await Meal.findAll()).toMatchObject([{ label: 'verified' }]);
  });

  test('responds to a retry with the first result', async () => {
    const { restaurant, maya, theo } = await createScene();
    const first = await postPrice(maya, restaurant, { clientId: 'retried' });
    await postPrice(theo, restaurant);
    expect(
      (await postPrice(maya, restaurant, { clientId: 'retried' })).body,
    ).toEqual(first.body);
  });

  test('recreates nothing when a retry arrives after the report was deleted', async () => {
    const { restaurant, maya } = await createScene();
    const { body } = await postPrice(maya, restaurant, { clientId: 'retried' });
    await request(maya).delete(`/price-reports/${body.id}`).expect(204);
    await postPrice(maya, restaurant, { clientId: 'retried' }).expect(201);
    expect(await PriceReport.count()).toBe(0);
  });

  test('keeps the client ids of different users apart', async () => {
    const { restaurant, maya, theo } = await createScene();
    await postPrice(maya, restaurant, { clientId: 'same' });
    await postPrice(theo, restaurant, { clientId: 'same' });
    expect(await PriceReport.count()).toBe(2);
  });

  test('clamps a future observedAt to the time of receipt', async () => {
    const { restaurant, maya } = await createScene();
    await postPrice(maya, restaurant, { observedAt: '2999-01-01T00:00:00Z' });
    const [report] = await PriceReport.findAll();
    expect(report?.observedAt.getTime()).toBeLessThanOrEqual(Date.now());
  });

  test('clamps an early observedAt to the creation of the account', async () => {
    const { restaurant, maya } = await createScene();
    await postPrice(maya, restaurant, { observedAt: '1999-01-01T00:00:00Z' });
    expect(await PriceReport.findAll()).toMatchObject([
      { observedAt: maya.createdAt },
    ]);
  });

  test("applies the price limit of the restaurant's city", async () => {
    const jakarta = await createCity({
      currency: 'IDR',
      currencyDigits: 0,
      maxPrice: '10000000',
    });
    const { body } = await postPrice(
      await createUser(),
      await createRestaurant(jakarta),
      { price: '25000' },
    );
    expect(body.meal.currentPrice).toBe('25000');
  });

  test.each([
    [{ price: '0' }, 'invalid_price', 'price'],
    [{ price: '10000.01' }, 'price_over_limit', 'price'],
    [{ price: 8.5 }, 'invalid_input', 'price'],
    [{ dishName: '  ' }, 'invalid_input', 'dishName'],
    [{ dishName: '???' }, 'invalid_input', 'dishName'],
    [{ dishName: 'a'.repeat(81) }, 'invalid_input', 'dishName'],
    [{ dishName: 'Call 512-555-0123' }, 'contact_details', 'dishName'],
    [{ section: 'See www.tacos.example' }, 'contact_details', 'section'],
    [{ dishName: 'Shit sandwich' }, 'offensive_text', 'dishName'],
  ])('rejects %j with %s', async (fields, code, fieldName) => {
    const { restaurant, maya } = await createScene();
    const { body } = await postPrice(maya, restaurant, fields).expect(422);
    expect(body).toMatchObject({
      code,
      fieldErrors: { [fieldName]: expect.any(String) },
    });
  });

  test("rejects another user's pending restaurant", async () => {
    const { city, maya, theo } = await createScene();
    const restaurant = await createRestaurant(city, {
      status: 'pending',
      createdBy: maya.id,
    });
    expect((await postPrice(theo, restaurant)).body.code).toBe(
      'restaurant_not_found',
    );
  });

  test('rejects a removed restaurant', async () => {
    const { city, maya } = await createScene();
    expect(
      (
        await postPrice(
          maya,
          await createRestaurant(city, { status: 'removed' }),
        )
      ).body.code,
    ).toBe('restaurant_removed');
  });

  test('stores a price for a merged restaurant under the surviving one', async () => {
    const { city, restaurant, maya } = await createScene();
    await postPrice(
      maya,
      await createRestaurant(city, {
        status: 'removed',
        mergedIntoId: restaurant.id,
      }),
    );
    expect(await Meal.findAll()).toMatchObject([
      { restaurantId: restaurant.id },
    ]);
  });

  test('responds with 429 and Retry-After past the rate limit', async () => {
    const { restaurant, maya } = await createScene();
    await priceRateLimit.consume(maya.id, 600);
    const response = await postPrice(maya, restaurant).expect(429);
    expect(Number(response.headers['retry-after'])).toBeGreaterThan(0);
  });
});

describe('POST /price-reports/batch', () => {
  test('does not count a rejected menu against the rate limit', async () => {
    const { restaurant, maya } = await createScene();
    await priceRateLimit.consume(maya.id, 599);
    await postMenu(maya, restaurant, [
      { dishName: 'Migas', price: 'abc' },
    ]).expect(422);

    await postMenu(maya, restaurant, [
      { dishName: 'Migas', price: '5' },
    ]).expect(201);
  });

  test('does not count a menu that exceeds the rate limit against it', async () => {
    const { restaurant, maya } = await createScene();
    await priceRateLimit.consume(maya.id, 599);
    const line = { dishName: 'Migas', price: '5' };
    await postMenu(maya, restaurant, [
      line,
      { ...line, dishName: 'Torta' },
    ]).expect(429);

    await postMenu(maya, restaurant, [line]).expect(201);
  });

  test('earns Heat for at most ten new prices', async () => {
    const { restaurant, maya } = await createScene();
    const lines = Array.from({ length: 12 }, (_, index) => ({
      dishName: `Dish ${index}`,
      price: '5',
    }));
    expect((await postMenu(maya, restaurant, lines)).body.heatEarned).toBe(10);
  });

  test('stores no line when one is invalid', async () => {
    const { restaurant, maya } = await createScene();
    await postMenu(maya, restaurant, [
      { dishName: 'Tacos', price: '5' },
      { dishName: 'Torta', price: '-1' },
    ]).expect(422);
    expect(await PriceReport.count()).toBe(0);
  });

  test('rejects two lines with one name', async () => {
    const { restaurant, maya } = await createScene();
    const { body } = await postMenu(maya, restaurant, [
      { dishName: 'Tacos', price: '5' },
      { dishName: 'TACOS', price: '6' },
    ]);
    expect(body).toMatchObject({
      code: 'duplicate_dish',
      fieldErrors: { 'lines.1.dishName': expect.any(String) },
    });
  });
});
