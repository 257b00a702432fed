import { expect, test } from 'vitest';
import { ReportHistory } from '../../test/evidence.js';
import { deriveRewards } from './heat.js';

const createHistory = () => new ReportHistory();

test.each([
  ['a new price earns 1', createHistory().add('A', 5), [1]],
  [
    'a different price is a new price',
    createHistory().add('A', 5).add('B', 6),
    [1, 1],
  ],
  [
    'a repeated report earns nothing',
    createHistory().add('A', 5).add('A', 5),
    [1, 0],
  ],
  [
    'a confirmation earns 2, and the first reporter 3 more',
    createHistory().add('A', 5).add('B', 5),
    [4, 2],
  ],
  [
    'a price earns for becoming verified only once',
    createHistory().add('A', 5).add('B', 5).add('C', 5),
    [4, 2, 2],
  ],
  [
    "confirming the website's price earns 2",
    createHistory().add('website', 5).add('A', 5),
    [0, 2],
  ],
  [
    "a team check verifies the member's price",
    createHistory().add('A', 5).add('team', 5),
    [4, 0],
  ],
  [
    "a new price past a menu scan's limit earns nothing",
    createHistory().add('A', 5, { isOverHeatLimit: true }),
    [0],
  ],
])('%s', (_title, history, expected) => {
  expect(deriveRewards(history.reports).map(reward => reward.heat)).toEqual(
    expected,
  );
});
