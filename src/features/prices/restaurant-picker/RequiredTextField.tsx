import { useController, type Control } from 'react-hook-form';
import { TextField, type TextFieldProps } from '../../../components/TextField';
import type { NewRestaurantValues } from './NewRestaurantForm';

interface RequiredTextFieldProps extends TextFieldProps {
  control: Control<NewRestaurantValues>;
  name: 'name' | 'address';
  requiredMessage: string;
  /** The server's error for the current value. It also blocks submission. */
  error?: string;
}

export function RequiredTextField({
  control,
  name,
  requiredMessage,
  error,
  ...fieldProps
}: RequiredTextFieldProps) {
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({
    control,
    name,
    rules: {
      validate: text => (text.trim() === '' ? requiredMessage : !error),
    },
  });
  return (
    <TextField
      ref={ref}
      value={value}
      onChangeText={onChange}
      error={error ?? (fieldState.error?.message || undefined)}
      autoCapitalize="words"
      autoCorrect={false}
      {...fieldProps}
    />
  );
}
