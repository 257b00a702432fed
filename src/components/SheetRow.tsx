import type { ComponentProps } from 'react';
import { StyleSheet } from 'react-native';
import { spacing } from '../theme';
import { ListRow } from './ListRow';

/** A `ListRow` that lines up with the title of its `Sheet`. */
export function SheetRow(props: Omit<ComponentProps<typeof ListRow>, 'style'>) {
  return <ListRow {...props} style={styles.row} />;
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: 0, paddingVertical: spacing.xs, minHeight: 44 },
});
