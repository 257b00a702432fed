import { createNativeStackScreen } from '@react-navigation/native-stack';
import { SHARE_PATH_SEGMENTS } from '../../domain';
import { FoodlistScreen } from './FoodlistScreen';

export const foodlistsScreens = {
  Foodlist: createNativeStackScreen({
    screen: FoodlistScreen,
    linking: `${SHARE_PATH_SEGMENTS.foodlist}/:listId`,
  }),
};
