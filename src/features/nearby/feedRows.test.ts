import { createSummary } from '../../test/factories/nearby';
import { createFeedRows } from './feedRows';

test('Open now drops a restaurant that has closed since it was loaded', () => {
  const schedule = {
    timeZone: 'UTC',
    weeklyIntervals: [[600, 900]] as [number, number][],
  };
  const pages = [{ items: [createSummary({}, { schedule })], nextPage: null }];
  const countMeals = (time: string) =>
    createFeedRows(pages, { openNow: true }, new Date(time)).filter(
      row => row.type === 'meal',
    ).length;

  expect(countMeals('2027-01-11T14:59Z')).toBe(1);
  expect(countMeals('2027-01-11T15:00Z')).toBe(0);
});
