import fc from 'fast-check';
import { expect, test } from 'vitest';
import { normalizeSearchText } from './search-text.ts';

test.each([
  ['Ben’s', 'bens'],
  ['Bœuf', 'boeuf'],
  ['Đậu', 'dau'],
  [' PAD  Thai! ', 'pad thai'],
  ['İskender', 'iskender'],
  ['100% _beef', '100 beef'],
  ['मसाला डोसा', 'मसाला डोसा'],
  ['ぎょうざ', 'ぎょうざ'],
  ['비빔밥', '비빔밥'],
])('normalizes %j to %j', (text, expected) => {
  expect(normalizeSearchText(text)).toBe(expected);
});

test('gives composed and decomposed text one form', () => {
  fc.assert(
    fc.property(
      fc.string({ unit: fc.constantFrom(...'aéñởĐßぎ비 ') }),
      text => {
        expect(normalizeSearchText(text.normalize('NFD'))).toBe(
          normalizeSearchText(text),
        );
      },
    ),
    { seed: 1 },
  );
});
