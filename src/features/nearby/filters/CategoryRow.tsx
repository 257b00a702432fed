import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useCityCategories } from '../../../api/nearby';
import { Gradient } from '../../../components/Gradient';
import { Illustration } from '../../../components/Illustration';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { useCurrentCity } from '../../../context/LocationContext';
import { useIsOffline } from '../../../offline/useIsOffline';
import {
  categoryArtwork,
  createThemedStyles,
  FOOD_CATEGORIES,
  MAX_BAR_FONT_SCALE,
  opacities,
  radii,
  spacing,
} from '../../../theme';
import type { FiltersProps } from './filters';

/** How far the gradient continues upwards, so that pulling the list down opens no gap. */
const OVERSCROLL_HEIGHT = 600;

/** Continues the location bar's gradient, and scrolls away with the list. */
export function CategoryRow({ filters, onChange }: FiltersProps) {
  const styles = useStyles();
  const { t } = useTranslation(['nearby', 'common']);
  const isOffline = useIsOffline();
  const { data: cityCategories = [] } = useCityCategories(useCurrentCity().id);
  // `undefined` is All. The categories that the city lacks come last.
  const options = [
    undefined,
    ...new Set([
      ...cityCategories.filter(category => category in categoryArtwork),
      ...FOOD_CATEGORIES,
    ]),
  ];

  return (
    <View>
      <Gradient style={styles.background} />
      <ScrollView
        horizontal
        role="radiogroup"
        aria-label={t('filters.categories')}
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.options}
      >
        {options.map(category => {
          const isSelected = category === filters.category;
          const isDisabled = isOffline && category !== undefined && !isSelected;
          return (
            <Touchable
              key={category ?? 'all'}
              role="radio"
              aria-checked={isSelected}
              disabled={isDisabled}
              onPress={() =>
                onChange({
                  ...filters,
                  category: isSelected ? undefined : category,
                })
              }
              style={[styles.option, isDisabled && styles.disabled]}
            >
              <View style={[styles.ring, isSelected && styles.selectedRing]}>
                <Illustration
                  name={categoryArtwork[category ?? 'other'].illustration}
                  tint="peach"
                  size={52}
                  style={isSelected ? styles.selectedCircle : styles.circle}
                />
              </View>
              <Text
                variant="captionStrong"
                weight={isSelected ? 'extraBold' : 'semiBold'}
                color="textInverse"
                maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
              >
                {category
                  ? t(`common:categories.${category}`)
                  : t('filters.all')}
              </Text>
            </Touchable>
          );
        })}
      </ScrollView>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  background: {
    ...StyleSheet.absoluteFill,
    top: -OVERSCROLL_HEIGHT,
    borderBottomLeftRadius: radii.sheet,
    borderBottomRightRadius: radii.sheet,
  },
  options: {
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingBottom: spacing.md,
  },
  option: { alignItems: 'center', gap: 2 },
  disabled: { opacity: opacities.disabled },
  ring: {
    padding: 2,
    borderRadius: radii.pill,
    borderWidth: 2,
    borderColor: 'transparent',
  },
  selectedRing: { borderColor: colors.white },
  circle: { backgroundColor: colors.gradientTint },
  selectedCircle: { backgroundColor: colors.white },
}));
