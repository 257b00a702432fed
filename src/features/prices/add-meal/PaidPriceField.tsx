import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Meal } from '../../../api/types';
import { Notice } from '../../../components/Notice';
import { PriceField } from '../../../components/PriceField';
import { useSession } from '../../../context/SessionContext';
import {
  isSamePrice,
  MAX_PRICE_TEXT_LENGTH,
  parsePrice,
  type PriceRules,
} from '../../../domain';
import { formatPrice } from '../../../format';
import { spacing } from '../../../theme';
import { validatePrice } from '../validatePrice';
import type { AddMealValues } from './useAddMealForm';

/** Matches text that cannot be misread, such as `7`, `7.25` or `7,25`. */
const PLAIN_PRICE_PATTERN = /^\d*[.,]?\d{0,2}$/;

interface PaidPriceFieldProps {
  control: Control<AddMealValues>;
  rules: PriceRules;
  knownMeal: Meal | undefined;
  autoFocus: boolean;
}

function PriceComparison({
  price,
  meal,
  rules,
}: {
  price: string;
  meal: Meal;
  rules: PriceRules;
}) {
  const { t } = useTranslation('prices');
  const { user } = useSession();
  const spotter = meal.label === 'spotted' ? meal.spottedBy : null;

  if (!isSamePrice(price, meal.currentPrice)) {
    const currentPrice = formatPrice(meal.currentPrice, rules);
    return <Notice message={t('addMeal.differentPrice', { currentPrice })} />;
  }
  if (spotter && spotter.id === user?.id) {
    return <Notice message={t('addMeal.sameAsOwnPrice')} />;
  }
  return (
    <Notice
      tone="success"
      message={
        spotter
          ? t('addMeal.sameAsSpottedPrice', { username: spotter.username })
          : t('addMeal.sameAsCurrentPrice')
      }
    />
  );
}

/** Compares only after a price is typed, so that the listed price does not bias the input. */
export function PaidPriceField({
  control,
  rules,
  knownMeal,
  autoFocus,
}: PaidPriceFieldProps) {
  const { t } = useTranslation('prices');
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({
    control,
    name: 'price',
    rules: { validate: text => validatePrice(text, rules) },
  });
  const { price } = parsePrice(value, rules);

  return (
    <View style={styles.field}>
      <PriceField
        ref={ref}
        label={t('addMeal.price')}
        currency={rules.currency}
        value={value}
        onChangeText={onChange}
        error={fieldState.error?.message}
        hint={
          price && !PLAIN_PRICE_PATTERN.test(value)
            ? t('addMeal.parsedPrice', { price: formatPrice(price, rules) })
            : undefined
        }
        maxLength={MAX_PRICE_TEXT_LENGTH}
        autoFocus={autoFocus}
      />
      {price && knownMeal && (
        <PriceComparison price={price} meal={knownMeal} rules={rules} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm },
});
