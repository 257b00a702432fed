import { createNativeStackScreen } from '@react-navigation/native-stack';
import { renderSignedInLayout } from '../../components/SignedInOnly';
import { modalScreenOptions, sheetScreenOptions } from '../../theme';
import { AddMealScreen } from './add-meal/AddMealScreen';
import { AddSheetScreen } from './AddSheetScreen';
import { PriceHistorySheet } from './history/PriceHistorySheet';
import { ThreadPriceSheet } from './history/ThreadPriceSheet';
import { MyPricesScreen } from './my-prices/MyPricesScreen';
import { PriceSavedScreen } from './saved/PriceSavedScreen';
import { OfflineQueueScreen } from './queue/OfflineQueueScreen';

export const pricesScreens = {
  AddSheet: createNativeStackScreen({
    screen: AddSheetScreen,
    options: sheetScreenOptions,
  }),
  AddMeal: createNativeStackScreen({
    screen: AddMealScreen,
    options: modalScreenOptions,
  }),
  PriceSaved: createNativeStackScreen({
    screen: PriceSavedScreen,
    options: sheetScreenOptions,
  }),
  PriceHistory: createNativeStackScreen({
    screen: PriceHistorySheet,
    options: sheetScreenOptions,
  }),
  ThreadPrice: createNativeStackScreen({
    screen: ThreadPriceSheet,
    options: sheetScreenOptions,
  }),
  MyPrices: createNativeStackScreen({
    screen: MyPricesScreen,
    layout: renderSignedInLayout,
  }),
  OfflineQueue: createNativeStackScreen({
    screen: OfflineQueueScreen,
    layout: renderSignedInLayout,
  }),
};
