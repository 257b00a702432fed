import { matchesQuery } from './nameMatching';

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
