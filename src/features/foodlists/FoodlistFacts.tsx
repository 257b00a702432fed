import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { FoodlistDetails } from '../../api/foodlists';
import { LabelChip } from '../../components/LabelChip';
import { Tag } from '../../components/Tag';
import { Text } from '../../components/Text';
import { useSelectedLocation } from '../../context/LocationContext';
import { joinDetails } from '../../format';
import { spacing } from '../../theme';

/** A list's tags and counts, and its city when that is not the current one. */
export function FoodlistFacts({ list }: { list: FoodlistDetails }) {
  const { t } = useTranslation('foodlists');
  const { city } = useSelectedLocation();
  return (
    <View style={styles.facts}>
      {list.official && <Tag text={t('official')} icon="ribbon" />}
      {list.fromThread && <LabelChip label="said_in_thread" />}
      <Text variant="caption" color="textSecondary" style={styles.counts}>
        {joinDetails(
          list.city.id !== city?.id && list.city.name,
          t('restaurantCount', { count: list.itemCount }),
          list.followerCount > 0 &&
            t('followerCount', { count: list.followerCount }),
        )}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  facts: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    rowGap: spacing.xs,
  },
  counts: { flexShrink: 1 },
});
