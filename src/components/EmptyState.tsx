import type { ReactNode } from 'react';
import {
  StyleSheet,
  View,
  useWindowDimensions,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { spacing, type IllustrationName, type TintName } from '../theme';
import { Button, type ButtonProps } from './Button';
import { Illustration } from './Illustration';
import { Text } from './Text';
import { useHideDuplicateToast } from './Toast';

const SHORT_WINDOW_HEIGHT = 700;
/** In points at the default text size. */
const TEXT_WIDTH = 290;

export interface EmptyStateProps {
  illustration: IllustrationName;
  tint?: TintName;
  title: string;
  /** Narrows the title, in points at the default text size, so that it wraps at a chosen word. */
  titleWidth?: number;
  message?: string;
  action?: ButtonProps;
  /** For a sheet or a part of a screen: a smaller illustration. */
  isCompact?: boolean;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

export function EmptyState({
  illustration,
  tint = 'peach',
  title,
  titleWidth = TEXT_WIDTH,
  message,
  action,
  isCompact,
  style,
  children,
}: EmptyStateProps) {
  useHideDuplicateToast(message);
  const { height, fontScale } = useWindowDimensions();
  const isShortWindow = height / fontScale < SHORT_WINDOW_HEIGHT;
  return (
    <View style={[styles.container, style]}>
      <Illustration
        name={illustration}
        tint={tint}
        size={isCompact || isShortWindow ? 96 : 160}
        style={styles.illustration}
      />
      <Text
        role="heading"
        variant="section"
        align="center"
        style={{ maxWidth: titleWidth * fontScale }}
      >
        {title}
      </Text>
      {message ? (
        <Text
          color="textSecondary"
          align="center"
          style={{ maxWidth: TEXT_WIDTH * fontScale }}
        >
          {message}
        </Text>
      ) : null}
      {action && <Button {...action} style={styles.action} />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.xl,
  },
  illustration: { marginBottom: spacing.md },
  // Relative, so that on a narrow screen it stays clear of a floating button.
  action: { minWidth: '58%', marginTop: spacing.md },
});
