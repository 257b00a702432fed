import { describe, expect, test } from 'vitest';
import { Restaurant } from '../../../models/restaurant.js';
import { useConsoleApp } from '../../../test/console-app.js';
import { createCity, createRestaurant } from '../../../test/factories.js';
import { SIDEWAYS_JPEG } from '../../../test/photo-factories.js';

const { request, signInAsTeam } = useConsoleApp();

async function addRestaurant(fields = {}) {
  const city = await createCity();
  await createRestaurant(city, { name: 'Casa Luz', address: '14 Pecan Row' });
  const browser = await signInAsTeam();
  const response = await browser.post('/restaurants/new', {
    cityId: city.id,
    name: 'Olive Grill',
    category: 'other',
    position: `${city.lat}, ${city.lng}`,
    ...fields,
  });
  const { body } = await request()
    .get('/restaurants')
    .query({ cityId: city.id });
  return {
    response,
    listedNames: body.items.map((item: { name: string }) => item.name),
  };
}

describe('a restaurant that the team adds', () => {
  test('is listed at once', async () => {
    expect((await addRestaurant()).listedNames).toContain('Olive Grill');
  });

  test('is placed by its address', async () => {
    expect(
      (await addRestaurant({ position: '', address: '14 Pecan Row' }))
        .listedNames,
    ).toContain('Olive Grill');
  });

  test('waits for review if it is named like a chain', async () => {
    await addRestaurant({ name: 'Subway' });
    expect(await Restaurant.scope('pending').count()).toBe(1);
  });

  test.each([
    [{ name: 'casa luz' }, 'is already at this address'],
    [{ position: '' }, 'needs coordinates'],
  ])('with %j renders "%s"', async (fields, message) => {
    expect((await addRestaurant(fields)).response.text).toContain(message);
  });
});

describe('photos that the team uploads', () => {
  async function uploadPhotos(...contents: Buffer[]) {
    const { id } = await createRestaurant(await createCity());
    const browser = await signInAsTeam();
    const { action, hiddenFields } = await browser.openForm(
      `/restaurants/${id}/photos`,
      '/photos',
    );
    const upload = request()
      .post(`/admin${action}`)
      .set('Cookie', browser.cookie)
      .field({
        ...(hiddenFields as Record<string, string>),
        category: 'front',
      });
    for (const [index, content] of contents.entries()) {
      void upload.attach('files', content, `photo-${index}.jpg`);
    }
    const response = await upload;
    return {
      response,
      pageText: (await browser.get(action)).text,
      photos: (await request().get(`/restaurants/${id}`)).body.photos,
    };
  }

  test('are visible to guests at once', async () => {
    expect(
      (await uploadPhotos(SIDEWAYS_JPEG, SIDEWAYS_JPEG)).photos,
    ).toHaveLength(2);
  });

  test('are listed on the restaurant’s Photos tab', async () => {
    const { pageText, photos } = await uploadPhotos(SIDEWAYS_JPEG);
    expect(pageText).toContain(`/admin/photos/${photos[0].id}/full.jpg`);
  });

  test('are rejected by name if they are not photos', async () => {
    expect((await uploadPhotos(Buffer.from('text'))).response.text).toContain(
      'photo-0.jpg isn’t a JPEG or HEIC photo',
    );
  });
});
