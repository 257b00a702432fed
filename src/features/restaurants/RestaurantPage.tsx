import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { RestaurantDetail } from '../../api/restaurants';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Notice } from '../../components/Notice';
import { OfflineBanner } from '../../components/OfflineBanner';
import { SectionLabel } from '../../components/SectionLabel';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useOpenLink } from '../../components/useOpenLink';
import { VirtualList } from '../../components/VirtualList';
import { useRequireUser } from '../../context/useRequireUser';
import { useIsOffline } from '../../offline/useIsOffline';
import {
  createThemedStyles,
  MIN_TOUCH_SIZE,
  radii,
  spacing,
} from '../../theme';
import { PhotoStrip } from '../photos/PhotoStrip';
import { useAddPhoto } from '../photos/useAddPhoto';
import { ExclusionNote } from '../prices/ExclusionNote';
import { useConfirmPrice, type MealSummary } from '../prices/useConfirmPrice';
import { MealRow, type RestaurantMeal } from './MealRow';
import { OpeningHoursSection } from './OpeningHoursSection';
import { RestaurantActions } from './RestaurantActions';
import { RestaurantHeading } from './RestaurantHeading';
import {
  HERO_OVERLAP,
  listHeroPhotos,
  RestaurantHero,
  useHeroHeight,
} from './RestaurantHero';
import { RestaurantOptionsSheet } from './RestaurantOptionsSheet';
import { RestaurantTopBar, TOP_BAR_HEIGHT } from './RestaurantTopBar';
import { useDirections } from './useDirections';

const OPENSTREETMAP_COPYRIGHT_URL = 'https://www.openstreetmap.org/copyright';
const SIDES_HEADING = 'sidesHeading';

/** The meals, then the drinks and sides under their own heading. */
function listRows(
  meals: RestaurantMeal[],
): (RestaurantMeal | typeof SIDES_HEADING)[] {
  const mains = meals.filter(meal => !meal.isSideOrDrink);
  const sides = meals.filter(meal => meal.isSideOrDrink);
  return sides.length > 0 ? [...mains, SIDES_HEADING, ...sides] : mains;
}

function createMealSummary(
  { id, name, category, thumbnailUrl, city }: RestaurantDetail,
  meal: RestaurantMeal,
): MealSummary {
  return { restaurant: { id, name, category, thumbnailUrl }, meal, city };
}

interface RestaurantPageProps {
  restaurant: RestaurantDetail;
  /** When `restaurant` was fetched. */
  updatedAt: number;
  isRefreshing: boolean;
  onRefresh: () => void;
}

