import { NavigationContainer, useNavigation } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { AppProviders } from '../AppProviders';
import { createTestServices } from '../test/createTestServices';
import { createCurrentUser } from '../test/factories/users';
import { mockApi } from '../test/mockApi';
import { useSession } from './SessionContext';
import { useRequireUser } from './useRequireUser';

const Stack = createNativeStackNavigator();
const action = jest.fn();

function HomeScreen() {
  const navigation = useNavigation();
  const requireUser = useRequireUser();
  return (
    <>
      <Text onPress={() => requireUser(action)}>Add</Text>
      <Text onPress={() => navigation.navigate('SignIn', {})}>Profile</Text>
    </>
  );
}

function SignInScreen() {
  const navigation = useNavigation();
  const { signIn } = useSession();
  const goBack = () => navigation.goBack();
  return (
    <>
      <Text onPress={() => void signIn('token').then(goBack)}>Sign in</Text>
      <Text onPress={goBack}>Cancel</Text>
    </>
  );
}

async function pressInTurn(...texts: string[]) {
  mockApi({ 'GET /me': createCurrentUser() });
  render(
    <AppProviders services={createTestServices()}>
      <NavigationContainer>
        <Stack.Navigator>
          <Stack.Screen name="Home" component={HomeScreen} />
          <Stack.Screen name="SignIn" component={SignInScreen} />
        </Stack.Navigator>
      </NavigationContainer>
    </AppProviders>,
  );
  for (const text of texts) {
    fireEvent.press(await screen.findByText(text));
  }
  await screen.findByText('Add');
}

beforeEach(() => action.mockClear());

test('a guest’s action runs once they have signed in', async () => {
  await pressInTurn('Add', 'Sign in');

  expect(action).toHaveBeenCalledTimes(1);
});

test('a cancelled sign-in drops the action, also for a later sign-in', async () => {
  await pressInTurn('Add', 'Cancel', 'Profile', 'Sign in');

  expect(action).not.toHaveBeenCalled();
});
