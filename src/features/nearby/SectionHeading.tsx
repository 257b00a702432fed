import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../components/Text';
import { spacing } from '../../theme';
import type { SectionName } from './feedRows';

export function SectionHeading({ section }: { section: SectionName }) {
  const { t } = useTranslation('nearby');
  return (
    <View style={styles.heading}>
      <Text role="heading" variant="section">
        {t(`sections.${section}.title`)}
      </Text>
      <Text variant="caption" color="textSecondary">
        {t(`sections.${section}.note`)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
    paddingHorizontal: spacing.screen,
    paddingTop: 10,
    paddingBottom: spacing.xs,
  },
});
