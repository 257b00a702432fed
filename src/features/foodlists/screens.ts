import { createNativeStackScreen } from '@react-navigation/native-stack';
import { FoodlistScreen } from './FoodlistScreen';

export const foodlistsScreens = {
  Foodlist: createNativeStackScreen({
    screen: FoodlistScreen,
    linking: 'lists/:listId',
  }),
};
