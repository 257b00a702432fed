import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createNotificationSettings } from '../../test/factories/foodlists';
import { createCurrentUser } from '../../test/factories/users';
import {
  createErrorResponse,
  getRequests,
  type MockRoutes,
} from '../../test/mockApi';
import { renderWithProviders } from '../../test/renderWithProviders';
import { NotificationSettingsScreen } from './NotificationSettingsScreen';

const SAVE_ROUTE = 'PATCH /me/notification-settings';

async function renderScreen(api: MockRoutes = {}) {
  const result = await renderWithProviders(<NotificationSettingsScreen />, {
    user: createCurrentUser(),
    api: {
      'GET /me/notification-settings': createNotificationSettings(),
      [SAVE_ROUTE]: ({ body }) => createNotificationSettings(body as object),
      ...api,
    },
  });
  await screen.findByText('Quiet hours');
  return result;
}

/** The native switch names its value `value` on iOS and `on` on Android. */
function getSwitchValue(label: string) {
  const { props } = screen.getByLabelText(label);
  return props.value ?? props.on;
}

test('shows that notifications appear only while the app is open', async () => {
  await renderScreen();

  expect(screen.getByText(/while Fairplate is open/)).toBeOnTheScreen();
});

test.each([
  ['A saved list changes', { notifyListChanges: false }],
  ['Someone up-votes my add', { notifyUpvotes: false }],
  ['Pause notifications', { quietStart: '00:00', quietEnd: '00:00' }],
])('saves %j when it is switched off', async (label, expectedBody) => {
  await renderScreen();

  fireEvent(screen.getByLabelText(label), 'valueChange', false);

  await waitFor(() => expect(getSwitchValue(label)).toBe(false));
  expect(getRequests(SAVE_ROUTE).map(request => request.body)).toEqual([
    expectedBody,
  ]);
});

test("switching quiet hours on restores the user's times", async () => {
  const lastQuietHours = { quietStart: '23:30', quietEnd: '06:15' };
  await renderScreen({
    'GET /me/notification-settings': createNotificationSettings({
      quietStart: '00:00',
      quietEnd: '00:00',
      lastQuietHours,
    }),
  });

  fireEvent(screen.getByLabelText('Pause notifications'), 'valueChange', true);

  await screen.findByText('23:30');
  expect(getRequests(SAVE_ROUTE)).toMatchObject([{ body: lastQuietHours }]);
});

test('reverts a change that fails with an error message', async () => {
  await renderScreen({
    [SAVE_ROUTE]: createErrorResponse(503, 'service_unavailable'),
  });

  fireEvent(
    screen.getByLabelText('A saved list changes'),
    'valueChange',
    false,
  );

  await screen.findByText(/That setting wasn’t saved/);
  await waitFor(() =>
    expect(getSwitchValue('A saved list changes')).toBe(true),
  );
});

test('saves a new start of quiet hours', async () => {
  await renderScreen();

  fireEvent.press(screen.getByText('From'));
  fireEvent.press(await screen.findByRole('radio', { name: '23' }));
  fireEvent.press(screen.getByRole('radio', { name: '30' }));
  fireEvent.press(screen.getByRole('button', { name: 'Set to 23:30' }));

  expect(await screen.findByText('23:30')).toBeOnTheScreen();
  expect(getRequests(SAVE_ROUTE)).toMatchObject([
    { body: { quietStart: '23:30' } },
  ]);
});

test('rejects quiet hours that end when they start', async () => {
  await renderScreen();

  fireEvent.press(screen.getByText('Until'));
  fireEvent.press(await screen.findByRole('radio', { name: '22' }));

  expect(
    screen.getByText(/can’t start and end at the same time/),
  ).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Set to 22:00' })).toBeDisabled();
});

test('explains why settings are locked offline', async () => {
  const { services } = await renderScreen();

  act(() => services.connectivity.setConnected(false));

  expect(
    await screen.findByText(/Reconnect to change these settings/),
  ).toBeOnTheScreen();
});
