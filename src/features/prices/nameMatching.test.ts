import { isSameName, matchesQuery } from './nameMatching';

test.each([' pad  thai ', 'PAD THAI', 'Pad-Thai'])(
  '%j names the same dish as "Pad Thai"',
  name => {
    expect(isSameName(name, 'Pad Thai')).toBe(true);
  },
);

test('vowel signs keep two Devanagari names apart', () => {
  expect(isSameName('दाल', 'दिल')).toBe(false);
});

test.each([
  ['bens', 'Ben’s'],
  ['boeuf', 'Bœuf bourguignon'],
  ['dau', 'Đậu hũ'],
  ['luz dona', 'Taquería Doña Luz'],
  ['ラーメン', '味噌ラーメン'],
])('the query %j finds %j', (query, name) => {
  expect(matchesQuery(name, query)).toBe(true);
});

test('every word of a query must match', () => {
  expect(matchesQuery('Taquería Doña Luz', 'dona rosa')).toBe(false);
});
