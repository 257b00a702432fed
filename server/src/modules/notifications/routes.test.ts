import { describe, expect, it } from 'vitest';
import { useTestApp } from '../../test/app.js';
import { createUser } from '../../test/factories.js';

const { request } = useTestApp();
const PATH = '/me/notification-settings';

describe(PATH, () => {
  it('defaults to both toggles on and quiet hours from 22:00 to 08:00', async () => {
    const response = await request(await createUser())
      .get(PATH)
      .expect(200);

    expect(response.body).toEqual({
      notifyListChanges: true,
      notifyUpvotes: true,
      quietStart: '22:00',
      quietEnd: '08:00',
      lastQuietHours: { quietStart: '22:00', quietEnd: '08:00' },
      timeZone: 'UTC',
    });
  });

  it.each([
    {},
    { notifyUpvotes: false },
    { quietEnd: '06:30', timeZone: 'Asia/Calcutta' },
  ])('changes only %j', async changes => {
    const user = await createUser();
    const before = (await request(user).get(PATH)).body;

    await request(user).patch(PATH).send(changes).expect(200);

    expect((await request(user).get(PATH)).body).toEqual({
      ...before,
      ...changes,
      lastQuietHours: expect.anything(),
    });
  });

  it('keeps the times while quiet hours are off', async () => {
    const user = await createUser();
    const quietHours = { quietStart: '23:30', quietEnd: '06:15' };
    await request(user).patch(PATH).send(quietHours);

    const { body } = await request(user)
      .patch(PATH)
      .send({ quietStart: '00:00', quietEnd: '00:00' });

    expect(body.lastQuietHours).toEqual(quietHours);
  });

  it.each([
    ['quietStart', '24:00'],
    ['quietEnd', '8am'],
    ['timeZone', 'Mars/Olympus'],
  ])('rejects %s %j', async (field, value) => {
    const response = await request(await createUser())
      .patch(PATH)
      .send({ [field]: value })
      .expect(422);

    expect(response.body.fieldErrors).toHaveProperty(field);
  });
});
