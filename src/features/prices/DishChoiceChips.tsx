import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Chip } from '../../components/Chip';
import { spacing } from '../../theme';
import {
  resolveChoices,
  type DishChoices,
  type DishTraits,
} from './dishChoices';

interface DishChoiceChipsProps {
  choices: DishChoices;
  /** What the server holds or has inferred, shown until the user chooses. */
  traits: DishTraits | undefined;
  onChange: (choices: DishChoices) => void;
}

/** "A meal" or "Drink, side or dessert", and "Vegetarian". A second tap withdraws a choice. */
export function DishChoiceChips({
  choices,
  traits,
  onChange,
}: DishChoiceChipsProps) {
  const { t } = useTranslation('prices');
  const { isSideOrDrink, isVegetarian } = resolveChoices(choices, traits);

  function toggleVegetarian() {
    const isChanged = isVegetarian === (traits?.isVegetarian ?? false);
    onChange({ ...choices, isVegetarian: isChanged ? !isVegetarian : null });
  }

  return (
    <View style={styles.chips}>
      <View
        role="radiogroup"
        aria-label={t('choices.label')}
        style={styles.chips}
      >
        {[false, true].map(option => (
          <Chip
            key={String(option)}
            role="radio"
            label={t(option ? 'choices.sideOrDrink' : 'choices.meal')}
            isSelected={isSideOrDrink === option}
            onPress={() =>
              onChange({
                ...choices,
                isSideOrDrink: choices.isSideOrDrink === option ? null : option,
              })
            }
          />
        ))}
      </View>
      <Chip
        role="checkbox"
        icon={isVegetarian ? 'leaf' : 'leaf-outline'}
        label={t('choices.vegetarian')}
        isSelected={isVegetarian}
        onPress={toggleVegetarian}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  chips: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    flexShrink: 1,
    gap: spacing.sm,
  },
});
