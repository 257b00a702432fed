import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Avatar } from '../../components/Avatar';
import { GradientHeader } from '../../components/GradientHeader';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import {
  useCurrentCity,
  useSelectedLocation,
} from '../../context/LocationContext';
import { useSession } from '../../context/SessionContext';
import { NEARBY_RADIUS_METERS } from '../../domain';
import { formatRadius } from '../../format';
import {
  createThemedStyles,
  MAX_BAR_FONT_SCALE,
  MIN_TOUCH_SIZE,
  radii,
  spacing,
} from '../../theme';

const barTextProps = {
  color: 'textInverse',
  numberOfLines: 1,
  maxFontSizeMultiplier: MAX_BAR_FONT_SCALE,
} as const;

interface LocationBarProps {
  radiusMeters?: number;
  /** True if the list was loaded for an earlier position. */
  hasDrifted?: boolean;
}

export function LocationBar({
  radiusMeters = NEARBY_RADIUS_METERS,
  hasDrifted,
}: LocationBarProps) {
  const styles = useStyles();
  const { t } = useTranslation('nearby');
  const navigation = useNavigation();
  const { user } = useSession();
  const city = useCurrentCity();
  const { mode, failure } = useSelectedLocation();
  const isNearUser = mode === 'position';
  const areaText = t(hasDrifted || failure ? 'lastPosition' : 'withinRadius', {
    city: city.name,
    radius: formatRadius(radiusMeters, city.countryCode),
  });

  return (
    <GradientHeader style={styles.bar}>
      <Touchable
        accessibilityHint={t('changeLocationHint')}
        onPress={() => navigation.navigate('CityPicker')}
        style={styles.location}
      >
        <Icon name="location" size={24} color="textInverse" />
        <View style={styles.shrinkable}>
          <View style={styles.titleRow}>
            <Text variant="heading" {...barTextProps} style={styles.shrinkable}>
              {isNearUser ? t('nearYou') : city.name}
            </Text>
            <Icon name="chevron-down" size={16} color="textInverse" />
          </View>
          <Text variant="caption" weight="medium" {...barTextProps}>
            {isNearUser ? areaText : t('wholeCity')}
          </Text>
        </View>
      </Touchable>
      <Touchable
        aria-label={t('openProfile')}
        onPress={() => navigation.navigate('Tabs', { screen: 'Profile' })}
        style={styles.avatar}
      >
        <Avatar user={user} />
      </Touchable>
    </GradientHeader>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  // The list scrolls under the bar's rounded corners.
  bar: {
    zIndex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingBottom: spacing.md,
  },
  location: {
    flexDirection: 'row',
    flexShrink: 1,
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: MIN_TOUCH_SIZE,
  },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  shrinkable: { flexShrink: 1 },
  avatar: {
    padding: 2,
    borderRadius: radii.pill,
    backgroundColor: colors.card,
  },
}));
