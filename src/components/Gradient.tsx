import { StyleSheet, View, type ViewProps } from 'react-native';
import { useServices } from '../context/ServicesContext';
import { colors } from '../theme';

const GRADIENT = `linear-gradient(to right, ${colors.gradientStart}, ${colors.gradientEnd})`;

export function Gradient({ style, ...viewProps }: ViewProps) {
  const { getGradientStyle } = useServices();
  return (
    <View
      {...viewProps}
      style={[styles.base, getGradientStyle(GRADIENT), style]}
    />
  );
}

const styles = StyleSheet.create({
  base: { backgroundColor: colors.gradientStart },
});
