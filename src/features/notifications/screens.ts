import { createNativeStackScreen } from '@react-navigation/native-stack';
import { NotificationSettingsScreen } from './NotificationSettingsScreen';

export const notificationsScreens = {
  NotificationSettings: createNativeStackScreen({
    screen: NotificationSettingsScreen,
  }),
};
