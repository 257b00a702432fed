import { randomUUID } from 'node:crypto';
import { readdirSync } from 'node:fs';
import { describe, expect, it, vi } from 'vitest';
import { RecognitionError } from '../../integrations/ocr/index.js';
import { PriceReport } from '../../models/price-report.js';
import { useTestApp } from '../../test/app.js';
import {
  createCity,
  createUser,
  createRestaurant,
} from '../../test/factories.js';
import { renderMenuImage } from '../../test/menu-image.js';
import { MAX_SCANS_PER_HOUR } from './routes.js';
import type { MenuLine } from '../menu-reading/menu-item.js';

const { request, dependencies } = useTestApp();

const MENU_ROWS = [
  ['Migas plate', '$7.25'],
  ['Pozole rojo', '$9.00'],
  ['Enchiladas verdes', '$10.50'],
  ['Open daily 11:00 - 22:00'],
];
const EXPECTED_PAIRS = [
  ['Migas plate', '7.25'],
  ['Pozole rojo', '9.00'],
  ['Enchiladas verdes', '10.50'],
];
const menuPhoto = await renderMenuImage(MENU_ROWS);

async function createScanner(cityAttributes = {}) {
  const [city, user] = await Promise.all([
    createCity(cityAttributes),
    createUser(),
  ]);
  const scan = (photo = menuPhoto) =>
    request(user)
      .post('/menu-scans')
      .field('cityId', city.id)
      .attach('photo', photo, 'menu.jpg');
  return { city, user, scan };
}

function listPairs(response: { body: { lines: MenuLine[] } }) {
  return response.body.lines.map(line => [line.dish, line.price]);
}

async function scanAndSave() {
  const { city, user, scan } = await createScanner();
  const restaurant = await createRestaurant(city);
  const lines: MenuLine[] = (await scan().expect(200)).body.lines;
  await request(user)
    .post('/price-reports/batch')
    .send({
      clientId: randomUUID(),
      restaurantId: restaurant.id,
      lines: lines.map(line => ({ dishName: line.dish, price: line.price })),
    })
    .expect(201);
  const { body } = await request()
    .get(`/restaurants/${restaurant.id}`)
    .expect(200);
  return { user, meals: body.meals };
}

describe('reading a menu', () => {
  it('Acceptance check 2: a menu scanned by one user is Spotted by them, not Verified', async () => {
    const { user, meals } = await scanAndSave();

    const spotted = {
      label: 'spotted',
      spottedBy: { id: user.id, username: user.username },
    };
    expect(meals).toMatchObject([spotted, spotted, spotted]);
    expect(
      await PriceReport.count({
        where: { userId: user.id, source: 'menu_scan' },
      }),
    ).toBe(3);
  });

  it('stores nothing until the lines are saved', async () => {
    const { user, scan } = await createScanner();

    expect(listPairs(await scan().expect(200))).toEqual(EXPECTED_PAIRS);
    expect(await PriceReport.count({ where: { userId: user.id } })).toBe(0);
    expect(readdirSync(dependencies.config.mediaDirectory)).toEqual([]);
  });

  it.each([
    ['light text on a dark page', { isDark: true }],
    ['a skewed page', { rotationDegrees: 6 }],
    ['a sideways page', { rotationDegrees: 90 }],
    ['an upside-down page', { rotationDegrees: 180 }],
  ])('reads %s', async (_, options) => {
    const { scan } = await createScanner();

    expect(
      listPairs(await scan(await renderMenuImage(MENU_ROWS, options))),
    ).toEqual(EXPECTED_PAIRS);
  });

  it("reads accents with the language of the city's country", async () => {
    const { scan } = await createScanner({
      countryCode: 'PT',
      currency: 'EUR',
    });
    const photo = await renderMenuImage([['Feijão com linguiça', '8,50 €']]);

    expect(listPairs(await scan(photo))).toEqual([
      ['Feijão com linguiça', '8.50'],
    ]);
  });

  it('does not take the rupee sign for a digit', async () => {
    const { scan } = await createScanner({
      countryCode: 'IN',
      currency: 'INR',
    });
    const photo = await renderMenuImage([
      ['Medu vada', '₹45'],
      ['Masala dosa', '₹120'],
      ['Paneer tikka', '₹260'],
      ['Butter chicken', '₹340'],
    ]);

    expect(listPairs(await scan(photo)).map(([, price]) => price)).toEqual([
      '45.00',
      '120.00',
      '260.00',
      '340.00',
    ]);
  });

  it.each([
    ['VN', 'VND', 'Phở bò đặc biệt'],
    ['PL', 'PLN', 'Żurek z kiełbasą'],
    ['TR', 'TRY', 'Mercimek çorbası'],
    ['CZ', 'CZK', 'Vepřová pečeně'],
    ['SK', 'EUR', 'Guľášová polievka'],
    ['NL', 'EUR', 'Broodje kroket'],
    ['ID', 'IDR', 'Nasi goreng ayam'],
  ])(
    'reads a dish in the language of %s',
    async (countryCode, currency, dish) => {
      const { scan } = await createScanner({ countryCode, currency });

      const { body } = await scan(await renderMenuImage([[dish, '45']]));

      expect(body.lines).toMatchObject([{ dish }]);
    },
  );

  it('locates a line on a sideways photo', async () => {
    const { scan } = await createScanner();

    const { body } = await scan(
      await renderMenuImage(MENU_ROWS, { rotationDegrees: 90 }),
    );

    // The first row, 135 pixels from the top of a page of 1200 by 900, is now near the right edge.
    expect(body.lines[0].box).toMatchObject({
      centerX: expect.closeTo((450 - 135) / 1200, 1),
      centerY: expect.closeTo(0, 1),
      width: expect.closeTo(960 / 1200, 1),
      angle: expect.closeTo(90, -0.5),
    });
  });

  it('returns no lines for a blank page', async () => {
    const { scan } = await createScanner();

    await scan(await renderMenuImage([])).expect(200, { lines: [] });
  });
});

