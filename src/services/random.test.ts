import { createRandomService } from './random';

test.each([
  [0x00, '00000000-0000-4000-8000-000000000000'],
  [0xff, 'ffffffff-ffff-4fff-bfff-ffffffffffff'],
])('sets the UUID version and variant over bytes of %i', (byte, expected) => {
  const random = createRandomService(byteCount =>
    new Uint8Array(byteCount).fill(byte),
  );

  expect(random.createUuid()).toBe(expected);
});
