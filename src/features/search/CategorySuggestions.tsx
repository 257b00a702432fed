import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Illustration } from '../../components/Illustration';
import { SectionLabel } from '../../components/SectionLabel';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useIsLargeText } from '../../components/useIsLargeText';
import {
  categoryArtwork,
  FOOD_CATEGORIES,
  radii,
  spacing,
  useTheme,
} from '../../theme';

export function CategorySuggestions({
  onSelect,
}: {
  onSelect: (name: string) => void;
}) {
  const { tints } = useTheme();
  const { t } = useTranslation(['search', 'common']);
  const isLargeText = useIsLargeText();
  return (
    <View style={styles.section}>
      <SectionLabel>{t('suggestions')}</SectionLabel>
      <View style={styles.grid}>
        {FOOD_CATEGORIES.map(category => {
          const { illustration, tint } = categoryArtwork[category];
          const name = t(`common:categories.${category}`);
          return (
            <Touchable
              key={category}
              onPress={() => onSelect(name)}
              style={[
                styles.tile,
                isLargeText && styles.wideTile,
                { backgroundColor: tints[tint] },
              ]}
            >
              <Illustration name={illustration} size={52} />
              <Text variant="secondaryStrong" align="center">
                {name}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm },
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  tile: {
    flexBasis: '30%',
    flexGrow: 1,
    alignItems: 'center',
    gap: spacing.xs,
    paddingVertical: spacing.md,
    borderRadius: radii.card,
  },
  wideTile: { flexBasis: '45%' },
});
