import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { renderWithProviders } from '../test/renderWithProviders';
import { FormScreen } from './FormScreen';
import { Text } from './Text';

async function renderAndGoBack(isDirty: boolean) {
  await renderWithProviders(
    <FormScreen isDirty={isDirty}>
      <Text>Form</Text>
    </FormScreen>,
  );
  fireEvent.press(screen.getByRole('button', { name: 'Back' }));
}

test('an untouched form closes at once', async () => {
  await renderAndGoBack(false);

  expect(screen.queryByText('Form')).not.toBeOnTheScreen();
});

test('a changed form stays when the user keeps editing', async () => {
  await renderAndGoBack(true);

  fireEvent.press(await screen.findByText('Keep editing'));

  await waitFor(() =>
    expect(screen.queryByText('Keep editing')).not.toBeOnTheScreen(),
  );
  expect(screen.getByText('Form')).toBeOnTheScreen();
});

test('a changed form closes when the user discards it', async () => {
  await renderAndGoBack(true);

  fireEvent.press(await screen.findByText('Discard'));

  await waitFor(() => expect(screen.queryByText('Form')).not.toBeOnTheScreen());
});
