import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card';
import { PressableArea } from '../../components/PressableArea';
import { Text } from '../../components/Text';
import { useIsLargeText } from '../../components/useIsLargeText';
import { spacing } from '../../theme';

export const PRICE_CARD_IMAGE_SIZE = 64;

interface PriceCardProps {
  image: ReactNode;
  title: string;
  subtitle: string;
  /** Already formatted. */
  price?: string;
  /** The price's label, or its state in the queue. */
  status: ReactNode;
  /** Spans the card's width, below the rest. */
  footer?: ReactNode;
  onPress?: () => void;
}

/** One of the user's own contributions. A price as everyone sees it is a `MealCard`. */
export function PriceCard({
  image,
  title,
  subtitle,
  price,
  status,
  footer,
  onPress,
}: PriceCardProps) {
  const isLargeText = useIsLargeText();
  const Container = onPress ? PressableArea : View;
  return (
    <Card testID="price-card" style={styles.card}>
      <Container onPress={onPress} style={styles.content}>
        {!isLargeText && image}
        <View style={styles.details}>
          <View accessible role={onPress && 'button'}>
            <View style={!isLargeText && styles.titleRow}>
              <Text variant="bodyStrong" numberOfLines={3} style={styles.title}>
                {title}
              </Text>
              {price ? <Text variant="price">{price}</Text> : null}
            </View>
            {subtitle ? (
              <Text variant="secondary" color="textSecondary">
                {subtitle}
              </Text>
            ) : null}
          </View>
          {status}
        </View>
      </Container>
      {footer}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, padding: spacing.md },
  content: { flexDirection: 'row', gap: spacing.md },
  details: { flex: 1, gap: spacing.xs },
  titleRow: { flexDirection: 'row', gap: spacing.sm },
  title: { flexGrow: 1, flexShrink: 1 },
});
