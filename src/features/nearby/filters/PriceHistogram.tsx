import { View } from 'react-native';
import type { Schema } from '../../../api/types';
import { createThemedStyles } from '../../../theme';

const HEIGHT = 56;
const MIN_BAR_HEIGHT = 4;

interface PriceHistogramProps {
  buckets: Schema<'PriceSpread'>['buckets'];
  /** The bars up to this price are highlighted. */
  maxPrice: string | undefined;
}

/** Decorative: the sentence below it gives the typical prices. */
export function PriceHistogram({ buckets, maxPrice }: PriceHistogramProps) {
  const styles = useStyles();
  const maxCount = Math.max(...buckets.map(bucket => bucket.mealCount));
  return (
    <View aria-hidden style={styles.bars}>
      {buckets.map(bucket => (
        <View
          key={bucket.maxPrice}
          style={[
            styles.bar,
            { height: (HEIGHT * bucket.mealCount) / maxCount },
            Number(bucket.maxPrice) <= Number(maxPrice ?? Infinity) &&
              styles.affordableBar,
          ]}
        />
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  bars: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: 3,
    height: HEIGHT,
  },
  bar: {
    flex: 1,
    maxWidth: 24,
    minHeight: MIN_BAR_HEIGHT,
    borderRadius: 3,
    backgroundColor: colors.border,
  },
  affordableBar: { backgroundColor: colors.primaryText },
}));
