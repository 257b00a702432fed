import { expect, test } from 'vitest';
import { Photo } from '../../../models/photo.js';
import { useConsoleApp } from '../../../test/console-app.js';
import { createPrice } from '../../../test/factories.js';
import { createPhoto } from '../../../test/photo-factories.js';
import { createScene } from '../../../test/price-client.js';

const { signInAsTeam, dependencies } = useConsoleApp();

async function createFixture() {
  const scene = await createScene();
  const { report } = await createPrice(scene.restaurant, {
    userId: scene.maya.id,
  });
  return {
    ...scene,
    report,
    path: `/members/${scene.maya.id}`,
    browser: await signInAsTeam(),
  };
}

test("a member's page lists only their prices", async () => {
  const { restaurant, theo, path, browser } = await createFixture();
  await createPrice(restaurant, { userId: theo.id, dishName: 'Torta' });
  const { text } = await browser.get(path).expect(200);
  expect(text).toMatch(/Migas plate.*Taquería Doña Luz.*\$7\.25/s);
  expect(text).not.toContain('Torta');
});

test("a banned member's page still lists their prices", async () => {
  const { path, browser } = await createFixture();
  await browser.post(`${path}/ban`);
  expect((await browser.get(path)).text).toMatch(/Lift ban.*Migas plate/s);
});

test("deleting a dish's only price from a member's page returns there", async () => {
  const { report, path, browser } = await createFixture();
  const returnPath = `/admin${path}`;
  await browser
    .post(`/price-reports/${report.id}/delete`, { returnPath })
    .expect('Location', returnPath);
});

test("a banned member's waiting photo is not approved with a batch", async () => {
  const { restaurant, maya, path, browser } = await createFixture();
  const photo = await createPhoto(restaurant, maya, dependencies.mediaStorage, {
    status: 'pending',
  });
  await browser.post(`${path}/ban`);
  await browser.post('/photos/review', {
    decision: 'approved',
    status: 'pending',
    photoIds: photo.id,
  });
  expect(await Photo.findAll()).toMatchObject([{ status: 'pending' }]);
});
