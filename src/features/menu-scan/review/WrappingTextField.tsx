import { StyleSheet } from 'react-native';
import { TextField, type TextFieldProps } from '../../../components/TextField';
import { CONTROL_HEIGHT } from '../../../theme';

/** One line of input that wraps and grows, so that a long value can be checked without scrolling it. */
export function WrappingTextField({ style, ...fieldProps }: TextFieldProps) {
  return (
    <TextField
      {...fieldProps}
      multiline
      scrollEnabled={false}
      submitBehavior="submit"
      style={[styles.input, style]}
    />
  );
}

const styles = StyleSheet.create({
  // The minimum is the height inside the field's border.
  input: { minHeight: CONTROL_HEIGHT - 2, paddingVertical: 15 },
});
