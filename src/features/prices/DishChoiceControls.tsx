import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Checkbox } from '../../components/Checkbox';
import { Chip } from '../../components/Chip';
import { Text } from '../../components/Text';
import { spacing } from '../../theme';
import {
  resolveChoices,
  type DishChoices,
  type DishTraits,
} from './dishChoices';

interface DishChoiceControlsProps {
  choices: DishChoices;
  /** What the server holds or has inferred, shown until the user chooses. */
  traits: DishTraits | undefined;
  /** Rendered under the two kinds. */
  hint?: string;
  onChange: (choices: DishChoices) => void;
}

/** "A meal" or "Drink, side or dessert", and "Vegetarian". A second tap withdraws a choice. */
export function DishChoiceControls({
  choices,
  traits,
  hint,
  onChange,
}: DishChoiceControlsProps) {
  const { t } = useTranslation('prices');
  const { isSideOrDrink, isVegetarian } = resolveChoices(choices, traits);

  function setIsVegetarian(value: boolean) {
    const isChanged = value !== (traits?.isVegetarian ?? false);
    onChange({ ...choices, isVegetarian: isChanged ? value : null });
  }

  return (
    <View>
      <View
        role="radiogroup"
        aria-label={t('choices.label')}
        style={styles.chips}
      >
        {[false, true].map(option => (
          <Chip
            key={String(option)}
            role="radio"
            icon={option ? 'ice-cream-outline' : 'restaurant-outline'}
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
      {hint ? (
        <Text variant="secondary" color="textSecondary" style={styles.hint}>
          {hint}
        </Text>
      ) : null}
      <Checkbox
        label={t('choices.vegetarian')}
        value={isVegetarian}
        onValueChange={setIsVegetarian}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  hint: { marginTop: spacing.sm, marginBottom: spacing.xs },
});
