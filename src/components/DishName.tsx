import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../theme';
import { Icon } from './Icon';
import { Text, type TextProps } from './Text';

interface DishNameProps extends Omit<TextProps, 'children' | 'style'> {
  meal: { dishName: string; isVegetarian?: boolean };
}

/** A dish's name, with a leaf if it is vegetarian. The leaf is beside the text, so truncation cannot remove it. */
export function DishName({ meal, ...textProps }: DishNameProps) {
  const { t } = useTranslation();
  return (
    <View style={styles.row}>
      <Text variant="bodyStrong" {...textProps} style={styles.name}>
        {meal.dishName}
      </Text>
      {meal.isVegetarian && (
        <View role="img" aria-label={t('vegetarian')} style={styles.mark}>
          <Icon name="leaf" size={14} color="success" />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexShrink: 1, gap: spacing.xs },
  name: { flexShrink: 1 },
  mark: { paddingTop: spacing.xs },
});
