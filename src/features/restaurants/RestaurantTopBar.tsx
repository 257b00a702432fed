import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '../../components/IconButton';
import { Text } from '../../components/Text';
import { useLightStatusBar } from '../../components/useLightStatusBar';
import {
  createThemedStyles,
  MAX_BAR_FONT_SCALE,
  MIN_TOUCH_SIZE,
  spacing,
} from '../../theme';

/** The bar's height below the status bar. */
export const TOP_BAR_HEIGHT = MIN_TOUCH_SIZE + 2 * spacing.xs;

const BUTTON_VARIANTS = {
  photo: 'overlay',
  artwork: 'raised',
  page: 'plain',
} as const;

interface RestaurantTopBarProps {
  name: string;
  /** What lies under the bar. Over the page it is opaque and shows `name`. */
  backdrop: keyof typeof BUTTON_VARIANTS;
  onAddPhotoPress: () => void;
  onOptionsPress: () => void;
}

export function RestaurantTopBar({
  name,
  backdrop,
  onAddPhotoPress,
  onOptionsPress,
}: RestaurantTopBarProps) {
  const styles = useStyles();
  const { t } = useTranslation(['restaurants', 'photos', 'common']);
  const navigation = useNavigation();
  const { top } = useSafeAreaInsets();
  useLightStatusBar(backdrop === 'photo');
  const variant = BUTTON_VARIANTS[backdrop];
  return (
    <View
      style={[
        styles.bar,
        { paddingTop: top + spacing.xs },
        backdrop === 'page' ? styles.opaque : styles.transparent,
      ]}
    >
      <IconButton
        icon="chevron-back"
        label={t('common:back')}
        variant={variant}
        onPress={() => navigation.goBack()}
      />
      <View style={styles.title}>
        {backdrop === 'page' && (
          <Text
            variant="heading"
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
          >
            {name}
          </Text>
        )}
      </View>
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
  );
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  bar: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    zIndex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingBottom: spacing.xs,
  },
  opaque: { backgroundColor: colors.card, ...shadows.card },
  transparent: { pointerEvents: 'box-none' },
  title: { flex: 1, pointerEvents: 'none' },
}));
