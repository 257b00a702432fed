import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Image, View } from 'react-native';
import { Icon } from '../../../components/Icon';
import { Illustration } from '../../../components/Illustration';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { useIsLargeText } from '../../../components/useIsLargeText';
import { createThemedStyles, radii, spacing } from '../../../theme';

const IMAGE_SIZE = 64;

interface ReviewSummaryProps {
  title: string;
  /** Absent for lines from the offline queue, whose photo is not kept. */
  photoUri: string | undefined;
}

export function ReviewSummary({ title, photoUri }: ReviewSummaryProps) {
  const styles = useStyles();
  const { t } = useTranslation('menuScan');
  const navigation = useNavigation();
  const isLargeText = useIsLargeText();
  return (
    <View style={[styles.summary, !isLargeText && styles.sideBySide]}>
      {photoUri ? (
        <Touchable
          aria-label={t('review.viewPhoto')}
          onPress={() => navigation.navigate('MenuPhoto', { uri: photoUri })}
          style={styles.thumbnail}
        >
          <Image aria-hidden source={{ uri: photoUri }} style={styles.photo} />
          <View style={styles.zoomBadge}>
            <Icon name="expand" size={12} color="textInverse" />
          </View>
        </Touchable>
      ) : (
        <Illustration
          name="scroll"
          tint="peach"
          shape="square"
          size={IMAGE_SIZE}
        />
      )}
      <View style={styles.text}>
        <Text role="heading" variant="bodyStrong">
          {title}
        </Text>
        <Text variant="secondary" color="textSecondary">
          {t('review.instruction')}
        </Text>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  summary: { gap: spacing.md },
  sideBySide: { flexDirection: 'row', alignItems: 'center' },
  thumbnail: { width: IMAGE_SIZE, height: IMAGE_SIZE },
  photo: {
    flex: 1,
    borderRadius: radii.image,
    borderWidth: 1,
    borderColor: colors.border,
  },
  zoomBadge: {
    position: 'absolute',
    right: spacing.xs,
    bottom: spacing.xs,
    padding: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.scrim,
  },
  text: { flexShrink: 1 },
}));
