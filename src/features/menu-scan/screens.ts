import { createNativeStackScreen } from '@react-navigation/native-stack';
import { modalScreenOptions, sheetScreenOptions } from '../../theme';
import { MenuPhotoScreen } from './MenuPhotoScreen';
import { MenuSavedScreen } from './MenuSavedScreen';
import { MenuScanScreen } from './MenuScanScreen';

export const menuScanScreens = {
  MenuScan: createNativeStackScreen({
    screen: MenuScanScreen,
    options: modalScreenOptions,
  }),
  MenuPhoto: createNativeStackScreen({
    screen: MenuPhotoScreen,
    options: { ...modalScreenOptions, statusBarStyle: 'light' },
  }),
  MenuSaved: createNativeStackScreen({
    screen: MenuSavedScreen,
    options: sheetScreenOptions,
  }),
};
