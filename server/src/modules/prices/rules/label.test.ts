import fc from 'fast-check';
import { expect, test } from 'vitest';
import { getDateOnDay, ReportHistory } from '../../../test/report-history.js';

const createHistory = () => new ReportHistory();
const createVerifiedHistory = () => createHistory().add('A', 5).add('B', 5);
const createOverriddenHistory = () =>
  createHistory().add('team', 5).add('A', 1).add('B', 1);
const VERIFIED = { currentPrice: '5', label: 'verified', spottedBy: null };
const expectSpotted = (spottedBy: string | null, currentPrice = '5') => ({
  currentPrice,
  label: 'spotted',
  spottedBy,
  verifiedAt: null,
});

test.each([
  ['A 5 by hand', createHistory().add('A', 5), 0, expectSpotted('A')],
  [
    'A 5 by menu scan',
    createHistory().add('A', 5, { source: 'menu_scan' }),
    0,
    expectSpotted('A'),
  ],
  [
    'A 5 by menu scan, B 5',
    createHistory().add('A', 5, { source: 'menu_scan' }).add('B', 5),
    0,
    VERIFIED,
  ],
  ['A 5, A 5', createHistory().add('A', 5).add('A', 5), 0, expectSpotted('A')],
  [
    'A 5, B 5 on day 60',
    createHistory().add('A', 5).add('B', 5, { day: 60 }),
    60,
    { ...VERIFIED, verifiedAt: getDateOnDay(60) },
  ],
  [
    'A 5, B 5 on day 61',
    createHistory().add('A', 5).add('B', 5, { day: 61 }),
    61,
    expectSpotted('B'),
  ],
  [
    'A 5, B 5 with a block between them',
    createHistory()
      .add('A', 5)
      .add('B', 5, { blockedUserIds: ['A'] }),
    0,
    expectSpotted('A'),
  ],
  [
    "A 5, B 5, A's account is deleted",
    createVerifiedHistory().deleteAccount('A'),
    0,
    VERIFIED,
  ],
  [
    "A 5, A's account is deleted",
    createHistory().add('A', 5).deleteAccount('A'),
    0,
    expectSpotted(null),
  ],
  [
    "A 5, A's account is deleted, B 5",
    createHistory().add('A', 5).deleteAccount('A').add('B', 5),
    0,
    expectSpotted('B'),
  ],
  ['team 5', createHistory().add('team', 5), 0, VERIFIED],
  [
    'website 5, owner 5',
    createHistory().add('website', 5).add('owner', 5),
    0,
    { label: 'from_restaurant' },
  ],
  [
    'website 5, A 5',
    createHistory().add('website', 5).add('A', 5),
    0,
    expectSpotted('A'),
  ],
  [
    'A 5, website 5',
    createHistory().add('A', 5).add('website', 5),
    0,
    expectSpotted('A'),
  ],
  [
    'A 5, B 5, website 5',
    createVerifiedHistory().add('website', 5),
    0,
    VERIFIED,
  ],
  [
    'A 5, B 5, owner 6',
    createVerifiedHistory().add('owner', 6),
    0,
    { currentPrice: '6', label: 'from_restaurant' },
  ],
  [
    'A 5, B 5, C 6',
    createVerifiedHistory().add('C', 6),
    0,
    expectSpotted('C', '6'),
  ],
  [
    'A 5, B 5, C 6, C undoes it',
    createVerifiedHistory().add('C', 6).undo('C'),
    0,
    VERIFIED,
  ],
  [
    'A 5, B 6, C 5',
    createHistory()
      .add('A', 5)
      .add('B', 6, { day: 10 })
      .add('C', 5, { day: 20 }),
    20,
    expectSpotted('C'),
  ],
  [
    "A 5, B 6, C 5, B's report is removed",
    createHistory().add('A', 5).add('B', 6).add('C', 5).undo('B'),
    0,
    VERIFIED,
  ],
  [
    'A 5, B 5, C 6, D 6, A 5',
    createVerifiedHistory().add('C', 6).add('D', 6).add('A', 5),
    0,
    expectSpotted('A'),
  ],
  [
    'team 5, A 6, B 5',
    createHistory().add('team', 5).add('A', 6).add('B', 5),
    0,
    expectSpotted('B'),
  ],
  [
    'A 5, A is banned, B 5',
    createHistory().add('A', 5).ban('A').add('B', 5),
    0,
    expectSpotted('B'),
  ],
  [
    'A 5, A is banned, B 5, the ban is lifted',
    createHistory().add('A', 5).ban('A').add('B', 5).liftBan('A'),
    0,
    VERIFIED,
  ],
  [
    'team 5, A 1, B 1, both are banned',
    createOverriddenHistory().ban('A').ban('B'),
    0,
    VERIFIED,
  ],
  [
    'team 5, A 1, B 1, both bans are lifted',
    createOverriddenHistory().ban('A').ban('B').liftBan('A').liftBan('B'),
    0,
    { ...VERIFIED, currentPrice: '1' },
  ],
  [
    'A 5, B 5 with a block between them, A undoes it',
    createHistory()
      .add('A', 5)
      .add('B', 5, { blockedUserIds: ['A'] })
      .undo('A'),
    0,
    expectSpotted('B'),
  ],
  [
    "B 5 on day 2, then A's 5 from day 1 arrives",
    createHistory().add('B', 5, { day: 2 }).add('A', 5, { day: 1 }),
    5,
    { ...VERIFIED, verifiedAt: getDateOnDay(2) },
  ],
  [
    'A 5, B 5, C 5, A undoes it',
    createVerifiedHistory().add('C', 5).undo('A'),
    0,
    VERIFIED,
  ],
  [
    'A 5, B 5, A undoes it',
    createVerifiedHistory().undo('A'),
    0,
    expectSpotted('B'),
  ],
  [
    'A 5, B 5, C 6, D 5 on day 100',
    createVerifiedHistory().add('C', 6).add('D', 5, { day: 100 }),
    100,
    expectSpotted('D'),
  ],
  [
    'A 5, B 5, C 5 on day 100',
    createVerifiedHistory().add('C', 5, { day: 100 }),
    100,
    { ...VERIFIED, verifiedAt: getDateOnDay(0) },
  ],
  [
    'A 5, B 5, C 5 on day 100, seen on day 181',
    createVerifiedHistory().add('C', 5, { day: 100 }),
    181,
    { label: 'needs_check' },
  ],
  ['verified 180 days ago', createVerifiedHistory(), 180, VERIFIED],
  [
    'verified 181 days ago',
    createVerifiedHistory(),
    181,
    { label: 'needs_check' },
  ],
  [
    'needs check, A 5',
    createVerifiedHistory().add('A', 5, { day: 200 }),
    200,
    expectSpotted('A'),
  ],
  [
    'needs check, A 5, B 5',
    createVerifiedHistory().add('A', 5, { day: 200 }).add('B', 5, { day: 201 }),
    201,
    VERIFIED,
  ],
  [
    "A 6 on day 2, then B's 5 from day 1 arrives",
    createHistory().add('A', 6, { day: 2 }).add('B', 5, { day: 1 }),
    5,
    expectSpotted('A', '6'),
  ],
])('derives the label of: %s', (_title, history, day, expected) => {
  expect(history.getMeal(day)).toMatchObject(expected);
});

