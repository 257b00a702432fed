import { createNativeStackScreen } from '@react-navigation/native-stack';
import { SearchGroupScreen } from './SearchGroupScreen';

export const searchScreens = {
  SearchGroup: createNativeStackScreen({ screen: SearchGroupScreen }),
};
