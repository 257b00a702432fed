import { useController, type Control } from 'react-hook-form';
import { TextField, type TextFieldProps } from '../../../components/TextField';
import type { NewRestaurantValues } from './NewRestaurantForm';

interface RequiredTextFieldProps extends TextFieldProps {
  control: Control<NewRestaurantValues>;
  name: 'name' | 'address';
  requiredMessage: string;
}

export function RequiredTextField({
  control,
  name,
  requiredMessage,
  ...fieldProps
}: RequiredTextFieldProps) {
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({
    control,
    name,
    rules: { validate: text => text.trim() !== '' || requiredMessage },
  });
  return (
    <TextField
      ref={ref}
      value={value}
      onChangeText={onChange}
      error={fieldState.error?.message}
      autoCapitalize="words"
      autoCorrect={false}
      {...fieldProps}
    />
  );
}
