import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Avatar } from '../../components/Avatar';
import { FocusedStatusBar } from '../../components/FocusedStatusBar';
import { Gradient } from '../../components/Gradient';
import { Text } from '../../components/Text';
import { useIsLargeText } from '../../components/useIsLargeText';
import type { UserSummary } from '../../api/users';
import { colors, MAX_BAR_FONT_SCALE, radii, spacing } from '../../theme';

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
  trailing?: ReactNode;
  children: ReactNode;
}

export function ProfileLayout({
  user,
  title,
  subtitle,
  topBar,
  trailing,
  children,
}: ProfileLayoutProps) {
  const insets = useSafeAreaInsets();
  const isLargeText = useIsLargeText();
  return (
    <View style={styles.screen}>
      <FocusedStatusBar barStyle="light-content" />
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
          </View>
          <View style={styles.names}>
            <Text
              role="heading"
              variant={title.length > LONG_TITLE_LENGTH ? 'section' : 'title'}
              color="textInverse"
              maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
            >
              {title}
            </Text>
            <Text variant="secondary" color="textInverse">
              {subtitle}
            </Text>
          </View>
          {!isLargeText && trailing}
        </Gradient>
        <View style={styles.content}>{children}</View>
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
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
});
