import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import type { Meal } from '../../../api/types';
import { Chip } from '../../../components/Chip';
import { TextField } from '../../../components/TextField';
import { isSameDishName } from '../../../domain';
import { spacing } from '../../../theme';
import { findMeal, matchesQuery } from '../nameMatching';
import { validateDishName } from '../validateDishName';
import type { AddMealValues } from './useAddMealForm';

const MAX_SUGGESTION_COUNT = 12;

interface DishFieldProps {
  control: Control<AddMealValues>;
  /** The restaurant's known dishes. Picking one avoids a second spelling of it. */
  meals: readonly Meal[];
  autoFocus: boolean;
  onDone: () => void;
}

export function DishField({
  control,
  meals,
  autoFocus,
  onDone,
}: DishFieldProps) {
  const { t } = useTranslation('prices');
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({
    control,
    name: 'dishName',
    rules: { validate: validateDishName },
  });
  const firstMeals = meals.slice(0, MAX_SUGGESTION_COUNT);
  // Once a dish is picked, the others stay, so that a wrong tap takes one tap to fix.
  const pickedMeal = findMeal(firstMeals, value);
  const suggestions = pickedMeal
    ? firstMeals
    : meals
        .filter(meal => matchesQuery(meal.dishName, value))
        .slice(0, MAX_SUGGESTION_COUNT);

  return (
    <View style={styles.field}>
      <TextField
        ref={ref}
        label={t('addMeal.dish')}
        placeholder={t('addMeal.dishPlaceholder')}
        value={value}
        onChangeText={onChange}
        error={fieldState.error?.message}
        autoFocus={autoFocus}
        autoCorrect={false}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={onDone}
      />
      {suggestions.length > 0 && (
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          keyboardShouldPersistTaps="handled"
          style={styles.suggestions}
          contentContainerStyle={styles.suggestionContent}
        >
          {suggestions.map(({ id, dishName }) => (
            <Chip
              key={id}
              label={dishName}
              isSelected={isSameDishName(dishName, value)}
              onPress={() => {
                onChange(dishName);
                onDone();
              }}
              style={styles.suggestion}
            />
          ))}
        </ScrollView>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.xs },
  suggestions: { flexGrow: 0, marginHorizontal: -spacing.screen },
  suggestionContent: {
    gap: spacing.sm,
    paddingHorizontal: spacing.screen,
    paddingVertical: spacing.xs,
  },
  suggestion: { maxWidth: 260 },
});
