import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import type { Meal } from '../../../api/types';
import { Chip } from '../../../components/Chip';
import { Notice } from '../../../components/Notice';
import { TextField } from '../../../components/TextField';
import { isSameDishName } from '../../../domain';
import { spacing } from '../../../theme';
import { matchesQuery } from '../nameMatching';
import { validateDishName } from '../validateDishName';
import type { AddMealValues } from './useAddMealForm';

const MAX_SUGGESTION_COUNT = 12;

interface DishFieldProps {
  control: Control<AddMealValues>;
  /** The restaurant's known dishes. Picking one avoids a second spelling of it. */
  meals: readonly Meal[];
  /** The known dish whose name is a near match for the typed one. */
  nearMatch: Meal | undefined;
  autoFocus: boolean;
  onDone: () => void;
}

export function DishField({
  control,
  meals,
  nearMatch,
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
  const isPicked = firstMeals.some(meal =>
    isSameDishName(meal.dishName, value),
  );
  const suggestions = isPicked
    ? firstMeals
    : meals
        .filter(meal => matchesQuery(meal.dishName, value))
        .slice(0, MAX_SUGGESTION_COUNT);

  function pickDish(dishName: string) {
    onChange(dishName);
    onDone();
  }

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
      {nearMatch && (
        <Notice
          message={t('nearMatch.message', { dishName: nearMatch.dishName })}
          action={{
            title: t('nearMatch.accept'),
            onPress: () => pickDish(nearMatch.dishName),
          }}
          style={styles.nearMatch}
        />
      )}
      {!nearMatch && suggestions.length > 0 && (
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
              onPress={() => pickDish(dishName)}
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
  nearMatch: { marginTop: spacing.xs },
  suggestions: { flexGrow: 0, marginHorizontal: -spacing.screen },
  suggestionContent: {
    gap: spacing.sm,
    paddingHorizontal: spacing.screen,
    paddingVertical: spacing.xs,
  },
  suggestion: { maxWidth: 260 },
});
