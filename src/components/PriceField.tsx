import { getCurrencySymbol } from '../format';
import { createThemedStyles, fonts, spacing, typography } from '../theme';
import { Text } from './Text';
import { TextField, type TextFieldProps } from './TextField';

interface PriceFieldProps extends TextFieldProps {
  /** An ISO 4217 code. */
  currency: string;
  /** For a row of a list: body-size text and no currency code. */
  isCompact?: boolean;
}

export function PriceField({
  currency,
  isCompact = false,
  style,
  boxStyle,
  ...fieldProps
}: PriceFieldProps) {
  const styles = useStyles();
  return (
    <TextField
      inputMode="decimal"
      autoCorrect={false}
      leading={
        <Text
          aria-hidden
          variant={isCompact ? 'bodyStrong' : 'display'}
          color="textSecondary"
        >
          {getCurrencySymbol(currency)}
        </Text>
      }
      trailing={
        !isCompact && (
          <Text variant="captionStrong" color="textSecondary">
            {currency}
          </Text>
        )
      }
      {...fieldProps}
      boxStyle={[isCompact ? styles.compactBox : styles.box, boxStyle]}
      style={[isCompact ? styles.compactInput : styles.input, style]}
    />
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  box: { minHeight: 68, gap: spacing.xs, backgroundColor: colors.card },
  input: { fontFamily: fonts.bold, fontSize: typography.display.fontSize },
  compactBox: { gap: 2, paddingHorizontal: 10 },
  compactInput: { fontFamily: fonts.semiBold },
}));
