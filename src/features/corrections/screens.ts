import { createNativeStackScreen } from '@react-navigation/native-stack';
import { modalScreenOptions, sheetScreenOptions } from '../../theme';
import { CorrectionFormScreen } from './CorrectionFormScreen';
import { MealCorrectionSheet } from './MealCorrectionSheet';
import { RestaurantCorrectionSheet } from './RestaurantCorrectionSheet';

export const correctionsScreens = {
  MealCorrection: createNativeStackScreen({
    screen: MealCorrectionSheet,
    options: sheetScreenOptions,
  }),
  RestaurantCorrection: createNativeStackScreen({
    screen: RestaurantCorrectionSheet,
    options: sheetScreenOptions,
  }),
  CorrectionForm: createNativeStackScreen({
    screen: CorrectionFormScreen,
    options: modalScreenOptions,
  }),
};
