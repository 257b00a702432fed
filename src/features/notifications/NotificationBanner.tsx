import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, View } from 'react-native';
import Animated, { FadeInUp } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '../../components/IconButton';
import { Illustration } from '../../components/Illustration';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { WindowOverlay } from '../../components/WindowOverlay';
import type { PushNotification } from '../../services/push';
import {
  createThemedStyles,
  MAX_BAR_FONT_SCALE,
  radii,
  spacing,
} from '../../theme';

const BANNER_DURATION_MS = 8_000;

interface NotificationBannerProps {
  notification: PushNotification;
  onDismiss: () => void;
}

export function NotificationBanner({
  notification,
  onDismiss,
}: NotificationBannerProps) {
  const styles = useStyles();
  const { t } = useTranslation('notifications');
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const { illustration, title, message, openTarget } =
    notification.type === 'list_changed'
      ? {
          illustration: { name: 'map', tint: 'blue' } as const,
          title: t('banner.listChangedTitle'),
          message: t('banner.listChangedMessage', {
            title: notification.listTitle,
          }),
          openTarget: () =>
            navigation.navigate('Foodlist', { listId: notification.listId }),
        }
      : {
          illustration: { name: 'heart', tint: 'pink' } as const,
          title: t('banner.upvoteTitle'),
          message: t('banner.upvoteMessage', {
            name: notification.restaurantName,
          }),
          openTarget: () =>
            navigation.navigate('Restaurant', {
              restaurantId: notification.restaurantId,
            }),
        };

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(`${title}. ${message}`);
    const timer = setTimeout(onDismiss, BANNER_DURATION_MS);
    return () => clearTimeout(timer);
  }, [title, message, onDismiss]);

  return (
    <WindowOverlay>
      <Animated.View
        entering={FadeInUp}
        style={[styles.banner, { top: insets.top + spacing.xs }]}
      >
        <Touchable
          onPress={() => {
            onDismiss();
            openTarget();
          }}
          style={styles.content}
        >
          <Illustration {...illustration} size={44} />
          <View style={styles.text}>
            <Text
              variant="secondaryStrong"
              maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
            >
              {title}
            </Text>
            <Text
              variant="secondary"
              color="textSecondary"
              numberOfLines={3}
              maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
            >
              {message}
            </Text>
          </View>
        </Touchable>
        <IconButton
          icon="close"
          size={20}
          color="textSecondary"
          label={t('banner.dismiss')}
          onPress={onDismiss}
        />
      </Animated.View>
    </WindowOverlay>
  );
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  banner: {
    position: 'absolute',
    right: spacing.sm,
    left: spacing.sm,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radii.card,
    backgroundColor: colors.card,
    ...shadows.raised,
  },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
    paddingRight: 0,
  },
  text: { flex: 1 },
}));
