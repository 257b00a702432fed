import { View, type ViewProps } from 'react-native';
import { useServices } from '../context/ServicesContext';
import { createThemedStyles, useTheme } from '../theme';

export function Gradient({ style, ...viewProps }: ViewProps) {
  const styles = useStyles();
  const { gradients } = useTheme();
  const { getGradientStyle } = useServices();
  return (
    <View
      {...viewProps}
      style={[styles.base, getGradientStyle(gradients.brand), style]}
    />
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  base: { backgroundColor: colors.gradientStart },
}));
