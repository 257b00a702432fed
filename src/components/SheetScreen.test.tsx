import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, screen } from '@testing-library/react-native';
import { MockModal } from '../test/MockModal';
import { renderWithProviders } from '../test/renderWithProviders';
import { SheetScreen } from './SheetScreen';

const Stack = createNativeStackNavigator();
const renderNothing = () => null;
const renderSheet = () => <SheetScreen>{null}</SheetScreen>;
const renderSteps = () => (
  <Stack.Navigator>
    <Stack.Screen name="FirstStep">{renderNothing}</Stack.Screen>
    <Stack.Screen name="SecondStep">{renderNothing}</Stack.Screen>
  </Stack.Navigator>
);

function renderStack() {
  return renderWithProviders(
    <Stack.Navigator>
      <Stack.Screen name="Sheet">{renderSheet}</Stack.Screen>
      <Stack.Screen name="Steps">{renderSteps}</Stack.Screen>
    </Stack.Navigator>,
  );
}

function pressBackButton() {
  return act(async () =>
    screen.UNSAFE_getByType(MockModal).props.onBackButtonPress(),
  );
}

test('the back button closes the sheet', async () => {
  const { navigation } = await renderStack();

  await pressBackButton();

  expect(navigation.getCurrentRoute()?.name).toBe('Previous');
});

test('the back button goes back one step of a flow that covers the sheet', async () => {
  const { navigation } = await renderStack();
  await act(async () => navigation.navigate('Steps'));
  await act(async () => navigation.navigate('SecondStep'));

  await pressBackButton();

  expect(navigation.getCurrentRoute()?.name).toBe('FirstStep');
});
