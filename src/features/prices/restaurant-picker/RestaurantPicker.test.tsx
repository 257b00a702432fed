import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import type { NewRestaurant } from '../../../offline/queueTypes';
import { TEST_POSITION } from '../../../test/createTestServices';
import { createCity } from '../../../test/factories/nearby';
import { createNearestRestaurant } from '../../../test/factories/prices';
import {
  createPricePayload,
  NEW_RESTAURANT,
  storeQueue,
} from '../../../test/factories/queue';
import { createCurrentUser } from '../../../test/factories/users';
import { mockApi } from '../../../test/mockApi';
import { renderWithProviders } from '../../../test/renderWithProviders';
import { RestaurantPicker } from './RestaurantPicker';

const user = createCurrentUser();
const diner = createNearestRestaurant('Ben’s Diner', 900);
const taqueria = createNearestRestaurant('Taquería Doña Luz', 40);
const distantGrill = createNearestRestaurant('Hilltop Grill', 14_000);

async function renderPicker(draft?: NewRestaurant) {
  const onSelect = jest.fn();
  const rendered = await renderWithProviders(
    <RestaurantPicker draft={draft} onSelect={onSelect} />,
    {
      user,
      city: createCity(),
      position: TEST_POSITION,
      api: {
        'GET /restaurants': ({ params }) => ({
          items: params.query ? [distantGrill] : [diner, taqueria],
        }),
        'GET /restaurants/check': { duplicate: null, isSuspectedChain: false },
      },
    },
  );
  await screen.findByText(draft ? 'Edit new place' : diner.name);
  return { ...rendered, onSelect };
}

function typeInto(label: string, text: string) {
  fireEvent.changeText(screen.getByLabelText(label), text);
}

function pressText(text: string) {
  fireEvent.press(screen.getByText(text));
}

async function renderNewRestaurantForm() {
  const rendered = await renderPicker();
  pressText('Add a new place');
  return rendered;
}

function switchOnHere() {
  fireEvent(screen.getByLabelText('I’m here now'), 'valueChange', true);
}

test('lists the nearest restaurant first', async () => {
  await renderPicker();

  const [first, second] = screen.getAllByText(/Pecan Row/);

  expect(first).toHaveTextContent(/^130 ft/);
  expect(second).toHaveTextContent(/^0\.6 mi/);
});

test('search finds a restaurant beyond the nearest ones', async () => {
  const { onSelect } = await renderPicker();

  typeInto('Search restaurants', 'hilltop');
  fireEvent.press(await screen.findByText(distantGrill.name));

  expect(onSelect.mock.calls).toMatchObject([[{ id: distantGrill.id }]]);
});

test('offline, search covers the restaurants that were fetched online', async () => {
  const { services } = await renderPicker();
  act(() => services.connectivity.setConnected(false));

  typeInto('Search restaurants', 'bens');

  await waitFor(() =>
    expect(screen.queryByText(taqueria.name)).not.toBeOnTheScreen(),
  );
  expect(screen.getByText(diner.name)).toBeVisible();
});

test('a new restaurant that is still queued can be chosen again', async () => {
  const payload = createPricePayload({ restaurant: NEW_RESTAURANT });
  await storeQueue(user.id, [{ payload, status: 'failed' }]);
  const { onSelect } = await renderPicker();

  pressText(NEW_RESTAURANT.name);

  expect(onSelect).toHaveBeenCalledWith(NEW_RESTAURANT);
});

