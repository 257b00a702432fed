import { execFile } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { promisify } from 'node:util';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import { SIDEWAYS_HEIC, SIDEWAYS_JPEG } from '../../test/photo-factories.js';
import { processImage } from './image-decoder.js';

const DOCUMENTED_MEMORY_LIMIT_MB = 500;

function readFixture(fileName: string) {
  return readFileSync(
    new URL(`../../test/fixtures/${fileName}`, import.meta.url),
  );
}

/** 8064 × 6048 in tiles of 1024, rotated clockwise by an `irot` box. Its four quadrants are shades of grey. */
const TILED_HEIC = readFixture('tiled-48mp.heic');

function createImage(width: number, height: number) {
  return sharp({
    create: { width, height, channels: 3, background: 'orange' },
  });
}

function decodeImage(upload: Buffer) {
  return processImage(upload, image =>
    image.greyscale().raw().toBuffer({ resolveWithObject: true }),
  );
}

test('a JPEG over the pixel limit is rejected from its header', async () => {
  const upload = await createImage(16, 16).jpeg().toBuffer();
  const frameHeaderIndex = upload.indexOf(Buffer.from([0xff, 0xc0]));
  upload.writeUInt16BE(9000, frameHeaderIndex + 5);
  upload.writeUInt16BE(9000, frameHeaderIndex + 7);

  await expect(decodeImage(upload)).rejects.toMatchObject({
    code: 'image_too_large',
    message: expect.stringContaining('9000x9000'),
  });
});

test('a HEIC over the pixel limit is rejected from its header', async () => {
  const upload = Buffer.from(SIDEWAYS_HEIC);
  const sizeBoxIndex = upload.indexOf('ispe');
  upload.writeUInt32BE(9000, sizeBoxIndex + 8);
  upload.writeUInt32BE(9000, sizeBoxIndex + 12);

  await expect(decodeImage(upload)).rejects.toMatchObject({
    code: 'image_too_large',
  });
});

test('a JPEG over the side limit is rejected', async () => {
  const upload = await createImage(1, 65_000).jpeg().toBuffer();

  await expect(decodeImage(upload)).rejects.toMatchObject({
    code: 'image_too_large',
  });
});

test('a progressive JPEG over the sample limit is rejected', async () => {
  const upload = await createImage(16, 16)
    .jpeg({ progressive: true, chromaSubsampling: '4:4:4' })
    .toBuffer();
  const frameHeaderIndex = upload.indexOf(Buffer.from([0xff, 0xc2]));
  upload.writeUInt16BE(6144, frameHeaderIndex + 5);
  upload.writeUInt16BE(8192, frameHeaderIndex + 7);

  await expect(decodeImage(upload)).rejects.toMatchObject({
    code: 'image_too_large',
    message: expect.stringContaining('progressive'),
  });
});

test('a 48-megapixel HEIC with no tiles is rejected', async () => {
  await expect(
    decodeImage(readFixture('untiled-48mp.heic')),
  ).rejects.toMatchObject({
    code: 'image_too_large',
    message: expect.stringContaining('tile'),
  });
});

test('a rotated HEIC with padded tiles is assembled upright', async () => {
  const { data, info } = await decodeImage(TILED_HEIC);
  const getShade = (x: number, y: number) => data[y * info.width + x];

  expect(info).toMatchObject({ width: 3072, height: 4096 });
  // The quadrants meet at x = (6048 - 3072) * 4096 / 8064 = 1511.6.
  expect([0, 1505, 1518, 3071].map(x => getShade(x, 0))).toEqual([
    90, 90, 30, 30,
  ]);
  expect([0, 1505, 1518, 3071].map(x => getShade(x, 4095))).toEqual([
    230, 230, 160, 160,
  ]);
});

test("a HEIC's crop is applied", async () => {
  const { info } = await decodeImage(readFixture('cropped.heic'));

  expect(info).toMatchObject({ width: 1001, height: 777 });
});

test.each([
  ['HEIC', async () => TILED_HEIC],
  [
    'progressive JPEG',
    () => createImage(8192, 6144).jpeg({ progressive: true }).toBuffer(),
  ],
])(
  'four concurrent uploads of the largest %s stay within the documented memory',
  async (_, createUpload) => {
    const child = promisify(execFile)(process.execPath, [
      '--import',
      'tsx',
      'src/test/measure-decoding-memory.ts',
      '4',
    ]);
    child.child.stdin?.end(await createUpload());

    expect(Number((await child).stdout)).toBeLessThan(
      DOCUMENTED_MEMORY_LIMIT_MB,
    );
  },
);

test('one image is processed at a time', async () => {
  let activeCount = 0;
  const activeCounts: number[] = [];

  await Promise.all(
    Array.from({ length: 8 }, () =>
      processImage(SIDEWAYS_JPEG, async image => {
        activeCounts.push(++activeCount);
        await image.toBuffer();
        activeCount--;
      }),
    ),
  );

  expect(Math.max(...activeCounts)).toBe(1);
});

test('an image is rejected with 429 while 20 are waiting', async () => {
  let releaseImages = () => {};
  const releaseSignal = new Promise<void>(resolve => (releaseImages = resolve));
  const results = Array.from({ length: 22 }, () =>
    processImage(SIDEWAYS_JPEG, () => releaseSignal),
  );

  await expect(Promise.race(results)).rejects.toMatchObject({ status: 429 });

  releaseImages();
  await Promise.allSettled(results);
});
