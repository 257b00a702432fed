import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import type { CorrectionPayload } from '../../offline/queueTypes';
import { createSpottedMeal } from '../../test/factories/prices';
import { storeQueue } from '../../test/factories/queue';
import { createCurrentUser } from '../../test/factories/users';
import { createErrorResponse, getRequests, mockApi } from '../../test/mockApi';
import { pressButton } from '../../test/pressButton';
import { renderWithProviders } from '../../test/renderWithProviders';
import { CorrectionFormScreen } from './CorrectionFormScreen';

const CORRECTION_ROUTE = 'POST /meals/meal-1/corrections';
const REPORT_ROUTE = 'POST /reports';
const user = createCurrentUser();

const names = { dishName: 'Baklava', restaurantName: 'Cedar Street Deli' };
const NOT_MEAL: CorrectionPayload = {
  ...names,
  kind: 'mealCorrection',
  mealId: 'meal-1',
  type: 'not_meal',
};
const WRONG_NAME: CorrectionPayload = { ...NOT_MEAL, type: 'wrong_name' };
const OTHER: CorrectionPayload = {
  ...names,
  kind: 'report',
  targetType: 'meal',
  targetId: 'meal-1',
  reason: 'other',
};
const WRONG_HOURS: CorrectionPayload = {
  kind: 'report',
  targetType: 'restaurant',
  targetId: 'restaurant-1',
  reason: 'wrong_hours',
  restaurantName: 'Cedar Street Deli',
};

function renderForm(draft: CorrectionPayload, editedClientId?: string) {
  return renderWithProviders(
    <CorrectionFormScreen route={{ params: { draft, editedClientId } }} />,
    {
      user,
      api: {
        [CORRECTION_ROUTE]: { status: 'applied', meal: createSpottedMeal() },
        [REPORT_ROUTE]: {},
      },
    },
  );
}

async function typeText(label: string, text: string) {
  await act(async () =>
    fireEvent.changeText(screen.getByLabelText(label), text),
  );
}

async function sendAndGetBody(route: string) {
  await pressButton('Send');
  await waitFor(() => expect(getRequests(route)).toHaveLength(1));
  return getRequests(route)[0]?.body;
}

test('sends a correction with its note', async () => {
  await renderForm(NOT_MEAL);
  await typeText('Note', ' One small piece ');

  expect(await sendAndGetBody(CORRECTION_ROUTE)).toMatchObject({
    type: 'not_meal',
    note: 'One small piece',
  });
});

test('sends a restaurant’s report with its note', async () => {
  await renderForm(WRONG_HOURS);
  await typeText('Note', 'Closed on Mondays');

  expect(await sendAndGetBody(REPORT_ROUTE)).toMatchObject({
    targetId: 'restaurant-1',
    reason: 'wrong_hours',
    note: 'Closed on Mondays',
  });
});

test('closes after sending, although it has input', async () => {
  const { navigation } = await renderForm(NOT_MEAL);
  await typeText('Note', 'A dessert');

  await pressButton('Send');

  await waitFor(() =>
    expect(navigation.getCurrentRoute()?.name).toBe('Previous'),
  );
});

test.each([
  ['applied', 'Thanks. We’ve changed it.'],
  ['waiting', 'Thanks. Our team will take a look.'],
])('the status %s renders %j', async (status, message) => {
  await renderForm(NOT_MEAL);
  mockApi({ [CORRECTION_ROUTE]: { status, meal: createSpottedMeal() } });

  await pressButton('Send');

  expect(await screen.findByText(message)).toBeOnTheScreen();
});

test('a correction made offline is sent on reconnection', async () => {
  const { services } = await renderForm(NOT_MEAL);
  act(() => services.connectivity.setConnected(false));
  await pressButton('Send');
  await screen.findByText(/waiting to send/);

  act(() => services.connectivity.setConnected(true));

  await waitFor(() => expect(getRequests(CORRECTION_ROUTE)).toHaveLength(1));
});

test('prompts a guest to sign in', async () => {
  const { onNavigate } = await renderWithProviders(
    <CorrectionFormScreen route={{ params: { draft: NOT_MEAL } }} />,
  );

  await pressButton('Send');

  await waitFor(() =>
    expect(onNavigate).toHaveBeenCalledWith('SignIn', { reason: 'report' }),
  );
});

describe('a wrong name', () => {
  test('sends the new name', async () => {
    await renderForm(WRONG_NAME);
    await typeText('The right name', ' Pistachio  baklava');

    expect(await sendAndGetBody(CORRECTION_ROUTE)).toMatchObject({
      dishName: 'Pistachio baklava',
    });
  });

  test('rejects the unchanged name', async () => {
    await renderForm(WRONG_NAME);

    await pressButton('Send');

    expect(await screen.findByText(/^Change the name/)).toBeOnTheScreen();
  });

  test('shows the server’s rejection', async () => {
    await renderForm(WRONG_NAME);
    mockApi({
      [CORRECTION_ROUTE]: createErrorResponse(422, 'offensive_text', {
        fieldErrors: { dishName: 'offensive' },
      }),
    });
    await typeText('The right name', 'Rude name');

    await pressButton('Send');

    expect(await screen.findByText(/words we don’t allow/)).toBeOnTheScreen();
  });

  test('a rejected entry can be edited', async () => {
    const payload = { ...WRONG_NAME, newDishName: 'Rude name' };
    await storeQueue(user.id, [
      { payload, status: 'rejected', errorCode: 'offensive_text' },
    ]);
    await renderForm(payload, 'entry-1');
    await typeText('The right name', 'Walnut baklava');

    expect(await sendAndGetBody(CORRECTION_ROUTE)).toMatchObject({
      dishName: 'Walnut baklava',
    });
  });
});

describe('something else', () => {
  test('requires a note', async () => {
    await renderForm(OTHER);

    await pressButton('Send');

    expect(await screen.findByText('Tell us what’s wrong.')).toBeOnTheScreen();
  });

  test('a false price requires no note', async () => {
    await renderForm(OTHER);
    await act(async () => fireEvent.press(screen.getByText('A false price')));

    expect(await sendAndGetBody(REPORT_ROUTE)).toMatchObject({
      reason: 'false_price',
    });
  });
});