describe('a new restaurant', () => {
  test('is selected with the entered details', async () => {
    const { onSelect } = await renderPicker();
    typeInto('Search restaurants', 'Nadia’s ');
    pressText('Add a new place');
    typeInto('Address', '4 River Road');
    switchOnHere();
    await screen.findByText('Pinned where you are');
    pressText('Bakery');
    pressText('It’s independent, not a chain');

    pressText('Use this place');

    await waitFor(() => expect(onSelect).toHaveBeenCalled());
    expect(onSelect.mock.calls[0][0]).toMatchObject({
      type: 'new',
      name: 'Nadia’s',
      address: '4 River Road',
      category: 'bakery',
      position: TEST_POSITION,
    });
  });

  test.each([/Enter the name/, /Enter the address/, /Tick the box/])(
    'that is empty fails with %s',
    async message => {
      const { onSelect } = await renderNewRestaurantForm();

      pressText('Use this place');

      expect(await screen.findByText(message)).toBeVisible();
      expect(onSelect).not.toHaveBeenCalled();
    },
  );

  test('with a chain’s name shows a warning', async () => {
    await renderNewRestaurantForm();
    mockApi({
      'GET /restaurants/check': { duplicate: null, isSuspectedChain: true },
    });

    typeInto('Name', 'Burger Empire');

    expect(await screen.findByText(/looks like a chain/)).toBeVisible();
  });

  test('with a listed restaurant’s name offers that one, offline too', async () => {
    const { onSelect, services } = await renderNewRestaurantForm();
    act(() => services.connectivity.setConnected(false));

    typeInto('Name', 'taqueria dona luz');
    fireEvent.press(await screen.findByText('Use it'));

    expect(onSelect.mock.calls).toMatchObject([[{ id: taqueria.id }]]);
  });

  test.each([
    [{ status: 'denied' }, /can’t use your location/],
    [{ status: 'timeout' }, /couldn’t find your position/],
    [
      { status: 'granted', position: TEST_POSITION, accuracyMeters: 2000 },
      /only approximate/,
    ],
  ] as const)('is not pinned after the fix %j', async (result, message) => {
    const { services } = await renderNewRestaurantForm();
    services.location.getCurrentPosition.mockResolvedValue(result);

    switchOnHere();

    expect(await screen.findByText(message)).toBeVisible();
    expect(screen.queryByText('Pinned where you are')).not.toBeOnTheScreen();
  });

  test('requires confirmation before going back discards it', async () => {
    await renderNewRestaurantForm();
    typeInto('Address', '4 River Road');

    fireEvent.press(screen.getByRole('button', { name: 'Back' }));

    expect(await screen.findByText(/^Discard what/)).toBeVisible();
  });
});

describe('correcting a new restaurant', () => {
  async function submitName(onSelect: jest.Mock, name: string) {
    typeInto('Name', name);
    pressText('Use this place');
    await waitFor(() => expect(onSelect).toHaveBeenCalled());
    return onSelect.mock.calls[0][0];
  }

  async function typeRejectedName(nameErrorCode: string) {
    const { onSelect } = await renderPicker(NEW_RESTAURANT);
    mockApi({ 'GET /restaurants/check': { duplicate: null, nameErrorCode } });
    typeInto('Name', 'Rejected name');
    return onSelect;
  }

  test('keeps its client id', async () => {
    const { onSelect } = await renderPicker(NEW_RESTAURANT);

    expect(await submitName(onSelect, 'Cellar Dumplings')).toEqual({
      ...NEW_RESTAURANT,
      name: 'Cellar Dumplings',
    });
  });

  test('drops the id of the saved details, so that they are sent again', async () => {
    const { onSelect } = await renderPicker({
      ...NEW_RESTAURANT,
      savedId: 'saved-id',
    });

    expect(await submitName(onSelect, 'Cellar Dumplings')).not.toHaveProperty(
      'savedId',
    );
  });

  test('a different restaurant starts from an empty form', async () => {
    await renderPicker(NEW_RESTAURANT);

    pressText('Choose a different place');
    fireEvent.press(await screen.findByText('Add a new place'));

    expect(await screen.findByLabelText('Name')).toHaveDisplayValue('');
  });

  test.each([
    ['offensive_text', /words we don’t allow/],
    ['chain_rejected', /It’s a chain/],
  ])('the server’s %s error blocks the form', async (code, message) => {
    const onSelect = await typeRejectedName(code);
    await screen.findByText(message);

    await act(async () => pressText('Use this place'));

    expect(onSelect).not.toHaveBeenCalled();
  });

  test('a rejected name can be corrected', async () => {
    const onSelect = await typeRejectedName('offensive_text');
    await screen.findByText(/words we don’t allow/);

    expect(await submitName(onSelect, 'Cellar Dumplings')).toMatchObject({
      name: 'Cellar Dumplings',
    });
  });
});
