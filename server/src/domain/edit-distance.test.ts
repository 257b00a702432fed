import fc from 'fast-check';
import { expect, test } from 'vitest';
import { isOneEditApart, listTypoCorrections } from './edit-distance.js';

const wordArbitrary = fc.string({
  unit: fc.constantFrom('a', 'b'),
  minLength: 4,
  maxLength: 6,
});

test('the corrections of a word are the words that are one edit apart', () => {
  fc.assert(
    fc.property(wordArbitrary, wordArbitrary, (typed, word) => {
      expect(listTypoCorrections(typed).includes(word)).toBe(
        isOneEditApart(typed, word),
      );
    }),
    { seed: 5, numRuns: 500 },
  );
});

test.each(['pho', '兰州牛肉面', '12345'])('%s has no corrections', text => {
  expect(listTypoCorrections(text)).toEqual([]);
});
