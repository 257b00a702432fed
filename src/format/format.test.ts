import { formatAge, formatDayAge, formatDistance, formatTimestamp } from '.';

test.each([
  [0, '10\u00a0m'],
  [404, '400\u00a0m'],
  [996, '1\u00a0km'],
  [1240, '1.2\u00a0km'],
  [14_400, '14\u00a0km'],
])('formats %d metres as %s', (meters, expected) => {
  expect(formatDistance(meters, 'PT')).toBe(expected);
});

test.each([
  [76, 'US', '250\u00a0ft'],
  [640, 'US', '0.4\u00a0mi'],
  [1609, 'GB', '1\u00a0mi'],
  [640, 'IN', '640\u00a0m'],
])('formats %d metres in %s as %s', (meters, countryCode, expected) => {
  expect(formatDistance(meters, countryCode)).toBe(expected);
});

describe('times', () => {
  const now = new Date('2027-01-10T09:00');

  test.each([
    ['2027-01-10T09:30', 'Just now'],
    ['2027-01-10T08:58', 'Just now'],
    ['2027-01-10T00:10', 'Today'],
    ['2027-01-09T23:50', 'Yesterday'],
    ['2027-01-07T12:00', '3 days ago'],
    ['2026-12-27T12:00', '2 weeks ago'],
    ['2026-12-01T12:00', 'Last month'],
    ['2026-06-01T12:00', '7 months ago'],
    ['2024-06-01T12:00', '2 years ago'],
  ])('the age of %s is %s', (timestamp, expected) => {
    expect(formatAge(timestamp, now)).toBe(expected);
  });

  test.each([
    ['2027-01-10', 'Europe/Lisbon', 'Today'],
    ['2027-01-09', 'Europe/Lisbon', 'Yesterday'],
    ['2027-01-09', 'America/Chicago', 'Today'],
    ['2027-01-11', 'Europe/Lisbon', 'Today'],
    ['2027-01-05', 'Not/A_Zone', expect.stringMatching(/days ago$/)],
  ])(
    'at 03:00 UTC on 10 January, the age of %s in %s is %s',
    (day, timeZone, expected) => {
      expect(
        formatDayAge(day, { timeZone }, new Date('2027-01-10T03:00Z')),
      ).toEqual(expected);
    },
  );

  test('a timestamp shows its date unless it is from today', () => {
    expect(formatTimestamp('2027-01-10T08:42', now)).toBe('08:42');
    expect(formatTimestamp('2027-01-03T11:42', now)).toBe('3 Jan, 11:42');
  });
});
