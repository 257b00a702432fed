import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import {
  createThemedStyles,
  MAX_BAR_FONT_SCALE,
  radii,
  spacing,
} from '../../theme';

const COLLECTION_NAMES = ['browse', 'saved'] as const;
const TRACK_PADDING = 3;

export type CollectionName = (typeof COLLECTION_NAMES)[number];

interface CollectionTabsProps {
  value: CollectionName;
  onChange: (value: CollectionName) => void;
}

export function CollectionTabs({ value, onChange }: CollectionTabsProps) {
  const styles = useStyles();
  const { t } = useTranslation('foodlists');
  return (
    <View role="tablist" style={styles.track}>
      {COLLECTION_NAMES.map(name => (
        <Touchable
          key={name}
          role="tab"
          aria-selected={name === value}
          hitSlop={TRACK_PADDING}
          onPress={() => onChange(name)}
          style={[styles.tab, name === value && styles.selectedTab]}
        >
          <Text
            variant="secondaryStrong"
            color={name === value ? 'primaryText' : 'textInverse'}
            maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
          >
            {t(`collections.${name}`)}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  track: {
    flexDirection: 'row',
    padding: TRACK_PADDING,
    borderRadius: radii.control,
    backgroundColor: colors.gradientTrack,
  },
  tab: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: 38,
    paddingHorizontal: spacing.xs,
    borderRadius: radii.control - TRACK_PADDING,
  },
  selectedTab: { backgroundColor: colors.card },
}));
