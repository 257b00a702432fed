import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { RestaurantDetail } from '../../api/restaurants';
import { IconButton } from '../../components/IconButton';
import { Text } from '../../components/Text';
import { showToast } from '../../components/Toast';
import { useLightStatusBar } from '../../components/useLightStatusBar';
import { useServices } from '../../context/ServicesContext';
import {
  createThemedStyles,
  MAX_BAR_FONT_SCALE,
  MIN_TOUCH_SIZE,
  spacing,
  useTheme,
  type Artwork,
} from '../../theme';

/** The height of the bar's buttons and the status bar. */
export function useTopBarHeight(): number {
  return useSafeAreaInsets().top + MIN_TOUCH_SIZE + 2 * spacing.xs;
}

interface RestaurantTopBarProps {
  restaurant: RestaurantDetail;
  /** The compact header's tint. Without it, the bar lies over a photo. */
  tint: Artwork['tint'] | undefined;
  /** Once the header has scrolled away, the bar is plain and shows the name. */
  isCollapsed: boolean;
  onAddPhotoPress: () => void;
  onOptionsPress: () => void;
  /** Pinned under the buttons. */
  children: ReactNode;
}

export function RestaurantTopBar({
  restaurant: { name, shareUrl },
  tint,
  isCollapsed,
  onAddPhotoPress,
  onOptionsPress,
  children,
}: RestaurantTopBarProps) {
  const styles = useStyles();
  const { t } = useTranslation(['restaurants', 'photos', 'common']);
  const { tints } = useTheme();
  const navigation = useNavigation();
  const { links } = useServices();
  const { top } = useSafeAreaInsets();
  useLightStatusBar(!tint && !isCollapsed);
  const expandedVariant = tint ? 'raised' : 'overlay';
  const variant = isCollapsed ? 'plain' : expandedVariant;

  function shareRestaurant(url: string) {
    links
      .shareUrl(url, t('share.message', { name }))
      .catch(() => showToast(t('share.failed'), 'error'));
  }

  return (
    <View
      style={[
        styles.bar,
        { paddingTop: top },
        tint && { backgroundColor: tints[tint] },
        isCollapsed && styles.collapsed,
      ]}
    >
      <View style={[styles.buttons, !isCollapsed && styles.spacedButtons]}>
        <IconButton
          icon="chevron-back"
          label={t('common:back')}
          variant={variant}
          onPress={() => navigation.goBack()}
        />
        <View style={styles.title}>
          {isCollapsed && (
            <Text
              variant="heading"
              numberOfLines={1}
              maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
            >
              {name}
            </Text>
          )}
        </View>
        {shareUrl && (
          <IconButton
            icon="share-outline"
            label={t('share.title')}
            variant={variant}
            size={22}
            onPress={() => shareRestaurant(shareUrl)}
          />
        )}
        <IconButton
          icon="camera-outline"
          label={t('photos:addPhoto')}
          variant={variant}
          size={22}
          onPress={onAddPhotoPress}
        />
        <IconButton
          icon="ellipsis-horizontal"
          label={t('options.title')}
          variant={variant}
          size={22}
          onPress={onOptionsPress}
        />
      </View>
      {children}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  bar: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    zIndex: 1,
    pointerEvents: 'box-none',
  },
  collapsed: {
    backgroundColor: colors.card,
    pointerEvents: 'auto',
    ...shadows.card,
  },
  buttons: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.xs,
    pointerEvents: 'box-none',
  },
  spacedButtons: { gap: spacing.sm, paddingHorizontal: spacing.screen },
  title: { flex: 1, pointerEvents: 'none' },
}));
