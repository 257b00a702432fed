import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { useTestApp } from '../../test/app.js';
import { createUser, createPrice } from '../../test/factories.js';
import {
  unpublishFoodlist,
  updateListItem,
} from '../../test/foodlist-edits.js';
import { createListedRestaurant } from '../../test/foodlist-factories.js';

const { request } = useTestApp();

async function getPage(list: { id: string }) {
  return (
    await request()
      .get(`/lists/${list.id}`)
      .expect(200)
      .expect('Content-Type', /html/)
  ).text;
}

describe('GET /lists/{id}', () => {
  it('shows each price with its label', async () => {
    const { list, restaurant } = await createListedRestaurant();
    await createPrice(restaurant, {
      userId: (await createUser({ username: 'maya' })).id,
    });

    expect(await getPage(list)).toMatch(
      /Taquería Doña Luz.*\$7\.25.*Migas plate.*Spotted by maya/s,
    );
  });

  it("labels a thread's price Said in the thread", async () => {
    const { list, restaurant } = await createListedRestaurant({
      listFields: { fromThread: true },
    });
    await updateListItem(list.id, restaurant.id, {
      dishName: null,
      threadPrice: '8.5',
    });

    expect(await getPage(list)).toMatch(/\$8\.50.*Said in the thread/s);
  });

  it.each([
    ['gives the day of', 'post of 5 Dec 2026'],
    ['links to', 'href="https://forum.example/t/1"'],
  ])("%s a thread's post", async (_behaviour, expectedText) => {
    const { list } = await createListedRestaurant({
      listFields: {
        fromThread: true,
        threadUrl: 'https://forum.example/t/1',
        threadPostedOn: '2026-12-05',
      },
    });

    expect(await getPage(list)).toContain(expectedText);
  });

  it('does not claim that locals love a place with no votes', async () => {
    const { list } = await createListedRestaurant();

    const page = await getPage(list);

    expect(page).toContain('1 place in Austin');
    expect(page).not.toContain('locals love');
  });

  it('claims that locals love the places if each is up-voted', async () => {
    const { list, restaurant } = await createListedRestaurant();
    await request(await createUser())
      .put(`/foodlists/${list.id}/items/${restaurant.id}/vote`)
      .send({ value: 1, clientId: randomUUID() })
      .expect(200);

    expect(await getPage(list)).toContain('1 place that locals love in Austin');
  });

  it("links to each restaurant's page", async () => {
    const { list, restaurant } = await createListedRestaurant();

    expect(await getPage(list)).toContain(`href="/places/${restaurant.id}"`);
  });

  it('links to directions', async () => {
    const { list } = await createListedRestaurant();

    const page = await getPage(list);

    expect(page).toContain(
      'href="https://maps.apple.com/?daddr=30.2672,-97.7431"',
    );
    expect(page).toContain('destination=30.2672,-97.7431"');
  });

  it('links to the list in the app', async () => {
    const { list } = await createListedRestaurant();

    const page = await getPage(list);

    expect(page).toContain(`href="fairplate://lists/${list.id}"`);
  });

  it('has Open Graph tags with an image that the server serves', async () => {
    const { list } = await createListedRestaurant();

    const page = await getPage(list);

    expect(page).toContain('<meta property="og:title" content="Best tacos">');
    expect(page).toContain(
      `<meta property="og:url" content="https://fairplate.example/lists/${list.id}">`,
    );
    await request()
      .get(
        /"og:image" content="https:\/\/fairplate.example(.+?)"/.exec(page)![1]!,
      )
      .expect(200);
  });

  it('shows HTML in a title or a name as text', async () => {
    const html = '"><b>Tacos & more</b>';
    const { list } = await createListedRestaurant({
      listFields: { title: html },
      restaurantFields: { name: html, address: html },
    });

    const page = await getPage(list);

    expect(page).toContain(
      '<h1>&quot;&gt;&lt;b&gt;Tacos &amp; more&lt;/b&gt;</h1>',
    );
    expect(page).not.toContain('<b>');
  });

  it('shows a 404 page for an unpublished list', async () => {
    const { list } = await createListedRestaurant();
    await unpublishFoodlist(list.id);

    await request()
      .get(`/lists/${list.id}`)
      .expect(404)
      .expect('Content-Type', /html/);
  });

  it('shows a 404 page for a truncated link', async () => {
    await request()
      .get('/lists/3f2a')
      .expect(404)
      .expect('Content-Type', /html/);
  });
});
