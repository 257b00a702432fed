import fc from 'fast-check';
import { DateTime } from 'luxon';
import { afterEach, describe, expect, test, vi } from 'vitest';
import {
  getOpeningStatus,
  listDailyHours,
  MINUTES_PER_WEEK,
} from '../../domain/opening-status.js';
import { parseOpeningHours } from './parse-opening-hours.js';

const WEEKDAYS = ['Mo', 'Tu', 'We', 'Th', 'Fr', 'Sa', 'Su'];
const TIME_ZONE = 'America/Chicago';

/** `localTime` is a weekday and a time, such as `Tu 01:00`, in the first week of June 2026. */
function getStatusAt(source: string, localTime: string) {
  const day = WEEKDAYS.indexOf(localTime.slice(0, 2)) + 1;
  const now = DateTime.fromISO(`2026-06-0${day}T${localTime.slice(3)}`, {
    zone: TIME_ZONE,
  });
  const hours = parseOpeningHours(source, now.toJSDate());
  return getOpeningStatus(hours, TIME_ZONE, now.toJSDate());
}

function getIntervals(source: string, date = '2026-06-03') {
  return parseOpeningHours(source, new Date(date))?.weeklyIntervals;
}

afterEach(() => {
  vi.unstubAllEnvs();
});

describe('parseOpeningHours', () => {
  test('counts minutes from Monday 00:00 and splits Sunday night at the end of the week', () => {
    expect(parseOpeningHours(' Su 18:00-02:00 ')).toEqual({
      source: 'Su 18:00-02:00',
      weeklyIntervals: [
        [0, 120],
        [9720, 10080],
      ],
    });
  });

  test.each([
    'Mo-Fr,PH 09:00-17:00',
    'PH,Mo-Fr 09:00-17:00',
    'Mo-Fr 09:00-17:00; PH off',
    'PH off; Mo-Fr 09:00-17:00',
    'Mo-Fr 09:00-17:00; Sa,Su,PH off',
    'Mo-Th 09:00-17:00, PH 10:00-12:00,14:00-16:00, Fr 09:00-17:00',
    'Mo-Fr 09:00-17:00; Dec 24-26 off; Jan 01 off; easter off',
    'Mo-Fr 09:00-17:00; Nov Th[4] off',
    'Mo-Fr 09:00-17:00; Dec 24-Jan 02 off',
    'Apr-Oct Mo-Fr 09:00-17:00; Nov-Mar Mo-Fr 11:00-15:00',
    'Mo-Fr 09:00-17:00+',
    'Mo-Fr 09:00-17:00 "lunch"',
    'mon-fri 9am to 5pm',
    'Mo–Fr 9:00–17:00;',
  ])('reads %s as weekdays from 09:00 to 17:00', source => {
    expect(getIntervals(source)).toEqual(
      [0, 1440, 2880, 4320, 5760].map(midnight => [
        midnight + 540,
        midnight + 1020,
      ]),
    );
  });

  test.each([
    '',
    'ask the owner',
    'Mo-Su',
    'Su-Tu closed; We-Sa unknown',
    'sunrise-22:00',
    'Dec 25 off',
    'PH off',
    'Mo 10:00-12:00; '.repeat(20),
  ])('returns null for "%s"', source => {
    expect(parseOpeningHours(source)).toBeNull();
  });

  test('evaluates a season for the given date', () => {
    const source = 'Apr-Oct Mo 09:00-17:00; Nov-Mar Mo 11:00-15:00';
    expect(getIntervals(source, '2026-01-12')).toEqual([[660, 900]]);
  });

  test('omits a day that a date rule closes', () => {
    const source = 'We,Th 09:00-17:00; Nov Th[4] off';
    expect(getIntervals(source, '2026-11-26')).toEqual([[3420, 3900]]);
  });

  test('keeps the hours of a restaurant that is closed for the season', () => {
    expect(
      parseOpeningHours('Apr-Oct 10:00-20:00', new Date('2026-01-12')),
    ).toMatchObject({ weeklyIntervals: [], isDateDependent: true });
  });

  test("keeps wall-clock times in a week in which the process's offset changes", () => {
    vi.stubEnv('TZ', 'Europe/Berlin');
    expect(getIntervals('Mar Su 10:00-20:00', '2026-03-28')).toEqual([
      [9240, 9840],
    ]);
  });

  test.each(['Asia/Kolkata', 'America/Santiago', 'Pacific/Kiritimati'])(
    'gives the same intervals in a process in %s',
    processTimeZone => {
      vi.stubEnv('TZ', processTimeZone);
      expect(getIntervals('Mo 18:00-02:00')).toEqual([[1080, 1560]]);
    },
  );

  test('returns null or ordered intervals within the week for any text', () => {
    const fragment = fc.constantFrom(
      ...[
        'Mo',
        'Fr-Su',
        'PH',
        'Dec 25',
        'off',
        '24/7',
        '"note"',
        ';',
        ',',
        '||',
        '+',
      ],
      ...['10:00-14:00', '18:00-02:00', '00:00-24:00', '22:00-30:00'],
    );
    const source = fc.array(
      fc.oneof({ arbitrary: fragment, weight: 20 }, fc.string()),
      {
        maxLength: 6,
      },
    );
    fc.assert(
      fc.property(source, fragments => {
        const boundaries = getIntervals(fragments.join(' '))?.flat() ?? [];
        expect(boundaries).toEqual(
          [...new Set(boundaries)].sort((left, right) => left - right),
        );
        expect(
          boundaries.every(minute => minute >= 0 && minute <= MINUTES_PER_WEEK),
        ).toBe(true);
      }),
      { seed: 1, numRuns: 1000 },
    );
  });
});

