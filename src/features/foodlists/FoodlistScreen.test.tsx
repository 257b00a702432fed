import {
  act,
  fireEvent,
  screen,
  waitFor,
  within,
} from '@testing-library/react-native';
import {
  createFoodlist,
  createFoodlistItem,
} from '../../test/factories/foodlists';
import { createCurrentUser } from '../../test/factories/users';
import {
  createErrorResponse,
  getRequests,
  mockApi,
  type MockRequest,
  type MockRoutes,
} from '../../test/mockApi';
import { renderWithProviders } from '../../test/renderWithProviders';
import { FoodlistScreen } from './FoodlistScreen';
import * as voteControl from './VoteControl';

const VOTE_ROUTE = 'PUT /foodlists/tacos/items/Luz/vote';

function respondToVote({ body }: MockRequest) {
  const { value } = body as { value: number };
  return {
    listId: 'tacos',
    restaurantId: 'Luz',
    netVotes: 20 + value,
    myVote: value,
    isRemoved: false,
  };
}

async function renderScreen(api: MockRoutes = {}, { isSignedIn = true } = {}) {
  return renderWithProviders(
    <FoodlistScreen route={{ params: { listId: 'tacos' } }} />,
    {
      user: isSignedIn ? createCurrentUser() : undefined,
      api: {
        'GET /foodlists/tacos': createFoodlist(),
        [VOTE_ROUTE]: respondToVote,
        ...api,
      },
    },
  );
}

function getRow(index: number) {
  return within(screen.getAllByTestId('foodlist-row')[index]!);
}

describe('rows', () => {
  test('show a price with its label', async () => {
    await renderScreen();
    await screen.findByText('Luz');

    expect(
      getRow(0).getByText('Two al pastor tacos · $4.50'),
    ).toBeOnTheScreen();
    expect(getRow(0).getByText('Verified')).toBeOnTheScreen();
  });

  test("show a thread's price as Said in the thread", async () => {
    const item = createFoodlistItem('Luz', {
      meal: null,
      thread: { price: '8.00', dishName: 'Brisket taco' },
    });
    const { onNavigate } = await renderScreen({
      'GET /foodlists/tacos': createFoodlist({ items: [item] }),
    });

    fireEvent.press(
      await screen.findByRole('button', { name: 'Said in the thread' }),
    );

    expect(onNavigate).toHaveBeenCalledWith(
      'ThreadPrice',
      expect.objectContaining({ price: '8.00', dishName: 'Brisket taco' }),
    );
  });

  test('are selected by their pins', async () => {
    await renderScreen();

    fireEvent.press(await screen.findByLabelText('Pin 2: Rosa'));

    expect(getRow(1).getByText('See place')).toBeOnTheScreen();
    expect(getRow(0).queryByText('See place')).toBeNull();
  });

  test('select their pins', async () => {
    await renderScreen();

    fireEvent.press(await screen.findByText('Rosa'));

    expect(screen.getByLabelText('Pin 2: Rosa')).toBeSelected();
  });

  test('open the restaurant on a second tap', async () => {
    const { onNavigate } = await renderScreen();

    fireEvent.press(await screen.findByText('Rosa'));
    fireEvent.press(screen.getByText('Rosa'));

    expect(onNavigate.mock.calls).toEqual([
      ['Restaurant', { restaurantId: 'Rosa', mealId: expect.any(String) }],
    ]);
  });
});

