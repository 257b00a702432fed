import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { TextField, type TextFieldProps } from '../../../components/TextField';
import { CONTROL_HEIGHT } from '../../../theme';

/** The height inside the field's border. */
const MIN_INPUT_HEIGHT = CONTROL_HEIGHT - 2;

/** One line of input that wraps and grows, so that a long value can be checked without scrolling it. */
export function WrappingTextField({ style, ...fieldProps }: TextFieldProps) {
  const [height, setHeight] = useState(MIN_INPUT_HEIGHT);
  return (
    <TextField
      {...fieldProps}
      multiline
      submitBehavior="submit"
      onContentSizeChange={({ nativeEvent }) =>
        setHeight(nativeEvent.contentSize.height)
      }
      style={[styles.input, { height }, style]}
    />
  );
}

const styles = StyleSheet.create({
  input: { minHeight: MIN_INPUT_HEIGHT, paddingVertical: 15 },
});
