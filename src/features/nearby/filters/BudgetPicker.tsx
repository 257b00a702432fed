import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Schema } from '../../../api/types';
import { Chip } from '../../../components/Chip';
import { PriceField } from '../../../components/PriceField';
import { Text } from '../../../components/Text';
import { useErrorAnnouncement } from '../../../components/useErrorAnnouncement';
import { useIsLargeText } from '../../../components/useIsLargeText';
import {
  useCurrentCity,
  useSelectedLocation,
} from '../../../context/LocationContext';
import { formatShortPrice } from '../../../format';
import { spacing } from '../../../theme';
import { PriceHistogram } from './PriceHistogram';

interface BudgetPickerProps {
  spread: Schema<'PriceSpread'> | null | undefined;
  text: string;
  /** `text` as a price, if it is one. */
  maxPrice: string | undefined;
  error: string | undefined;
  onChangeText: (text: string) => void;
}

/** "10.00" becomes "10", and no price an empty field. */
export function convertPriceToText(price: string | undefined): string {
  return price?.replace(/\.0+$/, '') ?? '';
}

/** A field for any budget, beside the spread of prices, above a few that suit it. */
export function BudgetPicker({
  spread,
  text,
  maxPrice,
  error,
  onChangeText,
}: BudgetPickerProps) {
  const { t } = useTranslation('nearby');
  const city = useCurrentCity();
  const { position } = useSelectedLocation();
  const isLargeText = useIsLargeText();
  useErrorAnnouncement(error);

  function describeSpread() {
    if (!spread) {
      return t('sheet.noSpread');
    }
    const min = formatShortPrice(spread.typicalMinPrice, city);
    const max = formatShortPrice(spread.typicalMaxPrice, city);
    return t(position ? 'sheet.typicalNearby' : 'sheet.typicalInCity', {
      city: city.name,
      range: min === max ? min : t('sheet.range', { min, max }),
    });
  }

  return (
    <>
      <View style={isLargeText ? styles.stack : styles.row}>
        <PriceHistogram buckets={spread?.buckets ?? []} maxPrice={maxPrice} />
        <PriceField
          isCompact
          isLabelHidden
          label={t('sheet.budget')}
          currency={city.currency}
          placeholder={t('sheet.anyBudget')}
          value={text}
          onChangeText={onChangeText}
          selectTextOnFocus
          containerStyle={!isLargeText && styles.field}
        />
      </View>
      <Text variant="caption" color={error ? 'danger' : 'textSecondary'}>
        {error ?? describeSpread()}
      </Text>
      <View
        role="radiogroup"
        aria-label={t('filters.budget')}
        style={styles.steps}
      >
        {[...(spread?.steps ?? []), undefined].map(step => (
          <Chip
            key={step ?? 'any'}
            role="radio"
            label={step ? formatShortPrice(step, city) : t('sheet.anyBudget')}
            isSelected={step ? step === maxPrice : text === ''}
            onPress={() => onChangeText(convertPriceToText(step))}
            style={styles.step}
          />
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.lg },
  stack: { gap: spacing.sm },
  field: { width: 108 },
  steps: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  step: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: spacing.sm,
  },
});
