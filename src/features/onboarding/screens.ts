import { createNativeStackScreen } from '@react-navigation/native-stack';
import { modalScreenOptions } from '../../theme';
import { CityPickerScreen } from './CityPickerScreen';

export const onboardingScreens = {
  CityPicker: createNativeStackScreen({
    screen: CityPickerScreen,
    options: modalScreenOptions,
  }),
};
