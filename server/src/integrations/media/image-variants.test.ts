import fc from 'fast-check';
import sharp from 'sharp';
import { describe, expect, test } from 'vitest';
import { SIDEWAYS_HEIC, SIDEWAYS_JPEG } from '../../test/photo-factories.js';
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

  test('is rejected when truncated', async () => {
    await expect(
      createImageVariants(upload.subarray(0, -280)),
    ).rejects.toMatchObject({ code: 'unsupported_image' });
  });

  test('is decoded or rejected, whichever bytes are corrupted', async () => {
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
  'a %s image is rejected',
  async format => {
    const upload = await createImage(16, 16).toFormat(format).toBuffer();

    await expect(createImageVariants(upload)).rejects.toMatchObject({
      status: 422,
      code: 'unsupported_image',
    });
  },
);
