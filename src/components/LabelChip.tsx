import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { labelStyles, type PriceLabel } from '../theme';
import { Tag } from './Tag';
import { Touchable } from './Touchable';

interface LabelChipProps {
  label: PriceLabel;
  /** null for a deleted user, who reads "a local". */
  spottedBy?: { username: string } | null;
  onPress?: () => void;
}

export function LabelChip({ label, spottedBy, onPress }: LabelChipProps) {
  const { t } = useTranslation();
  const username = spottedBy?.username ?? t('anonymousUser');
  const tag = (
    <Tag text={t(`labels.${label}`, { username })} {...labelStyles[label]} />
  );
  if (!onPress) {
    return tag;
  }
  return (
    <Touchable
      onPress={onPress}
      accessibilityHint={t('labelHint')}
      hitSlop={11}
      style={styles.button}
    >
      {tag}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignSelf: 'flex-start', flexShrink: 1, maxWidth: '100%' },
});
