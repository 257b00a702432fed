import { expect, test } from 'vitest';
import { filterByQuery } from './search-terms.js';

const NAMES = [
  'Cheeseburger',
  'A.J.’s Bar-B-Q',
  'Saint James',
  'Beef stew',
  'Beer',
  '兰州牛肉面',
];

test.each([
  ['burgers', ['Cheeseburger']],
  ['aj bbq', ['A.J.’s Bar-B-Q']],
  ['st james', ['Saint James']],
  ['cheap beef', ['Beef stew']],
  ['cheesburger', ['Cheeseburger']],
  ['牛肉面', ['兰州牛肉面']],
  ['sushi', []],
  ['', NAMES],
])('%j selects %j', (query, expected) => {
  expect(filterByQuery(NAMES, query, name => name)).toEqual(expected);
});
