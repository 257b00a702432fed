import { formatClockTime } from '../../format';
import { formatNextChange, formatPeriods } from './hoursText';

test.each([
  ['22:00', '10 PM'],
  ['09:30', '9:30 AM'],
  ['12:00', '12 PM'],
  ['00:30', '12:30 AM'],
  ['00:00', 'midnight'],
  ['24:00', 'midnight'],
])('%s renders as "%s"', (time, expectedText) => {
  expect(formatClockTime(time)).toBe(expectedText);
});

test.each([
  ['open', { weekday: 1, time: '22:00', daysAhead: 0 }, 'closes 10 PM'],
  ['open', { weekday: 2, time: '02:00', daysAhead: 1 }, 'closes 2 AM'],
  ['open', { weekday: 2, time: '22:00', daysAhead: 1 }, 'closes Tuesday 10 PM'],
  ['open', null, '24 hours'],
  [
    'open',
    { weekday: 1, time: '21:00', daysAhead: 0, isEstimated: true },
    'closing time not known',
  ],
  ['closed', { weekday: 1, time: '16:30', daysAhead: 0 }, 'opens 4:30 PM'],
  [
    'closed',
    { weekday: 2, time: '08:00', daysAhead: 1 },
    'opens 8 AM tomorrow',
  ],
  ['closed', { weekday: 7, time: '08:00', daysAhead: 6 }, 'opens Sunday 8 AM'],
] as const)(
  'the state %s with nextChange %j renders as "%s"',
  (state, nextChange, expectedText) => {
    expect(formatNextChange({ state, nextChange })).toBe(expectedText);
  },
);

test.each([
  [[], 'Closed'],
  [
    [{ opens: '17:00', closes: '21:00', isOpenEnded: true as const }],
    'From 5 PM',
  ],
  [[{ opens: '00:00', closes: '24:00' }], '24 hours'],
  [
    [
      { opens: '10:00', closes: '14:00' },
      { opens: '18:00', closes: '02:00' },
    ],
    '10 AM – 2 PM\n6 PM – 2 AM',
  ],
])('the periods %j render as %j', (periods, expectedText) => {
  expect(formatPeriods({ weekday: 1, periods })).toBe(expectedText);
});
