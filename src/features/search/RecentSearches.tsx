import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { Chip } from '../../components/Chip';
import { SectionLabel } from '../../components/SectionLabel';
import { spacing } from '../../theme';

interface RecentSearchesProps {
  searches: string[];
  onSelect: (search: string) => void;
  onClear: () => void;
}

export function RecentSearches({
  searches,
  onSelect,
  onClear,
}: RecentSearchesProps) {
  const { t } = useTranslation('search');
  if (searches.length === 0) {
    return null;
  }
  return (
    <View>
      <View style={styles.heading}>
        <SectionLabel>{t('recent')}</SectionLabel>
        <Button
          title={t('clearRecent')}
          aria-label={t('clearRecentLabel')}
          variant="text"
          size="small"
          onPress={onClear}
        />
      </View>
      <View style={styles.chips}>
        {searches.map(search => (
          <Chip
            key={search}
            icon="time-outline"
            label={search}
            onPress={() => onSelect(search)}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginTop: -spacing.md,
    marginRight: -spacing.sm,
  },
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
