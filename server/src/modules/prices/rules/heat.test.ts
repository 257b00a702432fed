import { expect, test } from 'vitest';
import { ReportHistory } from '../../../test/report-history.js';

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
    "a team check verifies the user's price",
    createHistory().add('A', 5).add('team', 5),
    [4, 0],
  ],
  [
    "a new price past a menu scan's limit earns nothing",
    createHistory().add('A', 5, { isOverHeatLimit: true }),
    [0],
  ],
  [
    'several prices for one dish earn 1',
    createHistory().add('A', 5).add('A', 6).add('A', 7),
    [1, 0, 0],
  ],
  [
    'a new price earns again after 60 days',
    createHistory()
      .add('A', 5)
      .add('A', 6, { day: 59 })
      .add('A', 7, { day: 60 }),
    [1, 0, 1],
  ],
  [
    'two users who alternate earn each reward once',
    createHistory().add('A', 5).add('B', 5).add('A', 6).add('B', 6),
    [4, 2, 0, 0],
  ],
  [
    'repeating a blocked user earns neither of them anything',
    createHistory()
      .add('A', 5)
      .add('B', 5, { blockedUserIds: ['A'] }),
    [1, 0],
  ],
  [
    'repeating a price that one helped to verify earns nothing',
    createHistory().add('A', 5).add('B', 5).add('A', 5, { day: 1 }),
    [4, 2, 0],
  ],
  [
    'an earlier reporter earns 2 for confirming a price that needs a check',
    createHistory().add('A', 5).add('B', 5).add('A', 5, { day: 200 }),
    [4, 2, 2],
  ],
  [
    'a ban takes back the Heat that its reports gave others',
    createHistory().add('A', 5).add('B', 5).ban('B'),
    [1, 0],
  ],
  [
    'a confirmation becomes a new price when the first report is removed',
    createHistory().add('A', 5).add('B', 5).undo('A'),
    [1],
  ],
])('%s', (_title, history, expected) => {
  expect(history.replayReports().map(report => report.heat)).toEqual(expected);
});

test.each([
  ['repeats the current price', createHistory().add('A', 5).add('B', 5), true],
  [
    'returns to an earlier price',
    createHistory().add('A', 5).add('B', 6).add('C', 5),
    false,
  ],
  [
    'repeats a price that is too old to pair with',
    createHistory().add('A', 5).add('B', 5, { day: 61 }),
    true,
  ],
  [
    "repeats its author's own price",
    createHistory().add('A', 5).add('A', 5, { day: 61 }),
    false,
  ],
])(
  'decides whether a report that %s is a confirmation',
  (_title, history, expected) => {
    expect(history.replayReports().at(-1)?.isConfirmation).toBe(expected);
  },
);
