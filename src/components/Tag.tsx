import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from '../theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface TagProps {
  text: string;
  icon?: IconName;
  color?: string;
  backgroundColor?: string;
}

/** A small static pill, such as "Official" or a vote count. */
export function Tag({
  text,
  icon,
  color = colors.primaryText,
  backgroundColor = colors.primaryTint,
}: TagProps) {
  return (
    <View style={[styles.tag, { backgroundColor }]}>
      {icon && <Icon name={icon} size={13} style={{ color }} />}
      <Text
        variant="captionStrong"
        numberOfLines={1}
        style={[styles.text, { color }]}
      >
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  tag: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    flexShrink: 1,
    gap: spacing.xs,
    maxWidth: '100%',
    paddingHorizontal: spacing.sm,
    paddingVertical: 3,
    borderRadius: radii.pill,
  },
  text: { flexShrink: 1 },
});
