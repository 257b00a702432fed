import { createNativeStackScreen } from '@react-navigation/native-stack';
import { renderSignedInLayout } from '../../components/SignedInOnly';
import { NotificationSettingsScreen } from './NotificationSettingsScreen';

export const notificationsScreens = {
  NotificationSettings: createNativeStackScreen({
    screen: NotificationSettingsScreen,
    layout: renderSignedInLayout,
  }),
};
