import { useState, type ReactNode, type Ref } from 'react';
import {
  TextInput,
  View,
  type StyleProp,
  type TextInputProps,
  type ViewStyle,
} from 'react-native';
import {
  CONTROL_HEIGHT,
  createThemedStyles,
  fonts,
  MAX_FONT_SCALE,
  radii,
  spacing,
  typography,
  useTheme,
} from '../theme';
import { Field, type FieldProps } from './Field';

export interface TextFieldProps
  extends TextInputProps, Omit<FieldProps, 'children' | 'style' | 'isFocused'> {
  leading?: ReactNode;
  trailing?: ReactNode;
  /** Styles the label, box and message together; `style` is the input's. */
  containerStyle?: StyleProp<ViewStyle>;
  boxStyle?: StyleProp<ViewStyle>;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  isLabelHidden,
  isOptional,
  hint,
  error,
  leading,
  trailing,
  containerStyle,
  boxStyle,
  style,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <Field
      label={label}
      isLabelHidden={isLabelHidden}
      isOptional={isOptional}
      hint={hint}
      error={error}
      isFocused={isFocused}
      style={containerStyle}
    >
      <View
        style={[
          styles.box,
          boxStyle,
          isFocused && styles.focused,
          Boolean(error) && styles.invalid,
        ]}
      >
        {leading}
        <TextInput
          aria-label={label}
          placeholderTextColor={colors.textMuted}
          selectionColor={colors.primaryText}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          {...inputProps}
          onFocus={event => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={event => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[
            styles.input,
            inputProps.multiline && styles.multiline,
            style,
          ]}
        />
        {trailing}
      </View>
    </Field>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: CONTROL_HEIGHT,
    paddingHorizontal: 14,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.background,
  },
  focused: { borderColor: colors.primaryText, backgroundColor: colors.card },
  invalid: { borderColor: colors.danger },
  // No lineHeight: on iOS it shifts a single-line input's text off center.
  input: {
    flex: 1,
    alignSelf: 'stretch',
    minWidth: 0,
    paddingHorizontal: 0,
    paddingVertical: spacing.sm,
    fontFamily: fonts.regular,
    fontSize: typography.body.fontSize,
    color: colors.text,
  },
  multiline: {
    minHeight: 96,
    paddingVertical: spacing.md,
    textAlignVertical: 'top',
  },
}));