test('derives no state when every report is withdrawn', () => {
  expect(createHistory().add('A', 5).ban('A').getMeal()).toBeNull();
});

test.each([
  [
    'a user supplies a missing section',
    createHistory().add('A', 5).add('B', 5, { section: 'Noodles' }),
    'Noodles',
  ],
  [
    'a user does not replace a section',
    createHistory()
      .add('A', 5, { section: 'Noodles' })
      .add('B', 5, { section: 'Drinks' }),
    'Noodles',
  ],
  [
    "the restaurant's menu replaces a section",
    createHistory()
      .add('A', 5, { section: 'Mains' })
      .add('website', 5, { section: 'Noodles' }),
    'Noodles',
  ],
  [
    'a report with no section keeps it',
    createHistory().add('A', 5, { section: 'Noodles' }).add('team', 6),
    'Noodles',
  ],
])('%s', (_title, history, expected) => {
  expect(history.getMeal()?.section).toBe(expected);
});

test('never verifies a price from one user, the website and the owner alone', () => {
  const reportArbitrary = fc.tuple(
    fc.constantFrom('A', 'website', 'owner'),
    fc.constantFrom(5, 6),
    fc.nat(300),
  );
  fc.assert(
    fc.property(fc.array(reportArbitrary, { minLength: 1 }), reports => {
      const history = createHistory();
      reports.forEach(([author, price, day]) =>
        history.add(author, price, { day }),
      );
      expect(history.getMeal(300)?.label).toMatch(
        /^(spotted|from_restaurant)$/,
      );
    }),
    { seed: 1 },
  );
});
