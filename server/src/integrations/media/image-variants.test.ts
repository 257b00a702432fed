import fc from 'fast-check';
import sharp from 'sharp';
import { describe, expect, test } from 'vitest';
import { SIDEWAYS_HEIC, SIDEWAYS_JPEG } from '../../test/photo-factories.js';
import { processImage } from './image-decoder.js';
import { createImageVariants } from './image-variants.js';

function createImage(width: number, height: number) {
  return sharp({
    create: { width, height, channels: 3, background: 'orange' },
  });
}

describe.each([
  ['JPEG', SIDEWAYS_JPEG],
  ['HEIC', SIDEWAYS_HEIC],
])('a sideways %s with GPS metadata', (_, upload) => {
  test('is stored upright', async () => {
    const { full } = await createImageVariants(upload);

    const { data, info } = await sharp(full)
      .raw()
      .toBuffer({ resolveWithObject: true });
    expect(info).toMatchObject({ width: 64, height: 128 });
    expect(data[0], 'red of the first pixel').toBeGreaterThan(200);
    expect(data.at(-1), 'blue of the last pixel').toBeGreaterThan(200);
  });

  test('is stored as JPEG with no metadata', async () => {
    expect((await sharp(upload).metadata()).exif).toBeDefined();

    for (const file of Object.values(await createImageVariants(upload))) {
      const { format, exif, xmp, iptc, icc } = await sharp(file).metadata();
      expect({ format, exif, xmp, iptc, icc }).toEqual({ format: 'jpeg' });
    }
  });

  test('is refused when truncated', async () => {
    await expect(
      createImageVariants(upload.subarray(0, -280)),
    ).rejects.toMatchObject({ code: 'unsupported_image' });
  });

  test('is decoded or refused, whichever bytes are corrupted', async () => {
    const corruptions = fc.array(
      fc.tuple(fc.nat(upload.length - 1), fc.nat(255)),
      { minLength: 1, maxLength: 8 },
    );
    await fc.assert(
      fc.asyncProperty(corruptions, async changes => {
        const corrupted = Buffer.from(upload);
        changes.forEach(([index, value]) => corrupted.writeUInt8(value, index));

        const status = await createImageVariants(corrupted).then(
          () => 201,
          error => error.status ?? error,
        );

        expect([201, 422]).toContain(status);
      }),
      { seed: 5, numRuns: 60 },
    );
  });
});

test('a large photo is reduced to a full size and a square thumbnail', async () => {
  const { full, thumbnail } = await createImageVariants(
    await createImage(4000, 3000).jpeg().toBuffer(),
  );

  expect(await sharp(full).metadata()).toMatchObject({
    width: 1600,
    height: 1200,
  });
  expect(await sharp(thumbnail).metadata()).toMatchObject({
    width: 480,
    height: 480,
  });
});

test.each(['png', 'webp', 'gif', 'avif', 'tiff'] as const)(
  'a %s image is refused',
  async format => {
    const upload = await createImage(16, 16).toFormat(format).toBuffer();

    await expect(createImageVariants(upload)).rejects.toMatchObject({
      status: 422,
      code: 'unsupported_image',
    });
  },
);

test('a JPEG over the pixel limit is refused from its header', async () => {
  const upload = await createImage(16, 16).jpeg().toBuffer();
  const frameHeaderIndex = upload.indexOf(Buffer.from([0xff, 0xc0]));
  upload.writeUInt16BE(9000, frameHeaderIndex + 5);
  upload.writeUInt16BE(9000, frameHeaderIndex + 7);

  await expect(createImageVariants(upload)).rejects.toMatchObject({
    code: 'image_too_large',
    message: expect.stringContaining('9000x9000'),
  });
});

test('a HEIC over the pixel limit is refused from its header', async () => {
  const upload = Buffer.from(SIDEWAYS_HEIC);
  const sizeBoxIndex = upload.indexOf('ispe');
  upload.writeUInt32BE(9000, sizeBoxIndex + 8);
  upload.writeUInt32BE(9000, sizeBoxIndex + 12);

  await expect(createImageVariants(upload)).rejects.toMatchObject({
    code: 'image_too_large',
  });
});

test('at most two images are processed at a time', async () => {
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

  expect(Math.max(...activeCounts)).toBeLessThanOrEqual(2);
});
