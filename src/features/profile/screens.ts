import { createNativeStackScreen } from '@react-navigation/native-stack';
import { modalScreenOptions } from '../../theme';
import { AboutScreen } from './AboutScreen';
import { DeleteAccountScreen } from './DeleteAccountScreen';
import { EditProfileScreen } from './EditProfileScreen';
import { FollowListScreen } from './FollowListScreen';
import { UserProfileScreen } from './UserProfileScreen';

export const profileScreens = {
  // Both can open above the photo viewer.
  UserProfile: createNativeStackScreen({
    screen: UserProfileScreen,
    options: modalScreenOptions,
  }),
  FollowList: createNativeStackScreen({
    screen: FollowListScreen,
    options: modalScreenOptions,
  }),
  EditProfile: createNativeStackScreen({
    screen: EditProfileScreen,
    options: modalScreenOptions,
  }),
  DeleteAccount: createNativeStackScreen({
    screen: DeleteAccountScreen,
    options: modalScreenOptions,
  }),
  About: createNativeStackScreen({ screen: AboutScreen }),
};
