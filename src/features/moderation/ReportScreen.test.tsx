import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createCurrentUser } from '../../test/factories/users';
import { getRequests, NETWORK_ERROR } from '../../test/mockApi';
import { renderWithProviders } from '../../test/renderWithProviders';
import { ReportScreen } from './ReportScreen';

const target = { targetType: 'meal', targetId: 'meal-1' } as const;
const user = createCurrentUser();

async function reportFalsePrice(
  options: Parameters<typeof renderWithProviders>[1],
) {
  const result = await renderWithProviders(
    <ReportScreen route={{ params: target }} />,
    options,
  );
  fireEvent.press(
    await screen.findByRole('radio', { name: 'The price is false' }),
  );
  fireEvent.press(screen.getByRole('button', { name: 'Send report' }));
  return result;
}

test('sends the chosen reason and closes', async () => {
  const { navigation } = await reportFalsePrice({
    user,
    api: { 'POST /reports': {} },
  });

  await waitFor(() =>
    expect(navigation.getCurrentRoute()?.name).toBe('Previous'),
  );
  expect(getRequests('POST /reports')[0]?.body).toEqual({
    ...target,
    reason: 'false_price',
  });
});

test('keeps the reason when sending fails', async () => {
  await reportFalsePrice({ user, api: { 'POST /reports': NETWORK_ERROR } });

  expect(await screen.findByText(/offline/)).toBeOnTheScreen();
  expect(
    screen.getByRole('radio', { name: 'The price is false' }),
  ).toBeChecked();
});

test('prompts a guest to sign in first', async () => {
  const { onNavigate } = await reportFalsePrice({});

  expect(onNavigate).toHaveBeenCalledWith('SignIn', { reason: 'report' });
});