describe('getOpeningStatus', () => {
  test.each([
    ['Mo 18:00-02:00', 'Tu 01:00', 'open'],
    ['Mo 18:00-02:00', 'Tu 02:00', 'closed'],
    ['Mo 18:00-02:00', 'Mo 18:00', 'open'],
    ['10:00-14:00,16:30-20:00', 'We 15:00', 'closed'],
    ['Fr-Sa 18:00-02:00; Su off', 'Su 01:00', 'open'],
    ['Mo-Su 18:00-02:00; Tu off', 'We 01:00', 'closed'],
    ['24/7; Tu off', 'Tu 01:00', 'closed'],
    ['ask the owner', 'We 12:00', 'unknown'],
    ['Mo-Su 17:00+', 'We 16:00', 'closed'],
    ['Mo-Su 17:00+', 'We 19:00', 'open'],
    ['Mo-Su 17:00+', 'We 23:30', 'unknown'],
    ['Mo-Fr 10:00-18:00; Sa unknown', 'Sa 12:00', 'unknown'],
  ])('%s on %s is %s', (source, localTime, expectedState) => {
    expect(getStatusAt(source, localTime).state).toBe(expectedState);
  });

  test('missing hours are unknown', () => {
    expect(getOpeningStatus(null, TIME_ZONE, new Date())).toEqual({
      state: 'unknown',
      nextChange: null,
    });
  });

  test("follows the city's daylight saving time", () => {
    const hours = parseOpeningHours('09:00-17:00');
    expect(
      getOpeningStatus(hours, TIME_ZONE, new Date('2026-01-05T14:30Z')).state,
    ).toBe('closed');
    expect(
      getOpeningStatus(hours, TIME_ZONE, new Date('2026-07-06T14:30Z')).state,
    ).toBe('open');
  });

  test.each([
    ['10:00-22:00', 'We 12:00', { weekday: 3, time: '22:00', daysAhead: 0 }],
    ['Su 18:00-02:00', 'Su 23:00', { weekday: 1, time: '02:00', daysAhead: 1 }],
    ['Mo 10:00-12:00', 'Mo 13:00', { weekday: 1, time: '10:00', daysAhead: 7 }],
    ['24/7', 'Su 23:00', null],
    [
      '17:00+',
      'We 18:00',
      { weekday: 3, time: '21:00', daysAhead: 0, isEstimated: true },
    ],
  ])(
    'gives the next change of %s on %s',
    (source, localTime, expectedChange) => {
      expect(getStatusAt(source, localTime).nextChange).toEqual(expectedChange);
    },
  );
});

describe('listDailyHours', () => {
  function listPeriods(source: string) {
    const hours = parseOpeningHours(source);
    return (hours ? listDailyHours(hours) : []).map(day =>
      day.periods.map(period => `${period.opens}-${period.closes}`).join(),
    );
  }

  test('keeps a night with the day on which it starts', () => {
    expect(listPeriods('Mo 11:00-14:00,18:00-02:00; Su 20:00-01:00')).toEqual([
      '11:00-14:00,18:00-02:00',
      ...Array<string>(5).fill(''),
      '20:00-01:00',
    ]);
  });

  test('marks a period that has no closing time', () => {
    const hours = parseOpeningHours('Mo 11:00-14:00,17:00+')!;
    const { periods } = listDailyHours(hours)[0]!;
    expect(periods.map(period => period.isOpenEnded)).toEqual([
      undefined,
      true,
    ]);
  });

  test('marks a day whose hours are unknown', () => {
    const hours = parseOpeningHours('Mo 11:00-14:00; Sa unknown')!;
    expect(listDailyHours(hours).filter(day => day.isUnknown)).toEqual([
      { weekday: 6, periods: [], isUnknown: true },
    ]);
  });

  test('lists a restaurant that never closes as open all day, every day', () => {
    expect(listPeriods('24/7')).toEqual(Array<string>(7).fill('00:00-24:00'));
  });
});
