import { act, screen } from '@testing-library/react-native';
import { MINUTES_PER_DAY } from '../domain';
import { TEST_POSITION } from '../test/createTestServices';
import { createCity } from '../test/factories/nearby';
import { renderWithProviders } from '../test/renderWithProviders';
import { VisitDetails } from './VisitDetails';

/** 400 m away, and open on Mondays from 11:00 to 14:00 and from 17:00 to 21:00. */
const restaurant = {
  lat: TEST_POSITION.lat + 0.0036,
  lng: TEST_POSITION.lng,
  schedule: {
    timeZone: 'America/Chicago',
    weeklyIntervals: [
      [660, 840],
      [1020, 1260],
    ] as [number, number][],
  },
};

async function renderAt(localTime: string) {
  jest.useFakeTimers({ now: new Date(`2027-01-11T${localTime}-06:00`) });
  await renderWithProviders(<VisitDetails restaurant={restaurant} />, {
    city: createCity(),
    position: TEST_POSITION,
  });
}

afterEach(() => jest.useRealTimers());

test('shows the distance, the walk and the status', async () => {
  await renderAt('12:00');

  expect(screen.getByText('0.2 mi · 5 min walk · Open')).toBeOnTheScreen();
});

test('shows the next opening of the same day', async () => {
  await renderAt('15:00');

  expect(screen.getByText('Opens 5 PM')).toBeOnTheScreen();
});

test('renders the status when the phone lacks the time zone of the city', async () => {
  const schedule = {
    timeZone: 'Not/A_Zone',
    weeklyIntervals: [[0, 7 * MINUTES_PER_DAY]] as [number, number][],
  };

  await renderWithProviders(
    <VisitDetails restaurant={{ ...restaurant, schedule }} />,
  );

  expect(screen.getByText('Open')).toBeOnTheScreen();
});

test('changes to Closed at closing time', async () => {
  await renderAt('20:59');

  await act(() => jest.advanceTimersByTimeAsync(60_000));

  expect(screen.getByText('Closed')).toBeOnTheScreen();
});
