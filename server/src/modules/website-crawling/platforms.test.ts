import { expect, test } from 'vitest';
import { findPlatformKind } from './platforms.js';

test.each([
  ['https://m.facebook.com/luz', 'social network'],
  ['https://www.tripadvisor.co.uk/luz', 'social network'],
  ['https://www.doordash.com/store/luz', 'delivery platform'],
  ['https://deliveroo.fr/luz', 'delivery platform'],
  ['https://lunchbox.com/', undefined],
  ['https://luz.example/facebook.com', undefined],
])('the kind of %s is %s', (url, kind) => {
  expect(findPlatformKind(new URL(url))).toBe(kind);
});
