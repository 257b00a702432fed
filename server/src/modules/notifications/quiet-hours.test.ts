import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { getQuietHoursEnd } from './quiet-hours.js';

const overnight = {
  quietStart: '22:00',
  quietEnd: '08:00',
  timeZone: 'America/Chicago',
};

describe('getQuietHoursEnd', () => {
  it.each([
    ['a minute before the start', '2027-01-10T21:59:00-06:00', null],
    ['at the start', '2027-01-10T22:00:00-06:00', '2027-01-11T08:00:00-06:00'],
    [
      'after midnight',
      '2027-01-11T00:30:00-06:00',
      '2027-01-11T08:00:00-06:00',
    ],
    [
      'a second before the end',
      '2027-01-11T07:59:59-06:00',
      '2027-01-11T08:00:00-06:00',
    ],
    ['at the end', '2027-01-11T08:00:00-06:00', null],
    [
      'on the night daylight saving starts',
      '2027-03-13T23:00:00-06:00',
      '2027-03-14T08:00:00-05:00',
    ],
    [
      'on the night daylight saving ends',
      '2027-11-06T23:00:00-05:00',
      '2027-11-07T08:00:00-06:00',
    ],
  ])('handles 22:00 to 08:00 %s', (_title, now, expected) => {
    expect(getQuietHoursEnd(overnight, new Date(now))).toEqual(
      expected && new Date(expected),
    );
  });

  it('handles a range within one day', () => {
    const afternoon = {
      quietStart: '13:00:00',
      quietEnd: '15:30:00',
      timeZone: 'Asia/Kolkata',
    };

    expect(
      getQuietHoursEnd(afternoon, new Date('2027-01-10T14:00:00+05:30')),
    ).toEqual(new Date('2027-01-10T15:30:00+05:30'));
  });

  it('treats an equal start and end as disabled', () => {
    const disabled = { ...overnight, quietEnd: '22:00' };

    expect(
      getQuietHoursEnd(disabled, new Date('2027-01-10T22:00:00-06:00')),
    ).toBeNull();
  });

  it('returns a time within the next 25 hours, also around daylight-saving changes', () => {
    const time = fc
      .tuple(fc.integer({ min: 0, max: 23 }), fc.constantFrom('00', '15', '30'))
      .map(([hour, minute]) => `${String(hour).padStart(2, '0')}:${minute}`);
    const transition = fc.constantFrom(
      '2027-03-14T08:00:00Z',
      '2027-11-07T07:00:00Z',
    );
    const offsetMinutes = fc.integer({ min: -1500, max: 1500 });

    fc.assert(
      fc.property(
        time,
        time,
        transition,
        offsetMinutes,
        (quietStart, quietEnd, instant, minutes) => {
          const now = new Date(Date.parse(instant) + minutes * 60_000);
          const end = getQuietHoursEnd(
            { ...overnight, quietStart, quietEnd },
            now,
          );
          fc.pre(end !== null);

          expect(end.getTime()).toBeGreaterThan(now.getTime());
          expect(end.getTime() - now.getTime()).toBeLessThanOrEqual(
            25 * 3_600_000,
          );
        },
      ),
      { seed: 6, numRuns: 2000 },
    );
  });
});
