import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { radii, spacing, useTheme } from '../theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { useHideDuplicateToast } from './Toast';
import { Touchable } from './Touchable';
import { useErrorAnnouncement } from './useErrorAnnouncement';

const toneIcons = {
  success: 'checkmark-circle',
  info: 'information-circle',
  warning: 'warning',
  danger: 'alert-circle',
} as const;

interface NoticeProps {
  message: string;
  tone?: keyof typeof toneIcons;
  icon?: IconName;
  action?: { title: string; onPress: () => void };
  style?: StyleProp<ViewStyle>;
}

/** An inline message on a tint, such as a form's failure. */
export function Notice({
  message,
  tone = 'info',
  icon = toneIcons[tone],
  action,
  style,
}: NoticeProps) {
  const { colors } = useTheme();
  useErrorAnnouncement(tone === 'danger' ? message : undefined);
  useHideDuplicateToast(message);
  return (
    <View
      role={tone === 'danger' ? 'alert' : 'status'}
      aria-live="polite"
      style={[styles.notice, { backgroundColor: colors[`${tone}Tint`] }, style]}
    >
      <Icon name={icon} color={tone} />
      <View style={styles.message}>
        <Text variant="secondary" color={tone}>
          {message}
        </Text>
        {action && (
          <Touchable
            onPress={action.onPress}
            hitSlop={spacing.md}
            style={styles.action}
          >
            <Text
              variant="secondary"
              weight="bold"
              color={tone}
              style={styles.actionTitle}
            >
              {action.title}
            </Text>
          </Touchable>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: 10,
    borderRadius: radii.image,
  },
  message: { flex: 1, gap: spacing.xs },
  action: { alignSelf: 'flex-start' },
  actionTitle: { textDecorationLine: 'underline' },
});
