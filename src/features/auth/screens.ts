import { createNativeStackScreen } from '@react-navigation/native-stack';
import { modalScreenOptions } from '../../theme';
import { SignInScreen } from './SignInScreen';

export const authScreens = {
  SignIn: createNativeStackScreen({
    screen: SignInScreen,
    options: modalScreenOptions,
  }),
};
