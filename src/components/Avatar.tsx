import { View, type StyleProp, type ViewStyle } from 'react-native';
import {
  createThemedStyles,
  foodFriendArtwork,
  radii,
  type FoodFriend,
} from '../theme';
import { Icon } from './Icon';
import { Illustration } from './Illustration';
import { MediaImage } from './MediaImage';
import { Text } from './Text';

interface AvatarUser {
  username: string | null;
  photoUrl?: string | null;
  foodFriend?: FoodFriend | null;
}

interface AvatarProps {
  /** null for a guest or a deleted user. */
  user: AvatarUser | null;
  size?: number;
  style?: StyleProp<ViewStyle>;
}

/** A user's photo, else their food friend, else their initial. */
export function Avatar({ user, size = 40, style }: AvatarProps) {
  const styles = useStyles();
  return (
    <View
      aria-hidden
      style={[styles.frame, { width: size, height: size }, style]}
    >
      <AvatarFallback user={user} size={size} />
      {user?.photoUrl ? <MediaImage path={user.photoUrl} /> : null}
    </View>
  );
}

function AvatarFallback({
  user,
  size,
}: {
  user: AvatarUser | null;
  size: number;
}) {
  if (user?.foodFriend) {
    const { illustration, tint } = foodFriendArtwork[user.foodFriend];
    return <Illustration name={illustration} tint={tint} size={size} />;
  }
  if (user?.username) {
    const [initial] = user.username.toUpperCase();
    return (
      <Text
        weight="bold"
        color="primaryText"
        allowFontScaling={false}
        style={{ fontSize: size * 0.42, lineHeight: size * 0.56 }}
      >
        {initial}
      </Text>
    );
  }
  return <Icon name="person" size={size * 0.5} color="primaryText" />;
}

const useStyles = createThemedStyles(({ colors }) => ({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    overflow: 'hidden',
    backgroundColor: colors.primaryTint,
  },
}));
