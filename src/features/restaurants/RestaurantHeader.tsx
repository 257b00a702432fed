import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { RestaurantDetail } from '../../api/restaurants';
import { Notice } from '../../components/Notice';
import { OfflineBanner } from '../../components/OfflineBanner';
import { useIsOffline } from '../../offline/useIsOffline';
import {
  createThemedStyles,
  radii,
  spacing,
  useTheme,
  type Artwork,
} from '../../theme';
import { MenuFigures } from './menu/MenuFigures';
import { RestaurantActions } from './RestaurantActions';
import { RestaurantHeading } from './RestaurantHeading';
import { HERO_OVERLAP, RestaurantHero } from './RestaurantHero';
import { useTopBarHeight } from './RestaurantTopBar';

interface RestaurantHeaderProps {
  restaurant: RestaurantDetail;
  /** When `restaurant` was fetched. */
  updatedAt: number;
  /** For the compact header. Null if the restaurant has a photo to show. */
  artwork: Artwork | null;
  onDirectionsPress: () => void;
  onMealPress: (mealId: string) => void;
}

/** Everything above the menu. */
export function RestaurantHeader({
  restaurant,
  updatedAt,
  artwork,
  onDirectionsPress,
  onMealPress,
}: RestaurantHeaderProps) {
  const styles = useStyles();
  const { t } = useTranslation('restaurants');
  const { tints } = useTheme();
  const isOffline = useIsOffline();
  const topBarHeight = useTopBarHeight();
  return (
    <>
      {!artwork && <RestaurantHero restaurant={restaurant} />}
      <View
        style={
          artwork
            ? [
                styles.compactHeading,
                {
                  paddingTop: topBarHeight + spacing.xs,
                  backgroundColor: tints[artwork.tint],
                },
              ]
            : styles.headingUnderPhoto
        }
      >
        <RestaurantHeading
          restaurant={restaurant}
          updatedAt={updatedAt}
          illustration={artwork?.illustration}
        />
      </View>
      <View style={styles.summary}>
        {restaurant.status === 'pending' && (
          <Notice
            tone="warning"
            icon="hourglass"
            message={t('pendingNotice')}
          />
        )}
        <RestaurantActions
          restaurant={restaurant}
          onDirectionsPress={onDirectionsPress}
        />
        {isOffline && <OfflineBanner updatedAt={updatedAt} />}
        <MenuFigures restaurant={restaurant} onMealPress={onMealPress} />
      </View>
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  compactHeading: {
    paddingHorizontal: spacing.screen,
    paddingBottom: spacing.lg,
  },
  headingUnderPhoto: {
    marginTop: -HERO_OVERLAP,
    paddingTop: spacing.lg,
    paddingHorizontal: spacing.screen,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.card,
  },
  summary: {
    gap: spacing.md,
    paddingTop: spacing.md,
    paddingBottom: spacing.sm,
    paddingHorizontal: spacing.screen,
  },
}));
