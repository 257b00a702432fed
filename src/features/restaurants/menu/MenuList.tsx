import type { FlashListProps, FlashListRef } from '@shopify/flash-list';
import type { ReactNode, Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { RestaurantDetail } from '../../../api/restaurants';
import { SectionLabel } from '../../../components/SectionLabel';
import { Text } from '../../../components/Text';
import { VirtualList } from '../../../components/VirtualList';
import { spacing } from '../../../theme';
import { ExclusionNote } from '../../prices/ExclusionNote';
import { useConfirmPrice } from '../../prices/useConfirmPrice';
import { MealRow } from './MealRow';
import type { HeadingRow, MenuRow } from './menuRows';

interface SectionHeadingProps {
  heading: HeadingRow;
  isFirst: boolean;
  action: ReactNode;
}

function SectionHeading({ heading, isFirst, action }: SectionHeadingProps) {
  return (
    <View style={[styles.heading, isFirst && styles.firstHeading]}>
      <View style={styles.titleLine}>
        <Text role="heading" variant="section" style={styles.title}>
          {heading.title}
        </Text>
        {isFirst && action}
      </View>
      {!heading.hasMeals && <ExclusionNote reason="not_a_meal" />}
    </View>
  );
}

function SidesHeading() {
  const { t } = useTranslation('restaurants');
  return (
    <View style={styles.sidesHeading}>
      <SectionLabel>{t('prices.extras')}</SectionLabel>
      <ExclusionNote reason="not_a_meal" />
    </View>
  );
}

interface MenuListProps extends Omit<
  FlashListProps<MenuRow>,
  'data' | 'renderItem'
> {
  ref?: Ref<FlashListRef<MenuRow>>;
  restaurant: RestaurantDetail;
  rows: MenuRow[];
  highlightedMealId?: string;
  /** Shown beside the first heading. */
  action?: ReactNode;
}

export function MenuList({
  restaurant,
  rows,
  highlightedMealId,
  action,
  ...listProps
}: MenuListProps) {
  // Not in the row, which can be recycled while a guest signs in.
  const confirmPrice = useConfirmPrice();

  function renderRow({ item: row, index }: { item: MenuRow; index: number }) {
    switch (row.type) {
      case 'heading':
        return (
          <SectionHeading heading={row} isFirst={index === 0} action={action} />
        );
      case 'sidesHeading':
        return <SidesHeading />;
      case 'dish':
        return (
          <MealRow
            meal={row.meal}
            restaurant={restaurant}
            isHighlighted={row.meal.id === highlightedMealId}
            onConfirmPress={confirmPrice}
          />
        );
    }
  }

  return (
    <VirtualList
      data={rows}
      keyExtractor={row => row.key}
      getItemType={row => row.type}
      renderItem={renderRow}
      maintainVisibleContentPosition={{ disabled: true }}
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({
  heading: {
    gap: spacing.xs,
    paddingTop: spacing.xl,
    paddingBottom: spacing.xs,
    paddingHorizontal: spacing.screen,
  },
  firstHeading: { paddingTop: spacing.xs, paddingBottom: 0 },
  titleLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
  title: { flexShrink: 1 },
  sidesHeading: {
    gap: spacing.xs,
    paddingTop: spacing.lg,
    paddingHorizontal: spacing.screen,
  },
});
