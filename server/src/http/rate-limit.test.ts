import { expect, test } from 'vitest';
import { useTestDatabase } from '../test/database.js';
import {
  defineRateLimit,
  getNetworkKey,
  RateLimitError,
} from './rate-limit.js';

useTestDatabase();

const limit = defineRateLimit({ name: 'test', points: 1, durationSeconds: 60 });

test.each([
  ['192.0.2.1', '192.0.2.1'],
  ['192.0.2.1', '::ffff:192.0.2.1'],
  ['2001:db8:0:1::1', '2001:db8:0:1:ffff::2'],
])('%s and %s share a limit', async (first, second) => {
  await limit.consume(getNetworkKey(first));

  await expect(limit.consume(getNetworkKey(second))).rejects.toThrow(
    RateLimitError,
  );
});

test.each([
  ['192.0.2.1', '192.0.2.2'],
  ['::ffff:192.0.2.1', '::ffff:192.0.2.2'],
  ['2001:db8:0:1::1', '2001:db8:0:2::1'],
])('%s and %s have separate limits', (first, second) => {
  expect(getNetworkKey(first)).not.toBe(getNetworkKey(second));
});