describe('rejecting a scan', () => {
  it('rejects a guest', async () => {
    await request().post('/menu-scans').expect(401);
  });

  it('rejects a file that is not an image', async () => {
    const { scan } = await createScanner();

    expect(
      (await scan(Buffer.from('not an image')).expect(422)).body.code,
    ).toBe('unsupported_image');
  });

  it('rejects an unknown city', async () => {
    const response = await request(await createUser())
      .post('/menu-scans')
      .field('cityId', '0')
      .attach('photo', menuPhoto, 'menu.jpg');

    expect(response.body.code).toBe('city_not_found');
  });

  it("limits each user's scans per hour", async () => {
    const { scan } = await createScanner();
    for (let scanCount = 0; scanCount < MAX_SCANS_PER_HOUR; scanCount++) {
      await scan(Buffer.from('not an image')).expect(422);
    }

    expect((await scan().expect(429)).body.code).toBe('rate_limited');
  });

  it.each([
    ['queue_full', 429, 'menu_scan_busy'],
    ['timeout', 422, 'menu_scan_timeout'],
  ] as const)('responds to %s with %i %s', async (reason, status, code) => {
    vi.spyOn(dependencies.textRecognizer, 'recognize').mockRejectedValue(
      new RecognitionError(reason, reason),
    );
    const { scan } = await createScanner();

    expect((await scan().expect(status)).body.code).toBe(code);
  });
});

describe('during a scan', () => {
  it('responds to other requests', async () => {
    const recognize = vi.spyOn(dependencies.textRecognizer, 'recognize');
    const { scan } = await createScanner();
    const scanResponse = scan().then(response => response);
    await vi.waitUntil(() => recognize.mock.calls.length > 0, {
      timeout: 30_000,
      interval: 5,
    });

    await request().get('/health').expect(200);

    expect(recognize.mock.settledResults[0]?.type).toBe('incomplete');
    await scanResponse;
  });

  it('stops the work when the client disconnects', async () => {
    const recognize = vi.spyOn(dependencies.textRecognizer, 'recognize');
    const { scan } = await createScanner();
    const scanRequest = scan();
    scanRequest.end(() => {});
    await vi.waitUntil(() => recognize.mock.calls.length > 0, {
      timeout: 30_000,
      interval: 5,
    });

    scanRequest.abort();

    await expect(recognize.mock.results[0]?.value).rejects.toMatchObject({
      name: 'AbortError',
    });
  });
});
