import { StyleSheet, View } from 'react-native';
import { radii, spacing, useTheme, type ColorName } from '../theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { useIsLargeText } from './useIsLargeText';

interface TagProps {
  text: string;
  icon?: IconName;
  color?: ColorName;
  backgroundColor?: ColorName;
}

/** A small static pill, such as "Official" or a vote count. */
export function Tag({
  text,
  icon,
  color = 'primaryText',
  backgroundColor = 'primaryTint',
}: TagProps) {
  const { colors } = useTheme();
  const isLargeText = useIsLargeText();
  return (
    <View style={[styles.tag, { backgroundColor: colors[backgroundColor] }]}>
      {icon && <Icon name={icon} size={13} color={color} />}
      <Text
        variant="captionStrong"
        // Large text wraps, because truncation would drop the name in "Spotted by sam".
        numberOfLines={isLargeText ? undefined : 1}
        color={color}
        style={styles.text}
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
    borderRadius: radii.card,
  },
  text: { flexShrink: 1 },
});
