import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../components/Text';
import { spacing } from '../../theme';

export function StepHeading({
  title,
  children,
}: {
  title: string;
  children: ReactNode;
}) {
  return (
    <View style={styles.heading}>
      <Text role="heading" variant="title">
        {title}
      </Text>
      <Text color="textSecondary">{children}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { gap: spacing.sm, marginBottom: spacing.sm },
});
