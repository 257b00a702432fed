import { StyleSheet } from 'react-native';
import { spacing } from '../../theme';

export const ROW_IMAGE_SIZE = 48;

export const rowStyles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
  },
  details: { flex: 1, gap: 1 },
});
