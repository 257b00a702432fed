import { useTranslation } from 'react-i18next';
import { Image, Keyboard, StyleSheet, View } from 'react-native';
import { Button } from '../../../components/Button';
import { Field } from '../../../components/Field';
import { Icon } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import type { LocalPhoto } from '../../../services';
import { createThemedStyles, radii, spacing } from '../../../theme';
import { usePhotoPicker } from '../../photos/usePhotoPicker';

interface PhotoFieldProps {
  value: LocalPhoto | null;
  onChange: (photo: LocalPhoto | null) => void;
}

export function PhotoField({ value, onChange }: PhotoFieldProps) {
  const styles = useStyles();
  const { t } = useTranslation('prices');
  const { openPhotoPicker, photoPickerOverlays } = usePhotoPicker(onChange);

  return (
    <Field label={t('addMeal.photo.label')} isOptional>
      <View style={styles.row}>
        <Touchable
          aria-label={t(`addMeal.photo.${value ? 'change' : 'add'}`)}
          onPress={() => {
            Keyboard.dismiss();
            openPhotoPicker();
          }}
          style={[styles.tile, !value && styles.emptyTile]}
        >
          {value ? (
            <Image
              aria-hidden
              source={{ uri: value.uri }}
              style={StyleSheet.absoluteFill}
            />
          ) : (
            <Icon name="camera-outline" size={28} color="primaryText" />
          )}
        </Touchable>
        {value && (
          <View style={styles.details}>
            <Text variant="secondary" color="textSecondary">
              {t('addMeal.photo.review')}
            </Text>
            <Button
              title={t('addMeal.photo.remove')}
              variant="textDanger"
              size="small"
              onPress={() => onChange(null)}
              style={styles.remove}
            />
          </View>
        )}
        {photoPickerOverlays}
      </View>
    </Field>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  tile: {
    width: 84,
    height: 84,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control,
    overflow: 'hidden',
    backgroundColor: colors.background,
  },
  emptyTile: {
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.textMuted,
  },
  details: { flex: 1, alignItems: 'flex-start' },
  remove: { marginLeft: -spacing.sm },
}));
