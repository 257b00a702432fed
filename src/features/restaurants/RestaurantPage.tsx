import { useNavigation } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { RestaurantDetail } from '../../api/restaurants';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { createThemedStyles, spacing, useTheme } from '../../theme';
import { useAddPhoto } from '../photos/useAddPhoto';
import { MenuList } from './menu/MenuList';
import { listMenuRows } from './menu/menuRows';
import { SECTION_BAR_HEIGHT, SectionBar } from './menu/SectionBar';
import { useMenuNavigation } from './menu/useMenuNavigation';
import { getRestaurantArtwork } from './restaurantArtwork';
import { RestaurantFooter } from './RestaurantFooter';
import { RestaurantHeader } from './RestaurantHeader';
import { HERO_OVERLAP, listHeroPhotos, useHeroHeight } from './RestaurantHero';
import { RestaurantOptionsSheet } from './RestaurantOptionsSheet';
import { RestaurantTopBar, useTopBarHeight } from './RestaurantTopBar';
import { useDirections } from './useDirections';
import { useOpenAddMeal } from './useOpenAddMeal';

/** A menu with fewer dishes takes about one screen, and has no search or section chips. */
const MIN_LONG_MENU_LENGTH = 10;
/** The scroll offset at which the compact header's name is under the top bar. */
const COMPACT_HEADER_COLLAPSE_OFFSET = 32;

interface RestaurantPageProps {
  restaurant: RestaurantDetail;
  /** When `restaurant` was fetched. */
  updatedAt: number;
  /** The dish to show and highlight. */
  openedMealId: string | undefined;
  isRefreshing: boolean;
  onRefresh: () => void;
}

export function RestaurantPage({
  restaurant,
  updatedAt,
  openedMealId,
  isRefreshing,
  onRefresh,
}: RestaurantPageProps) {
  const styles = useStyles();
  const { t } = useTranslation('restaurants');
  const { tints } = useTheme();
  const navigation = useNavigation();
  const topBarHeight = useTopBarHeight();
  const heroHeight = useHeroHeight();
  const openAddMeal = useOpenAddMeal(restaurant.id);
  const { addPhoto, photoPickerOverlays } = useAddPhoto(restaurant);
  const { openDirections, changeMapsApp, mapsAppSheet } =
    useDirections(restaurant);
  const [areOptionsVisible, setAreOptionsVisible] = useState(false);
  const [isCollapsed, setIsCollapsed] = useState(false);
  const rows = useMemo(
    () => listMenuRows(restaurant.meals),
    [restaurant.meals],
  );
  const { listRef, ...menu } = useMenuNavigation({
    rows,
    openedMealId,
    topBarHeight,
  });

  const artwork =
    listHeroPhotos(restaurant).length > 0
      ? null
      : getRestaurantArtwork(restaurant);
  const collapseOffset = artwork
    ? COMPACT_HEADER_COLLAPSE_OFFSET
    : heroHeight - HERO_OVERLAP - topBarHeight;

  const sectionBar = restaurant.meals.length >= MIN_LONG_MENU_LENGTH && (
    <SectionBar
      headings={rows.filter(row => row.type === 'heading')}
      selectedKey={menu.sectionKey}
      onSelect={key => void menu.showSection(key)}
      onSearchPress={() =>
        navigation.navigate('MenuSearch', { restaurantId: restaurant.id })
      }
    />
  );

  return (
    <View style={styles.screen}>
      {artwork && (
        // Shows when the list is pulled down.
        <View
          style={[styles.overscroll, { backgroundColor: tints[artwork.tint] }]}
        />
      )}
      <RestaurantTopBar
        restaurant={restaurant}
        tint={artwork?.tint}
        isCollapsed={isCollapsed}
        onAddPhotoPress={addPhoto}
        onOptionsPress={() => setAreOptionsVisible(true)}
      >
        {menu.isBarPinned && sectionBar}
      </RestaurantTopBar>
      <MenuList
        ref={listRef}
        restaurant={restaurant}
        rows={rows}
        highlightedMealId={menu.highlightedMealId}
        action={
          <Button
            variant="text"
            size="small"
            icon="add"
            title={t('prices.add')}
            onPress={openAddMeal}
            style={styles.addButton}
          />
        }
        ListHeaderComponent={
          <>
            <RestaurantHeader
              restaurant={restaurant}
              updatedAt={updatedAt}
              artwork={artwork}
              onDirectionsPress={openDirections}
              onMealPress={menu.showMeal}
            />
            {sectionBar && (
              <View style={styles.sectionBarSlot}>
                {!menu.isBarPinned && sectionBar}
              </View>
            )}
          </>
        }
        ListEmptyComponent={
          <EmptyState
            isCompact
            illustration="receipt"
            title={t('prices.emptyTitle')}
            message={t('prices.emptyMessage')}
            action={{ title: t('prices.add'), onPress: openAddMeal }}
            style={styles.empty}
          />
        }
        ListFooterComponent={
          <RestaurantFooter
            restaurant={restaurant}
            onAddPhotoPress={addPhoto}
          />
        }
        contentContainerStyle={styles.content}
        refreshing={isRefreshing}
        onRefresh={onRefresh}
        progressViewOffset={topBarHeight}
        onLoad={menu.onListLoad}
        onScroll={({ nativeEvent: { contentOffset } }) => {
          setIsCollapsed(contentOffset.y > collapseOffset);
          menu.trackScroll(contentOffset.y);
        }}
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
  overscroll: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    height: '35%',
  },
  content: { backgroundColor: colors.card },
  sectionBarSlot: { height: SECTION_BAR_HEIGHT },
  addButton: { paddingHorizontal: 0 },
  empty: { paddingTop: spacing.lg, paddingBottom: 0 },
}));
