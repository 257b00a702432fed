import { StyleSheet, View } from 'react-native';
import { Text } from '../../../components/Text';
import { useIsLargeText } from '../../../components/useIsLargeText';
import { spacing } from '../../../theme';

interface PriceHeadingProps {
  title: string;
  subtitle: string;
  /** Already formatted. */
  price: string;
}

export function PriceHeading({ title, subtitle, price }: PriceHeadingProps) {
  const isLargeText = useIsLargeText();
  return (
    <View style={!isLargeText && styles.row}>
      <View style={styles.text}>
        <Text role="heading" variant="section">
          {title}
        </Text>
        <Text variant="secondary" color="textSecondary">
          {subtitle}
        </Text>
      </View>
      <Text variant="title" weight="extraBold">
        {price}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md },
  text: { flexGrow: 1, flexShrink: 1 },
});
