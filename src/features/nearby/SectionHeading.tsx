import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../components/Text';
import { spacing } from '../../theme';

interface SectionHeadingProps {
  title: string;
  note?: string;
  /** Takes the note's position. */
  action?: ReactNode;
}

export function SectionHeading({ title, note, action }: SectionHeadingProps) {
  return (
    <View style={styles.heading}>
      <Text role="heading" variant="section">
        {title}
      </Text>
      {action ?? (
        <Text variant="caption" color="textSecondary">
          {note}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
    paddingHorizontal: spacing.screen,
    paddingTop: 10,
    paddingBottom: spacing.xs,
  },
});
