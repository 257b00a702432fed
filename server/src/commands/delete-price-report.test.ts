import { expect, test } from 'vitest';
import { Meal } from '../models/meal.js';
import { Photo } from '../models/photo.js';
import { PriceReport } from '../models/price-report.js';
import { usePhotoApp } from '../test/photo-app.js';
import { createPriceClient, createScene } from '../test/price-client.js';
import { listTablesContaining } from '../test/sign-in/database-text.js';

const { request, uploadPhoto, listFiles } = usePhotoApp();
const { addPrice, postPrice, postMenu, undoPrice } = createPriceClient(request);

test('deletes a meal with its only report', async () => {
  const { restaurant, maya } = await createScene();
  await undoPrice(maya, await addPrice(maya, restaurant));
  expect(await Meal.count()).toBe(0);
});

test('takes back the Heat that the report gave the other user', async () => {
  const { restaurant, maya, theo } = await createScene();
  await addPrice(maya, restaurant);
  await undoPrice(theo, await addPrice(theo, restaurant));
  expect(await PriceReport.sum('heat')).toBe(1);
});

test("rejects another user's report", async () => {
  const { restaurant, maya, theo } = await createScene();
  const { id } = await addPrice(maya, restaurant);
  await request(theo).delete(`/price-reports/${id}`).expect(404);
});

test("deletes the report's photo", async () => {
  const { restaurant, maya } = await createScene();
  const report = await addPrice(maya, restaurant);
  await uploadPhoto(maya, restaurant, { mealId: report.meal.id }).expect(201);
  await undoPrice(maya, report);
  expect(listFiles()).toEqual([]);
});

test("keeps the photos of the user's other reports of the dish", async () => {
  const { restaurant, maya } = await createScene();
  const reports = [];
  for (const price of ['5', '6', '7']) {
    const report = await addPrice(maya, restaurant, { price });
    const photo = await uploadPhoto(maya, restaurant, {
      mealId: report.meal.id,
    });
    reports.push({ id: report.id, photoId: photo.body.id });
  }
  await undoPrice(maya, reports[1]!);
  expect(await Photo.findAll({ order: ['createdAt'] })).toMatchObject([
    { id: reports[0]!.photoId },
    { id: reports[2]!.photoId },
  ]);
});

test("leaves the report's dish in no table", async () => {
  const { restaurant, maya } = await createScene();
  const report = await addPrice(maya, restaurant, { isVegetarian: true });
  expect(await listTablesContaining('Pad Thai')).toContain(
    'public.client_mutations',
  );
  await undoPrice(maya, report);
  expect(await listTablesContaining('Pad Thai')).toEqual([]);
});

test("keeps the stored results of a menu's other lines", async () => {
  const { restaurant, maya } = await createScene();
  const { body } = await postMenu(maya, restaurant, [
    { dishName: 'Pad Thai', price: '5' },
    { dishName: 'Laksa', price: '6' },
  ]);
  await undoPrice(maya, body.items[0]);
  expect(await listTablesContaining('Pad Thai')).toEqual([]);
  expect(await listTablesContaining('Laksa')).toContain(
    'public.client_mutations',
  );
});

test('responds to a retry with the outcome deleted', async () => {
  const { restaurant, maya } = await createScene();
  const report = await addPrice(maya, restaurant, { clientId: 'retried' });
  await undoPrice(maya, report);
  const { body } = await postPrice(maya, restaurant, {
    clientId: 'retried',
  }).expect(201);
  expect(body).toMatchObject({
    id: report.id,
    outcome: 'deleted',
    heatEarned: 0,
  });
});
