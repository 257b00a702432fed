import { createNativeStackScreen } from '@react-navigation/native-stack';
import { renderSignedInLayout } from '../../components/SignedInOnly';
import { modalScreenOptions, sheetScreenOptions } from '../../theme';
import { BlockedUsersScreen } from './BlockedUsersScreen';
import { ReportScreen } from './ReportScreen';
import { SafetySheet } from './SafetySheet';

export const moderationScreens = {
  Report: createNativeStackScreen({
    screen: ReportScreen,
    options: modalScreenOptions,
  }),
  Safety: createNativeStackScreen({
    screen: SafetySheet,
    options: sheetScreenOptions,
  }),
  BlockedUsers: createNativeStackScreen({
    screen: BlockedUsersScreen,
    layout: renderSignedInLayout,
  }),
};