export function RestaurantPage({
  restaurant,
  updatedAt,
  isRefreshing,
  onRefresh,
}: RestaurantPageProps) {
  const styles = useStyles();
  const { t } = useTranslation('restaurants');
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const isOffline = useIsOffline();
  const requireUser = useRequireUser();
  const confirmPrice = useConfirmPrice();
  const openLink = useOpenLink();
  const { addPhoto, photoPickerOverlays } = useAddPhoto(restaurant);
  const { openDirections, changeMapsApp, mapsAppSheet } =
    useDirections(restaurant);
  const [areOptionsVisible, setAreOptionsVisible] = useState(false);
  const [isHeroHidden, setIsHeroHidden] = useState(false);
  const heroHiddenOffset =
    useHeroHeight() - HERO_OVERLAP - insets.top - TOP_BAR_HEIGHT;
  const heroBackdrop =
    listHeroPhotos(restaurant).length > 0 ? 'photo' : 'artwork';
  const restaurantId = restaurant.id;

  function addMeal() {
    requireUser(
      () => navigation.navigate('AddMeal', { restaurantId }),
      'addPrice',
    );
  }

  const header = (
    <>
      <RestaurantHero restaurant={restaurant} />
      <View style={styles.summary}>
        <View style={styles.details}>
          <RestaurantHeading restaurant={restaurant} />
          <OpeningHoursSection
            hours={restaurant.hours}
            isStatusCurrent={!isOffline}
          />
        </View>
        {restaurant.status === 'pending' && (
          <Notice
            tone="warning"
            icon="hourglass"
            message={t('pendingNotice')}
          />
        )}
        <RestaurantActions
          restaurant={restaurant}
          onDirectionsPress={openDirections}
        />
        {isOffline && <OfflineBanner updatedAt={updatedAt} />}
      </View>
      <View style={styles.pricesHeading}>
        <Text role="heading" variant="section">
          {t('prices.title')}
        </Text>
        {restaurant.meals.length > 0 && (
          <Button
            variant="text"
            size="small"
            icon="add"
            title={t('prices.add')}
            onPress={addMeal}
            style={styles.addButton}
          />
        )}
      </View>
    </>
  );

  const emptyState = (
    <EmptyState
      isCompact
      illustration="receipt"
      title={t('prices.emptyTitle')}
      message={t('prices.emptyMessage')}
      action={{ title: t('prices.add'), onPress: addMeal }}
      style={styles.empty}
    />
  );

  const footer = (
    <View
      style={[styles.footer, { paddingBottom: insets.bottom + spacing.lg }]}
    >
      <PhotoStrip restaurant={restaurant} onAddPress={addPhoto} />
      {restaurant.isFromOpenStreetMap && (
        <Touchable
          role="link"
          onPress={() => openLink(OPENSTREETMAP_COPYRIGHT_URL)}
          style={styles.attribution}
        >
          <Text variant="caption" color="textMuted" align="center">
            {t('attribution')}
          </Text>
        </Touchable>
      )}
    </View>
  );

  return (
    <View style={styles.screen}>
      <RestaurantTopBar
        name={restaurant.name}
        backdrop={isHeroHidden ? 'page' : heroBackdrop}
        onAddPhotoPress={addPhoto}
        onOptionsPress={() => setAreOptionsVisible(true)}
      />
      <VirtualList
        data={listRows(restaurant.meals)}
        keyExtractor={row => (row === SIDES_HEADING ? row : row.id)}
        getItemType={row => (row === SIDES_HEADING ? row : 'meal')}
        renderItem={({ item: row }) =>
          row === SIDES_HEADING ? (
            <View style={styles.sidesHeading}>
              <SectionLabel>{t('prices.sidesAndDrinks')}</SectionLabel>
              <ExclusionNote reason="not_a_meal" />
            </View>
          ) : (
            <MealRow
              meal={row}
              restaurant={restaurant}
              onHistoryPress={() =>
                navigation.navigate('PriceHistory', {
                  mealId: row.id,
                  restaurantId,
                  summary: createMealSummary(restaurant, row),
                })
              }
              onConfirmPress={() =>
                void confirmPrice(createMealSummary(restaurant, row))
              }
            />
          )
        }
        ListHeaderComponent={header}
        ListEmptyComponent={emptyState}
        ListFooterComponent={footer}
        maintainVisibleContentPosition={{ disabled: true }}
        refreshing={isRefreshing}
        onRefresh={onRefresh}
        progressViewOffset={insets.top}
        onScroll={({ nativeEvent }) =>
          setIsHeroHidden(nativeEvent.contentOffset.y > heroHiddenOffset)
        }
      />
      <RestaurantOptionsSheet
        restaurant={restaurant}
        isVisible={areOptionsVisible}
        onClose={() => setAreOptionsVisible(false)}
        onChangeMapsApp={changeMapsApp}
      />
      {mapsAppSheet}
      {photoPickerOverlays}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.card },
  summary: {
    gap: spacing.md,
    marginTop: -HERO_OVERLAP,
    paddingTop: spacing.lg,
    paddingHorizontal: spacing.screen,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.card,
  },
  details: { gap: spacing.xs },
  pricesHeading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    justifyContent: 'space-between',
    minHeight: MIN_TOUCH_SIZE,
    marginTop: spacing.sm,
    paddingHorizontal: spacing.screen,
  },
  addButton: { paddingHorizontal: 0 },
  sidesHeading: {
    gap: spacing.xs,
    paddingTop: spacing.xl,
    paddingHorizontal: spacing.screen,
  },
  empty: { paddingTop: spacing.sm, paddingBottom: 0 },
  footer: { gap: spacing.sm, paddingTop: spacing.xl },
  attribution: {
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    paddingHorizontal: spacing.screen,
  },
}));
