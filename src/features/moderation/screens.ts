import { createNativeStackScreen } from '@react-navigation/native-stack';
import { modalScreenOptions } from '../../theme';
import { BlockedUsersScreen } from './BlockedUsersScreen';
import { ReportScreen } from './ReportScreen';

export const moderationScreens = {
  Report: createNativeStackScreen({
    screen: ReportScreen,
    options: modalScreenOptions,
  }),
  BlockedUsers: createNativeStackScreen({ screen: BlockedUsersScreen }),
};
