import {
  StyleSheet,
  Switch,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { useTheme } from '../theme';
import { ListRow } from './ListRow';

interface SwitchRowProps {
  title: string;
  subtitle?: string;
  value: boolean;
  onValueChange: (value: boolean) => void;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function SwitchRow({
  title,
  subtitle,
  style,
  ...switchProps
}: SwitchRowProps) {
  const { colors } = useTheme();
  return (
    <ListRow
      title={title}
      subtitle={subtitle}
      style={[styles.row, style]}
      trailing={
        <Switch
          accessible
          aria-label={title}
          trackColor={{ false: colors.textMuted, true: colors.primary }}
          thumbColor={colors.white}
          {...switchProps}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: 0 },
});
