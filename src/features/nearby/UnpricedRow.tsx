import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import type { Schema } from '../../api/types';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { RestaurantImage } from '../../components/RestaurantImage';
import { useDistance } from '../../context/useDistance';
import { useRequireUser } from '../../context/useRequireUser';
import { formatCategory, joinDetails } from '../../format';
import { spacing } from '../../theme';

/** The width, at the default text size, that fits the name and the button side by side. */
const SINGLE_LINE_MIN_WIDTH = 350;

export const UnpricedRow = memo(function UnpricedRow({
  restaurant,
}: {
  restaurant: Schema<'RestaurantCard'>;
}) {
  const { t } = useTranslation(['nearby', 'common']);
  const navigation = useNavigation();
  const requireUser = useRequireUser();
  const { width, fontScale } = useWindowDimensions();
  const distance = useDistance(restaurant);
  const isSingleLine = width / fontScale >= SINGLE_LINE_MIN_WIDTH;
  const { id: restaurantId, name } = restaurant;

  return (
    <Card style={[styles.card, isSingleLine && styles.singleLine]}>
      <ListRow
        title={name}
        subtitle={joinDetails(formatCategory(restaurant), distance?.text)}
        leading={<RestaurantImage restaurant={restaurant} size={52} />}
        trailing={null}
        onPress={() => navigation.navigate('Restaurant', { restaurantId })}
        style={[styles.restaurant, isSingleLine && styles.fill]}
      />
      <Button
        title={t('addMeal')}
        aria-label={t('addMealAt', { restaurant: name })}
        variant="tinted"
        size="small"
        onPress={() =>
          requireUser(
            () => navigation.navigate('AddMeal', { restaurantId }),
            'addPrice',
          )
        }
      />
    </Card>
  );
});

const styles = StyleSheet.create({
  card: {
    gap: spacing.sm,
    marginHorizontal: spacing.screen,
    marginVertical: spacing.xs,
    padding: 10,
  },
  singleLine: { flexDirection: 'row', alignItems: 'center' },
  restaurant: { paddingHorizontal: 0, paddingVertical: 0 },
  fill: { flex: 1 },
});
