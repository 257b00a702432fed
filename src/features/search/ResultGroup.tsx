import { Children, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { SectionLabel } from '../../components/SectionLabel';
import { spacing } from '../../theme';

/** Few enough that the next group's heading is on the first screen. */
const COLLAPSED_ROW_COUNT = 4;

/** A titled card of rows, of which the first few show until the user asks for the rest. */
export function ResultGroup({
  title,
  children,
}: {
  title: string;
  children: ReactNode;
}) {
  const { t } = useTranslation('search');
  const [isExpanded, setIsExpanded] = useState(false);
  const rows = Children.toArray(children);
  const hiddenCount = rows.length - COLLAPSED_ROW_COUNT;
  // A single hidden row would need no more height than the button.
  const isCollapsed = !isExpanded && hiddenCount > 1;

  if (rows.length === 0) {
    return null;
  }
  return (
    <View style={styles.group}>
      <SectionLabel>{title}</SectionLabel>
      <Card style={styles.card}>
        {isCollapsed ? rows.slice(0, COLLAPSED_ROW_COUNT) : rows}
        {isCollapsed && (
          <Button
            title={t('showMore', { count: hiddenCount })}
            variant="text"
            size="small"
            onPress={() => setIsExpanded(true)}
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
