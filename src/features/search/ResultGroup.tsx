import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { SearchGroup } from '../../api/search';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { SectionLabel } from '../../components/SectionLabel';
import { spacing } from '../../theme';
import { ResultRow } from './ResultRow';
import { getResultId, type Result } from './resultTypes';

interface ResultGroupProps {
  group: SearchGroup;
  query: string;
  results: Result[];
  /** With more results than this, the rest are behind "See all". */
  maxRowCount: number;
  onOpen: () => void;
}

/** A titled card with a group's first rows. */
export function ResultGroup({
  group,
  query,
  results,
  maxRowCount,
  onOpen,
}: ResultGroupProps) {
  const { t } = useTranslation('search');
  const navigation = useNavigation();
  return (
    <View style={styles.group}>
      <SectionLabel>{t(`groups.${group}`)}</SectionLabel>
      <Card style={styles.card}>
        {results.slice(0, maxRowCount).map(result => (
          <ResultRow
            key={getResultId(result)}
            result={result}
            onOpen={onOpen}
          />
        ))}
        {results.length > maxRowCount && (
          <Button
            title={t(`seeAll.${group}`)}
            variant="text"
            size="small"
            onPress={() => {
              onOpen();
              navigation.navigate('SearchGroup', { group, query });
            }}
          />
        )}
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: spacing.sm },
  card: { paddingVertical: spacing.xs },
});
