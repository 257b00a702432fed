import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createCurrentUser } from '../../test/factories/users';
import { getRequests, NETWORK_ERROR } from '../../test/mockApi';
import { renderWithProviders } from '../../test/renderWithProviders';
import { ReportScreen } from './ReportScreen';

const target = { targetType: 'list', targetId: 'list-1' } as const;
const user = createCurrentUser();

async function reportSpam(options: Parameters<typeof renderWithProviders>[1]) {
  const result = await renderWithProviders(
    <ReportScreen route={{ params: target }} />,
    options,
  );
  fireEvent.press(
    await screen.findByRole('radio', { name: 'Spam or advertising' }),
  );
  fireEvent.changeText(screen.getByLabelText('Note'), ' Links to a shop ');
  fireEvent.press(screen.getByRole('button', { name: 'Send report' }));
  return result;
}

test('sends the chosen reason with its note', async () => {
  const { navigation } = await reportSpam({
    user,
    api: { 'POST /reports': {} },
  });

  await waitFor(() =>
    expect(navigation.getCurrentRoute()?.name).toBe('Previous'),
  );
  expect(getRequests('POST /reports')[0]?.body).toEqual({
    ...target,
    reason: 'spam',
    note: 'Links to a shop',
  });
});

test('keeps the reason when sending fails', async () => {
  await reportSpam({ user, api: { 'POST /reports': NETWORK_ERROR } });

  expect(await screen.findByText(/offline/)).toBeOnTheScreen();
  expect(
    screen.getByRole('radio', { name: 'Spam or advertising' }),
  ).toBeChecked();
});

test('prompts a guest to sign in first', async () => {
  const { onNavigate } = await reportSpam({});

  expect(onNavigate).toHaveBeenCalledWith('SignIn', { reason: 'report' });
});
