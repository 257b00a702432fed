import { memo } from 'react';
import type { Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Checkbox } from '../../../components/Checkbox';
import { PriceField } from '../../../components/PriceField';
import { Text } from '../../../components/Text';
import { useIsLargeText } from '../../../components/useIsLargeText';
import type { PriceRules } from '../../../domain';
import { CONTROL_HEIGHT, createThemedStyles, spacing } from '../../../theme';
import { LineDetails } from './LineDetails';
import { PhotoCrop } from './PhotoCrop';
import {
  isFieldFlagged,
  type DishFinder,
  type ReviewValues,
} from './reviewLines';
import { useLineFields } from './useLineFields';
import { WrappingTextField } from './WrappingTextField';

const MIN_PRICE_WIDTH = 96;
const DIGIT_WIDTH = 10;
/** The price field's padding and currency symbol. */
const PRICE_FRAME_WIDTH = 40;

interface LineRowProps {
  control: Control<ReviewValues>;
  index: number;
  rules: PriceRules;
  findDish: DishFinder;
  /** Absent for lines from the offline queue. */
  photoUri: string | undefined;
  /** The line being edited shows its choices. */
  isActive: boolean;
  onActivate: (index: number) => void;
  onDishNameDone: (index: number) => void;
}

export const LineRow = memo(function LineRow({
  control,
  index,
  rules,
  findDish,
  photoUri,
  isActive,
  onActivate,
  onDishNameDone,
}: LineRowProps) {
  const styles = useStyles();
  const { t } = useTranslation('menuScan');
  const isLargeText = useIsLargeText();
  const {
    line,
    dishNameRef,
    priceRef,
    dishNameError,
    priceError,
    setIsTicked,
    setChoices,
    setDishName,
    setPrice,
  } = useLineFields(control, index, rules);
  const number = index + 1;
  const error = dishNameError ?? priceError;
  const isExcluded = !line.isTicked && !line.flag;
  const priceWidth = Math.max(
    MIN_PRICE_WIDTH,
    PRICE_FRAME_WIDTH + DIGIT_WIDTH * line.price.length,
  );

  return (
    <View
      style={[styles.row, (isLargeText || line.isDoubtful) && styles.spacedRow]}
    >
      <View style={styles.checkbox}>
        <Checkbox
          isLabelHidden
          label={
            line.dishName
              ? t('line.tick', { dishName: line.dishName })
              : t('line.tickUnnamed', { number })
          }
          value={line.isTicked}
          onValueChange={setIsTicked}
        />
      </View>
      <View style={styles.content}>
        <View style={[styles.fields, !isLargeText && styles.sideBySide]}>
          <WrappingTextField
            ref={dishNameRef}
            isLabelHidden
            label={t('line.dish', { number })}
            placeholder={t('line.dishPlaceholder')}
            value={line.dishName}
            onChangeText={setDishName}
            onFocus={() => onActivate(index)}
            enterKeyHint="next"
            onSubmitEditing={() => onDishNameDone(index)}
            autoCorrect={false}
            containerStyle={!isLargeText && styles.content}
            boxStyle={[
              isExcluded && styles.excludedBox,
              isFieldFlagged(line, 'dishName') && styles.flagged,
              Boolean(dishNameError) && styles.invalid,
            ]}
            style={isExcluded && styles.excludedText}
          />
          <PriceField
            ref={priceRef}
            isCompact
            isLabelHidden
            label={t('line.price', { number })}
            currency={rules.currency}
            value={line.price}
            onChangeText={setPrice}
            onFocus={() => onActivate(index)}
            selectTextOnFocus
            containerStyle={
              !isLargeText && { width: priceWidth, maxWidth: '50%' }
            }
            boxStyle={[
              isExcluded && styles.excludedBox,
              isFieldFlagged(line, 'price') && styles.flagged,
              Boolean(priceError) && styles.invalid,
            ]}
            style={isExcluded && styles.excludedText}
          />
        </View>
        {line.isDoubtful && line.box && photoUri && (
          <PhotoCrop
            uri={photoUri}
            box={line.box}
            label={t('line.viewInPhoto', { number })}
          />
        )}
        {error ? (
          <Text
            role="alert"
            variant="secondary"
            color="danger"
            style={styles.note}
          >
            {error}
          </Text>
        ) : null}
        {!error && line.flag && (
          <Text
            variant="caption"
            color="warning"
            align={isFieldFlagged(line, 'dishName') ? 'left' : 'right'}
            style={styles.note}
          >
            {t(`flags.${line.flag}`)}
          </Text>
        )}
        <LineDetails
          line={line}
          findDish={findDish}
          isActive={isActive}
          onChoicesChange={setChoices}
          onDishNameChange={setDishName}
        />
      </View>
    </View>
  );
});

const useStyles = createThemedStyles(({ colors }) => ({
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.md },
  spacedRow: { marginBottom: spacing.md },
  checkbox: { minHeight: CONTROL_HEIGHT, justifyContent: 'center' },
  content: { flex: 1 },
  fields: { gap: spacing.sm },
  sideBySide: { flexDirection: 'row', alignItems: 'flex-start' },
  flagged: { borderColor: colors.warning, backgroundColor: colors.warningTint },
  invalid: { borderColor: colors.danger },
  excludedBox: { borderColor: colors.divider, backgroundColor: colors.card },
  excludedText: { color: colors.textMuted },
  note: { marginTop: spacing.xs },
}));
