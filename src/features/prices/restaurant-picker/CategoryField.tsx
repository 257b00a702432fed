import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Chip } from '../../../components/Chip';
import { Field } from '../../../components/Field';
import { CATEGORIES, spacing, type Category } from '../../../theme';

interface CategoryFieldProps {
  value: Category | null;
  onChange: (category: Category) => void;
}

export function CategoryField({ value, onChange }: CategoryFieldProps) {
  const { t } = useTranslation(['prices', 'common']);
  const label = t('newRestaurant.category');
  return (
    <Field label={label} isOptional>
      <View role="radiogroup" aria-label={label} style={styles.chips}>
        {CATEGORIES.map(category => (
          <Chip
            key={category}
            role="radio"
            label={
              category === 'other'
                ? t('newRestaurant.otherCategory')
                : t(`common:categories.${category}`)
            }
            isSelected={category === value}
            onPress={() => onChange(category)}
          />
        ))}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
