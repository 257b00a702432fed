import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { spacing } from '../theme';
import { useScrollIntoView } from './FormScrollView';
import { Text } from './Text';
import { useErrorAnnouncement } from './useErrorAnnouncement';

export interface FieldProps {
  label: string;
  /** Keeps `label` as the accessible name only. */
  isLabelHidden?: boolean;
  isOptional?: boolean;
  hint?: string;
  /** Replaces `hint`. */
  error?: string;
  /** For a text input. Of several invalid ones, only the focused one scrolls its error into view. */
  isFocused?: boolean;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** A label above any control, and its hint or error below. */
export function Field({
  label,
  isLabelHidden,
  isOptional,
  hint,
  error,
  isFocused = true,
  style,
  children,
}: FieldProps) {
  const { t } = useTranslation();
  const message = error ?? hint;
  useErrorAnnouncement(error);
  const ref = useScrollIntoView(isFocused ? error : undefined);
  return (
    <View ref={ref} style={[styles.field, style]}>
      {!isLabelHidden && (
        <Text variant="secondaryStrong">
          {label}
          {isOptional && (
            <Text variant="secondary" color="textSecondary">
              {` ${t('optional')}`}
            </Text>
          )}
        </Text>
      )}
      {children}
      {message ? (
        <Text
          variant="secondary"
          color={error ? 'danger' : 'textSecondary'}
          role={error ? 'alert' : undefined}
          aria-live="polite"
        >
          {message}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm },
});
