import { createOpeningHours } from '../../test/factories/restaurants';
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
  [true, { weekday: 1, time: '22:00', daysAhead: 0 }, 'closes 10 PM'],
  [true, { weekday: 2, time: '02:00', daysAhead: 1 }, 'closes 2 AM'],
  [true, { weekday: 2, time: '22:00', daysAhead: 1 }, 'closes Tuesday 10 PM'],
  [true, null, '24 hours'],
  [
    true,
    { weekday: 1, time: '21:00', daysAhead: 0, isEstimated: true as const },
    'closing time not known',
  ],
  [false, { weekday: 1, time: '16:30', daysAhead: 0 }, 'opens 4:30 PM'],
  [false, { weekday: 2, time: '08:00', daysAhead: 1 }, 'opens 8 AM tomorrow'],
  [false, { weekday: 7, time: '08:00', daysAhead: 6 }, 'opens Sunday 8 AM'],
])(
  'isOpen %s with nextChange %j renders as "%s"',
  (isOpen, nextChange, expectedText) => {
    expect(formatNextChange(createOpeningHours({ isOpen, nextChange }))).toBe(
      expectedText,
    );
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
