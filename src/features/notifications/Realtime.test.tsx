import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import type { PushEvent } from '../../services/push';
import {
  createFoodlist,
  createFoodlistPage,
  createNotificationSettings,
} from '../../test/factories/foodlists';
import { createCurrentUser } from '../../test/factories/users';
import {
  createErrorResponse,
  getRequests,
  mockApi,
  type MockRoutes,
} from '../../test/mockApi';
import {
  renderWithProviders,
  TEST_SESSION_TOKEN,
} from '../../test/renderWithProviders';
import { FoodlistScreen } from '../foodlists/FoodlistScreen';
import { Realtime } from './Realtime';

const listNotification: PushEvent = {
  type: 'notification',
  notification: {
    id: '1',
    type: 'list_changed',
    listId: 'tacos',
    listTitle: 'Best tacos',
  },
};
const upvoteNotification: PushEvent = {
  type: 'notification',
  notification: {
    id: '2',
    type: 'upvote',
    restaurantId: 'luz',
    restaurantName: 'Doña Luz',
  },
};

async function renderRealtime(api: MockRoutes = {}, content = <></>) {
  const result = await renderWithProviders(
    <>
      {content}
      <Realtime />
    </>,
    {
      user: createCurrentUser(),
      api: {
        'GET /me/foodlists': createFoodlistPage(),
        'GET /me/notification-settings': createNotificationSettings(),
        'GET /foodlists/tacos': createFoodlist(),
        ...api,
      },
    },
  );
  const { push } = result.services;
  await waitFor(() =>
    expect(push.register).toHaveBeenCalledWith(TEST_SESSION_TOKEN),
  );
  return {
    ...result,
    emitEvents: (...events: PushEvent[]) =>
      act(() => events.forEach(push.emitEvent)),
  };
}

test('does not register a guest', async () => {
  const { services } = await renderWithProviders(<Realtime />);

  expect(services.push.register).not.toHaveBeenCalled();
});

test.each([
  [listNotification, /Best tacos/, ['Foodlist', { listId: 'tacos' }]],
  [upvoteNotification, /Doña Luz/, ['Restaurant', { restaurantId: 'luz' }]],
])(
  'opens the subject of tapped banner %#',
  async (event, text, expectedRoute) => {
    const { emitEvents, onNavigate } = await renderRealtime();
    emitEvents(event);

    fireEvent.press(screen.getByText(text));

    expect(onNavigate.mock.calls).toEqual([expectedRoute]);
    expect(screen.queryByText(text)).toBeNull();
  },
);

test('shows missed notifications one at a time', async () => {
  const { emitEvents } = await renderRealtime();
  emitEvents(listNotification, upvoteNotification);
  expect(screen.queryByText(/Doña Luz/)).toBeNull();

  fireEvent.press(screen.getByLabelText('Dismiss notification'));

  expect(screen.getByText(/Doña Luz/)).toBeOnTheScreen();
});

test('shows a resent notification once', async () => {
  const { emitEvents } = await renderRealtime();
  emitEvents(listNotification, listNotification);

  fireEvent.press(screen.getByLabelText('Dismiss notification'));

  expect(screen.queryByText(/Best tacos/)).toBeNull();
});

test.each<PushEvent>([
  { type: 'list_changed', listId: 'tacos', cityId: '1' },
  { type: 'upvote', listId: 'tacos', restaurantId: 'Luz' },
  { type: 'resync' },
])('refetches the open list on $type, with no banner', async event => {
  const { emitEvents } = await renderRealtime(
    {},
    <FoodlistScreen route={{ params: { listId: 'tacos' } }} />,
  );
  await screen.findByText('Best tacos');
  mockApi({
    'GET /foodlists/tacos': createFoodlist({ title: 'Better tacos' }),
  });

  emitEvents(event);

  expect(await screen.findByText('Better tacos')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Dismiss notification')).toBeNull();
});

test('downloads each saved list for offline use', async () => {
  await renderRealtime({
    'GET /me/foodlists': createFoodlistPage(createFoodlist()),
  });

  await waitFor(() =>
    expect(getRequests('GET /foodlists/tacos')).toHaveLength(1),
  );
});

test("saves the phone's time zone when it differs", async () => {
  const settings = createNotificationSettings();
  await renderRealtime({
    'GET /me/notification-settings': {
      ...settings,
      timeZone: 'Pacific/Chatham',
    },
    'PATCH /me/notification-settings': settings,
  });

  await waitFor(() =>
    expect(getRequests('PATCH /me/notification-settings')).toMatchObject([
      { body: { timeZone: settings.timeZone } },
    ]),
  );
});

test('signs out when the server revokes the session', async () => {
  const { emitEvents } = await renderRealtime();
  mockApi({ 'GET /me': createErrorResponse(401, 'unauthorized') });

  emitEvents({ type: 'unauthorized' });

  expect(await screen.findByText(/been signed out/)).toBeOnTheScreen();
});
