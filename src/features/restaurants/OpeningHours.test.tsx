import { act, screen } from '@testing-library/react-native';
import type { RestaurantDetail } from '../../api/restaurants';
import {
  createOpeningHours,
  createRestaurantDetail,
} from '../../test/factories/restaurants';
import { pressButton } from '../../test/pressButton';
import { renderWithProviders } from '../../test/renderWithProviders';
import { RestaurantHeading } from './RestaurantHeading';

const MINUTE_MS = 60_000;
const MONDAY_EVENING = Date.parse('2027-01-11T21:59:00-06:00');
const MONDAY_NIGHT = Date.parse('2027-01-11T23:00:00-06:00');
const NEXT_MONDAY_EVENING = Date.parse('2027-01-18T21:00:00-06:00');

/** As the server responded on Monday evening: open on Mondays from 11:30 to 22:00. */
function renderHeading(now: number, overrides: Partial<RestaurantDetail> = {}) {
  jest.useFakeTimers({ now, advanceTimers: true });
  const restaurant = createRestaurantDetail({
    hours: createOpeningHours(),
    schedule: { timeZone: 'America/Chicago', weeklyIntervals: [[690, 1320]] },
    ...overrides,
  });
  return renderWithProviders(
    <RestaurantHeading restaurant={restaurant} updatedAt={MONDAY_EVENING} />,
  );
}

afterEach(() => jest.useRealTimers());

test("the status expands to the week's hours", async () => {
  await renderHeading(MONDAY_EVENING);

  await pressButton('Open · closes 10 PM');

  expect(screen.getByText('11:30 AM – 10 PM')).toBeOnTheScreen();
});

test('a page left open past closing time turns Closed', async () => {
  await renderHeading(MONDAY_EVENING);
  await screen.findByText('Open');

  act(() => jest.advanceTimersByTime(MINUTE_MS));

  expect(screen.getByText('Closed')).toBeOnTheScreen();
});

test('a page that was cached while open is Closed after closing time', async () => {
  await renderHeading(MONDAY_NIGHT);

  expect(await screen.findByText('Closed')).toBeOnTheScreen();
});

test('hours that depend on the date give no status a week after they were cached', async () => {
  await renderHeading(NEXT_MONDAY_EVENING, {
    hours: createOpeningHours({ isDateDependent: true }),
  });

  expect(await screen.findByText('Opening hours')).toBeOnTheScreen();
});

test('missing hours are unknown, not closed', async () => {
  await renderHeading(MONDAY_EVENING, { hours: null, schedule: null });

  expect(await screen.findByText('Opening hours not known')).toBeOnTheScreen();
});
