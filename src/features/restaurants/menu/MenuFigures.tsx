import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { RestaurantDetail } from '../../../api/restaurants';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { useIsLargeText } from '../../../components/useIsLargeText';
import {
  formatShortPrice,
  MIN_MEAL_COUNT_FOR_FIGURES,
  summarizeMenu,
} from '../../../domain';
import { createThemedStyles, radii, spacing } from '../../../theme';

interface FigureProps {
  value: string;
  name: string;
  onPress?: () => void;
}

function Figure({ value, name, onPress }: FigureProps) {
  const styles = useStyles();
  const Container = onPress ? Touchable : View;
  return (
    <Container
      accessible
      role={onPress ? 'button' : 'group'}
      aria-label={`${name}: ${value}`}
      onPress={onPress}
      style={useIsLargeText() ? styles.wideFigure : styles.figure}
    >
      <Text variant="price" align="center">
        {value}
      </Text>
      <Text variant="caption" color="textSecondary" align="center">
        {name}
      </Text>
    </Container>
  );
}

interface MenuFiguresProps {
  restaurant: RestaurantDetail;
  /** A price's figure leads to its meal, whose row has the label. */
  onMealPress: (mealId: string) => void;
}

export function MenuFigures({
  restaurant: { meals, city },
  onMealPress,
}: MenuFiguresProps) {
  const styles = useStyles();
  const { t } = useTranslation('restaurants');
  const isLargeText = useIsLargeText();
  const summary = summarizeMenu(meals);
  if (!summary || summary.rankingMealCount < MIN_MEAL_COUNT_FOR_FIGURES) {
    return null;
  }
  const { cheapestMeal, typicalMeal, verifiedCount, dishCount } = summary;
  const divider = !isLargeText && <View style={styles.divider} />;
  return (
    <View style={[styles.figures, !isLargeText && styles.row]}>
      <Figure
        value={formatShortPrice(cheapestMeal.currentPrice, city)}
        name={t('figures.cheapest')}
        onPress={() => onMealPress(cheapestMeal.id)}
      />
      {divider}
      <Figure
        value={formatShortPrice(typicalMeal.currentPrice, city)}
        name={t('figures.typical')}
        onPress={() => onMealPress(typicalMeal.id)}
      />
      {divider}
      <Figure
        value={t('figures.verifiedCount', { verifiedCount, dishCount })}
        name={t('figures.verified')}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  figures: {
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.control,
  },
  row: { flexDirection: 'row' },
  figure: { flexGrow: 1, paddingVertical: 10, paddingHorizontal: spacing.xs },
  wideFigure: {
    flexDirection: 'row-reverse',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingVertical: spacing.xs,
    paddingHorizontal: spacing.md,
  },
  divider: { width: 1, marginVertical: 10, backgroundColor: colors.divider },
}));
