import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { UserSummary } from '../../api/users';
import { Avatar } from '../../components/Avatar';
import { Gradient } from '../../components/Gradient';
import { Text } from '../../components/Text';
import { useIsLargeText } from '../../components/useIsLargeText';
import { useIsNarrowWindow } from '../../components/useIsNarrowWindow';
import {
  createThemedStyles,
  MAX_BAR_FONT_SCALE,
  radii,
  spacing,
} from '../../theme';
import { FoodFriendMascot } from './FoodFriendMascot';

/** How far the first card reaches up into the gradient. */
const CARD_OVERLAP = 36;
const LONG_TITLE_LENGTH = 12;

interface ProfileLayoutProps {
  /** null for a guest. */
  user: UserSummary | null;
  title: string;
  subtitle: string;
  /** Stays in view above the scrolling content. A screen without one is a tab. */
  topBar?: ReactNode;
  children: ReactNode;
}

export function ProfileLayout({
  user,
  title,
  subtitle,
  topBar,
  children,
}: ProfileLayoutProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isLargeText = useIsLargeText();
  const isNarrow = useIsNarrowWindow();
  const isTitleLong = title.length > LONG_TITLE_LENGTH;
  const longTitleVariant = isNarrow ? 'heading' : 'section';
  const isCompact = isTitleLong || isNarrow || isLargeText;
  // Without a photo, the avatar already shows the food friend.
  const foodFriend = user?.photoUrl ? user.foodFriend : null;
  return (
    <View style={styles.screen}>
      <Gradient style={{ paddingTop: insets.top }}>{topBar}</Gradient>
      <ScrollView
        bounces={false}
        contentContainerStyle={
          topBar ? { paddingBottom: insets.bottom } : undefined
        }
      >
        <Gradient style={[styles.header, !topBar && styles.tabHeader]}>
          <View style={styles.ring}>
            <Avatar user={user} size={72} />
            {foodFriend && isCompact && (
              <FoodFriendMascot foodFriend={foodFriend} isOnAvatar />
            )}
          </View>
          <View style={styles.names}>
            <Text
              role="heading"
              variant={isTitleLong ? longTitleVariant : 'title'}
              numberOfLines={1}
              adjustsFontSizeToFit
              color="textInverse"
              maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
            >
              {title}
            </Text>
            <Text variant="secondary" color="textInverse">
              {subtitle}
            </Text>
          </View>
          {foodFriend && !isCompact && (
            <FoodFriendMascot foodFriend={foodFriend} />
          )}
        </Gradient>
        <View style={styles.content}>{children}</View>
      </ScrollView>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.screen,
    paddingBottom: CARD_OVERLAP + spacing.lg,
    borderBottomLeftRadius: radii.sheet,
    borderBottomRightRadius: radii.sheet,
  },
  tabHeader: { paddingTop: spacing.md },
  ring: { padding: 3, borderRadius: radii.pill, backgroundColor: colors.card },
  names: { flex: 1 },
  content: {
    gap: spacing.lg,
    marginTop: -CARD_OVERLAP,
    paddingHorizontal: spacing.screen,
    paddingBottom: spacing.lg,
  },
}));
