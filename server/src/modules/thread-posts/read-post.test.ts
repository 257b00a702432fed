import { afterAll, expect, test } from 'vitest';
import { createMenuReader } from '../menu-reading/menu-reader.js';
import { readThreadPost } from './read-post.js';

const LOCALE = {
  countryCode: 'US',
  currency: 'USD',
  currencyDigits: 2,
  maxPrice: '10000',
};
const RESTAURANTS = [
  'Cedar Street Deli',
  'Amma’s Kitchen',
  'The Gyro',
  'Phở Bà Năm',
  'Twin Taco',
  'Twin Taco',
].map(name => ({ id: name, name }));

const reader = createMenuReader(undefined as never);
afterAll(() => reader.close());

function readPost(post: string) {
  return readThreadPost(
    post,
    RESTAURANTS,
    async text =>
      (
        await reader.read(
          { format: 'text', content: Buffer.from(text) },
          LOCALE,
        )
      ).items,
  );
}

async function listEntries(post: string) {
  return (await readPost(post)).entries.map(entry => Object.values(entry));
}

test.each([
  'Cedar Street Deli - falafel wrap $6.50',
  '1. **Cedar Street Deli**: Falafel wrap, $6.50',
  '* [Cedar Street Deli](https://example.test) – falafel wrap 6.50',
  'cedar street deli has a falafel wrap for only $6.50',
  "Cedar Street Deli has a falafel wrap for $6.50, can't beat it.",
  'The falafel wrap at Cedar Street Deli is $6.50.',
  'Falafel wrap for $6.50 from Cedar Street Deli',
  'I love Cedar Street Deli. Their falafel wrap is $6.50',
  'Cedar Street Deli\n- Falafel wrap $6.50\n- Lamb gyro $8.75',
  'Cedar Street: falafel wrap $6.50',
])('%j quotes the wrap', async post => {
  expect(await listEntries(post)).toEqual([
    ['Cedar Street Deli', 'Falafel wrap', '6.50'],
  ]);
});

test('restaurants keep the order of the post, with or without a price', async () => {
  expect(
    await listEntries("Pho Ba Nam is great!\nAmma's Kitchen - dosa $7"),
  ).toEqual([
    ['Phở Bà Năm', null, null],
    ['Amma’s Kitchen', 'Dosa', '7.00'],
  ]);
});

test('a dish is not taken for a restaurant of that name', async () => {
  expect(await listEntries('Anywhere that sells the gyro is fine')).toEqual([]);
});

test.each(['Unknown Diner - patty melt $9', 'Twin Taco - al pastor $3'])(
  '%j is marked as unmatched, and gives its price to no restaurant',
  async line => {
    const { entries, lines } = await readPost(`Cedar Street Deli\n${line}`);
    expect([entries[0]!.threadPrice, lines[1]!.status]).toEqual([
      null,
      'unmatched',
    ]);
  },
);
