import fc from 'fast-check';
import { extractCode } from './CodeInput';

test.each([
  ['042', '042'],
  ['042 517', '042517'],
  ['042-517\n', '042517'],
  ['Valid for 10 minutes: 042517 is your code', '042517'],
])('parses %j as %s', (text, expected) => {
  expect(extractCode(text)).toBe(expected);
});

test('returns at most 6 characters, all digits', () => {
  fc.assert(
    fc.property(fc.string(), text => /^\d{0,6}$/.test(extractCode(text))),
    { seed: 4 },
  );
});
