import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Foodlist, FoodlistItem } from '../../api/foodlists';
import type { VoteValue } from '../../api/votes';
import { Icon } from '../../components/Icon';
import { LabelChip } from '../../components/LabelChip';
import { PressableArea } from '../../components/PressableArea';
import { PriceText } from '../../components/PriceText';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useIsLargeText } from '../../components/useIsLargeText';
import { createThemedStyles, spacing } from '../../theme';
import { NumberedPin } from './NumberedPin';
import { VoteControl } from './VoteControl';

interface FoodlistRowProps {
  listId: string;
  city: Foodlist['city'];
  threadPost: Foodlist['threadPost'];
  item: FoodlistItem;
  index: number;
  isSelected: boolean;
  onSelect: (restaurantId: string, index: number) => void;
  onVote: (item: FoodlistItem, value: VoteValue) => void;
}

/** The first tap selects the row and its pin; a tap on the selected row opens the restaurant. */
export const FoodlistRow = memo(function FoodlistRow({
  listId,
  city,
  threadPost,
  item,
  index,
  isSelected,
  onSelect,
  onVote,
}: FoodlistRowProps) {
  const styles = useStyles();
  const { t } = useTranslation('foodlists');
  const navigation = useNavigation();
  const isLargeText = useIsLargeText();
  const { restaurant, meal, thread } = item;
  const price = thread?.price ?? meal?.currentPrice;
  const dishName = thread?.dishName ?? meal?.dishName;
  const restaurantId = restaurant.id;
  const openRestaurant = () =>
    navigation.navigate('Restaurant', { restaurantId, mealId: meal?.id });

  const voteControl = (
    <VoteControl listId={listId} item={item} onVote={onVote} />
  );
  return (
    <PressableArea
      testID="foodlist-row"
      onPress={
        isSelected ? openRestaurant : () => onSelect(restaurantId, index)
      }
      style={[styles.row, isSelected && styles.selectedRow]}
    >
      <NumberedPin number={index + 1} isSelected={isSelected} size={28} />
      <View style={styles.details}>
        <View
          accessible
          role="button"
          accessibilityHint={t(isSelected ? 'openHint' : 'selectHint')}
        >
          <Text variant="bodyStrong" numberOfLines={3}>
            {restaurant.name}
          </Text>
          <Text variant="secondary" color="textSecondary">
            {dishName && `${dishName}\u00A0·\u00A0`}
            {price ? (
              <PriceText
                price={price}
                city={city}
                variant="secondary"
                weight="bold"
              />
            ) : (
              t('noPrice')
            )}
          </Text>
        </View>
        {thread && (
          <LabelChip
            label="said_in_thread"
            onPress={() =>
              navigation.navigate('ThreadPrice', {
                restaurantId,
                restaurantName: restaurant.name,
                dishName: thread.dishName,
                price: thread.price,
                city,
                post: threadPost,
              })
            }
          />
        )}
        {meal && (
          <LabelChip
            label={meal.label}
            spottedBy={meal.spottedBy}
            onPress={() =>
              navigation.navigate('PriceHistory', {
                mealId: meal.id,
                restaurantId,
                summary: {
                  restaurant: { ...restaurant, thumbnailUrl: null },
                  meal,
                  city,
                },
              })
            }
          />
        )}
        {isSelected && (
          <Touchable
            onPress={openRestaurant}
            hitSlop={{ bottom: spacing.md }}
            style={styles.openButton}
          >
            <Text variant="secondaryStrong" color="primaryText">
              {t('seeRestaurant')}
            </Text>
            <Icon name="chevron-forward" size={14} color="primaryText" />
          </Touchable>
        )}
        {isLargeText && voteControl}
      </View>
      {!isLargeText && voteControl}
    </PressableArea>
  );
});

const useStyles = createThemedStyles(({ colors }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: spacing.md,
    paddingLeft: spacing.screen,
    paddingRight: spacing.sm,
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
  },
  selectedRow: { backgroundColor: colors.background },
  details: { flex: 1, gap: spacing.xs, marginLeft: spacing.md },
  openButton: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    gap: 2,
    paddingTop: spacing.xs,
  },
}));
