import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { RestaurantDetail } from '../../api/restaurants';
import { Illustration } from '../../components/Illustration';
import { Text } from '../../components/Text';
import { useIsLargeText } from '../../components/useIsLargeText';
import { useDistance } from '../../context/useDistance';
import { formatCuisines, joinDetails } from '../../format';
import { spacing, type Artwork } from '../../theme';
import { OpeningStatusButton, WeeklyHoursTable } from './OpeningHours';
import { RestaurantTags } from './RestaurantTags';

const ILLUSTRATION_SIZE = 76;

interface RestaurantHeadingProps {
  restaurant: RestaurantDetail;
  /** When `restaurant` was fetched. */
  updatedAt: number;
  /** Stands beside the name, unless the text is large. */
  illustration?: Artwork['illustration'];
}

/** The name, then other names, cuisines, address, distance, hours, votes and diets. */
export function RestaurantHeading({
  restaurant,
  updatedAt,
  illustration,
}: RestaurantHeadingProps) {
  const { t } = useTranslation('restaurants');
  const { name, otherNames, address, city, hours } = restaurant;
  const distance = useDistance(restaurant)?.text;
  const isLargeText = useIsLargeText();
  const [areHoursExpanded, setAreHoursExpanded] = useState(false);
  return (
    <View style={styles.heading}>
      <View style={styles.row}>
        <View style={styles.text}>
          <Text role="heading" variant="title">
            {name}
          </Text>
          {otherNames.length > 0 && (
            <Text variant="secondary" color="textSecondary" numberOfLines={2}>
              {t('otherNames', { names: otherNames.join(', ') })}
            </Text>
          )}
          <Text variant="secondary" color="textSecondary" selectable>
            {joinDetails(
              formatCuisines(restaurant),
              address || city.name,
              distance,
            )}
          </Text>
          <OpeningStatusButton
            restaurant={restaurant}
            updatedAt={updatedAt}
            isExpanded={areHoursExpanded}
            onPress={() => setAreHoursExpanded(!areHoursExpanded)}
          />
        </View>
        {illustration && !isLargeText && (
          <Illustration name={illustration} size={ILLUSTRATION_SIZE} />
        )}
      </View>
      {hours && areHoursExpanded && (
        <WeeklyHoursTable hours={hours} timeZone={city.timeZone} />
      )}
      <RestaurantTags restaurant={restaurant} />
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { gap: spacing.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1, gap: spacing.xs },
});
