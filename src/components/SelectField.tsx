import type { ReactNode } from 'react';
import { createThemedStyles, radii } from '../theme';
import { Field } from './Field';
import { Icon } from './Icon';
import { ListRow } from './ListRow';

interface SelectFieldProps {
  label: string;
  /** The current choice, or a prompt to make one. */
  value: string;
  hint?: string;
  leading?: ReactNode;
  onPress: () => void;
}

/** A field whose value is chosen on another screen. */
export function SelectField({
  label,
  value,
  hint,
  leading,
  onPress,
}: SelectFieldProps) {
  const styles = useStyles();
  return (
    <Field label={label} hint={hint}>
      <ListRow
        title={value}
        aria-label={`${label}: ${value}`}
        leading={leading}
        trailing={<Icon name="chevron-down" size={18} color="textSecondary" />}
        onPress={onPress}
        style={styles.box}
      />
    </Field>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  box: {
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.background,
  },
}));
