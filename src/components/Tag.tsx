import { StyleSheet, View } from 'react-native';
import { radii, spacing, useTheme, type ColorName } from '../theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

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
  return (
    <View style={[styles.tag, { backgroundColor: colors[backgroundColor] }]}>
      {icon && <Icon name={icon} size={13} color={color} />}
      <Text
        variant="captionStrong"
        numberOfLines={1}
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
    borderRadius: radii.pill,
  },
  text: { flexShrink: 1 },
});
