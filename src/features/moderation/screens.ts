import { createNativeStackScreen } from '@react-navigation/native-stack';
import { sheetScreenOptions } from '../../theme';
import { BlockedUsersScreen } from './BlockedUsersScreen';
import { ReportScreen } from './ReportScreen';

export const moderationScreens = {
  Report: createNativeStackScreen({
    screen: ReportScreen,
    options: sheetScreenOptions,
  }),
  BlockedUsers: createNativeStackScreen({ screen: BlockedUsersScreen }),
};
