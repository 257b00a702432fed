import { expect, test } from 'vitest';
import { runInTransaction } from '../../database/connection.js';
import { useTestApp } from '../../test/app.js';
import { createPriceClient, createScene } from '../../test/price-client.js';
import { deleteMeal } from './edit-meals.js';

const { request } = useTestApp();
const { addPrice, postPrice } = createPriceClient(request);

test("a retry after its meal is deleted has the outcome 'deleted'", async () => {
  const { restaurant, maya } = await createScene();
  const { meal } = await addPrice(maya, restaurant, { clientId: 'retried' });
  await runInTransaction(transaction => deleteMeal(meal.id, transaction));

  const { body } = await postPrice(maya, restaurant, { clientId: 'retried' });

  expect(body.outcome).toBe('deleted');
});
