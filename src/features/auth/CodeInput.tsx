import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CodeField } from 'react-native-confirmation-code-field';
import { Field } from '../../components/Field';
import { Text } from '../../components/Text';
import { VERIFICATION_CODE_LENGTH } from '../../domain';
import {
  createThemedStyles,
  MAX_BAR_FONT_SCALE,
  radii,
  spacing,
} from '../../theme';

/** Long enough for a pasted "123 456" or a whole message. */
const MAX_PASTED_LENGTH = 200;
const CODE_PATTERN = new RegExp(
  `(?:^|\\D)(\\d{${VERIFICATION_CODE_LENGTH}})(?!\\d)`,
);

/** The code in typed or pasted text. */
export function extractCode(text: string): string {
  const wholeCode = CODE_PATTERN.exec(text)?.[1];
  return (
    wholeCode ?? text.replace(/\D/g, '').slice(0, VERIFICATION_CODE_LENGTH)
  );
}

interface CodeInputProps {
  value: string;
  error?: string;
  onChange: (code: string) => void;
}

export function CodeInput({ value, error, onChange }: CodeInputProps) {
  const styles = useStyles();
  const { t } = useTranslation('auth');
  return (
    <Field label={t('code.label')} isLabelHidden error={error}>
      <CodeField
        aria-label={t('code.label')}
        value={value}
        onChangeText={text => onChange(extractCode(text))}
        cellCount={VERIFICATION_CODE_LENGTH}
        maxLength={MAX_PASTED_LENGTH}
        inputMode="numeric"
        textContentType="oneTimeCode"
        // iOS offers no Paste menu while the caret is hidden.
        caretHidden={value !== ''}
        autoFocus
        rootStyle={styles.cells}
        textInputStyle={styles.input}
        renderCell={({ index, symbol, isFocused }) => (
          <View
            aria-hidden
            key={index}
            style={[
              styles.cell,
              isFocused && styles.focused,
              Boolean(error) && styles.invalid,
            ]}
          >
            <Text variant="title" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
              {symbol}
            </Text>
          </View>
        )}
      />
    </Field>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  cells: { gap: spacing.sm },
  // The cells draw the digits.
  input: { color: 'transparent' },
  cell: {
    flex: 1,
    height: 60,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.background,
  },
  focused: {
    borderWidth: 2,
    borderColor: colors.primaryText,
    backgroundColor: colors.card,
  },
  invalid: { borderColor: colors.danger },
}));
