import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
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

async function renderPicker() {
  const onSelect = jest.fn();
  const rendered = await renderWithProviders(
    <RestaurantPicker onSelect={onSelect} />,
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
  await screen.findByText(diner.name);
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
  test('starts from the search text and takes the user’s position', async () => {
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

  test('requires a name, an address and the independence confirmation', async () => {
    const { onSelect } = await renderNewRestaurantForm();

    pressText('Use this place');

    expect(await screen.findByText(/Enter the name/)).toBeVisible();
    expect(screen.getByText(/Enter the address/)).toBeVisible();
    expect(screen.getByText(/Tick the box/)).toBeVisible();
    expect(onSelect).not.toHaveBeenCalled();
  });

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