describe('votes', () => {
  test('show before the server responds', async () => {
    await renderScreen({ [VOTE_ROUTE]: new Promise(() => {}) });

    fireEvent.press(await screen.findByLabelText('Up-vote Luz'));

    expect(await getRow(0).findByText('11')).toBeOnTheScreen();
    expect(screen.getByLabelText('Up-vote Luz')).toBeChecked();
  });

  test('are withdrawn by a second tap', async () => {
    const items = [createFoodlistItem('Luz', { myVote: -1 })];
    await renderScreen({ 'GET /foodlists/tacos': createFoodlist({ items }) });

    fireEvent.press(await screen.findByLabelText('Down-vote Luz'));

    await screen.findByText('20');
    expect(getRequests(VOTE_ROUTE)).toMatchObject([{ body: { value: 0 } }]);
  });

  test('send only the last tap that was made offline', async () => {
    const { services } = await renderScreen();
    await screen.findByText('Luz');
    act(() => services.connectivity.setConnected(false));
    fireEvent.press(screen.getByLabelText('Up-vote Luz'));
    await screen.findByText('11');
    fireEvent.press(screen.getByLabelText('Down-vote Luz'));
    await screen.findByText('9');

    act(() => services.connectivity.setConnected(true));

    await waitFor(() =>
      expect(getRequests(VOTE_ROUTE)).toMatchObject([{ body: { value: -1 } }]),
    );
  });

  test('revert when the server rejects them', async () => {
    await renderScreen({
      [VOTE_ROUTE]: createErrorResponse(404, 'list_item_not_found'),
    });

    fireEvent.press(await screen.findByLabelText('Up-vote Luz'));

    await waitFor(() => expect(getRequests(VOTE_ROUTE)).toHaveLength(1));
    await waitFor(() =>
      expect(screen.getByLabelText('Up-vote Luz')).not.toBeChecked(),
    );
  });

  test('re-render one row', async () => {
    // Every render of a row renders its vote control.
    const renderControl = jest.spyOn(voteControl, 'VoteControl');
    await renderScreen();
    await screen.findByText('Rosa');
    renderControl.mockClear();

    fireEvent.press(screen.getByLabelText('Up-vote Luz'));
    await screen.findByText('21');

    const renderedIds = renderControl.mock.calls.map(
      ([{ item }]) => item.restaurant.id,
    );
    expect(new Set(renderedIds)).toEqual(new Set(['Luz']));
  });

  test('that remove a restaurant remove its row', async () => {
    await renderScreen({
      [VOTE_ROUTE]: request => ({ ...respondToVote(request), isRemoved: true }),
    });
    await screen.findByText('Luz');
    mockApi({
      'GET /foodlists/tacos': createFoodlist({
        items: [createFoodlistItem('Rosa')],
      }),
    });

    fireEvent.press(screen.getByLabelText('Down-vote Luz'));

    expect(await screen.findByLabelText('Pin 1: Rosa')).toBeOnTheScreen();
  });

  test('prompt a guest to sign in', async () => {
    const { onNavigate } = await renderScreen({}, { isSignedIn: false });

    fireEvent.press(await screen.findByLabelText('Up-vote Luz'));

    expect(onNavigate).toHaveBeenCalledWith('SignIn', { reason: 'vote' });
  });
});

describe('Send to WhatsApp', () => {
  test.each(['Best tacos', '<b>Tacos</b> & "more" #1 {{url}} $t(follow)'])(
    'Acceptance check 9: a guest shares %j as text with the list link',
    async title => {
      const { services } = await renderScreen(
        { 'GET /foodlists/tacos': createFoodlist({ title }) },
        { isSignedIn: false },
      );

      fireEvent.press(
        await screen.findByRole('button', { name: 'Send to WhatsApp' }),
      );

      const message = `${title}\nhttps://fairplate.example/lists/tacos`;
      expect(services.links.openUrl).toHaveBeenCalledWith(
        `https://wa.me/?text=${encodeURIComponent(message)}`,
      );
    },
  );

  test('shows a message when no app opens the link', async () => {
    const { services } = await renderScreen();
    services.links.openUrl.mockRejectedValue(new Error('No handler'));

    fireEvent.press(
      await screen.findByRole('button', { name: 'Send to WhatsApp' }),
    );

    expect(
      await screen.findByText('WhatsApp couldn’t be opened.'),
    ).toBeOnTheScreen();
  });
});

test('opens the report form', async () => {
  const { onNavigate } = await renderScreen();

  fireEvent.press(await screen.findByLabelText('Report this list'));

  expect(onNavigate).toHaveBeenCalledWith('Report', {
    targetType: 'list',
    targetId: 'tacos',
  });
});

test('shows a message when the list is gone', async () => {
  await renderScreen({
    'GET /foodlists/tacos': createErrorResponse(404, 'foodlist_not_found'),
  });

  expect(
    await screen.findByText('This list isn’t available'),
  ).toBeOnTheScreen();
});
