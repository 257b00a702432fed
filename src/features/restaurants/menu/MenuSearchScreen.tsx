import type { StaticScreenProps } from '@react-navigation/native';
import { useDeferredValue, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useRestaurant, type RestaurantDetail } from '../../../api/restaurants';
import { EmptyState } from '../../../components/EmptyState';
import { FormScreen } from '../../../components/FormScreen';
import { SearchField } from '../../../components/SearchField';
import { filterByQuery } from '../../../domain';
import { spacing } from '../../../theme';
import { useOpenAddMeal } from '../useOpenAddMeal';
import { MenuList } from './MenuList';
import { listMenuRows, type RestaurantMeal } from './menuRows';

function getSearchableText({ dishName, section }: RestaurantMeal): string {
  return `${dishName} ${section ?? ''}`;
}

interface MenuResultsProps {
  restaurant: RestaurantDetail;
  query: string;
}

function MenuResults({ restaurant, query }: MenuResultsProps) {
  const { t } = useTranslation('restaurants');
  const openAddMeal = useOpenAddMeal(restaurant.id);
  const { meals } = restaurant;
  const rows = useMemo(
    () =>
      listMenuRows(
        query ? filterByQuery(meals, query, getSearchableText) : meals,
      ),
    [meals, query],
  );

  return (
    <MenuList
      // New results start at the top.
      key={query}
      restaurant={restaurant}
      rows={rows}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      ListEmptyComponent={
        <EmptyState
          isCompact
          illustration="magnifier"
          title={t('menu.noMatchTitle', { query })}
          message={t('menu.noMatchMessage')}
          action={{ title: t('prices.add'), onPress: openAddMeal }}
        />
      }
    />
  );
}

/** Searches the menu that the restaurant's page loaded, so it also works offline. */
export function MenuSearchScreen({
  route,
}: StaticScreenProps<{ restaurantId: string }>) {
  const { t } = useTranslation('restaurants');
  const { data: restaurant } = useRestaurant(route.params.restaurantId);
  const [text, setText] = useState('');
  const query = useDeferredValue(text.trim());
  return (
    <FormScreen title={restaurant?.name} isScrollable={false}>
      <SearchField
        autoFocus
        label={t('menu.search')}
        value={text}
        onChangeText={setText}
        boxStyle={styles.field}
      />
      {restaurant && <MenuResults restaurant={restaurant} query={query} />}
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  field: { marginHorizontal: spacing.screen, marginBottom: spacing.md },
});
