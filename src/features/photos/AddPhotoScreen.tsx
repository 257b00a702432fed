import {
  useNavigation,
  type StaticScreenProps,
} from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { Controller, useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, useWindowDimensions, View } from 'react-native';
import { getErrorMessage } from '../../api/errors';
import { useUploadRestaurantPhoto, type PhotoCategory } from '../../api/photos';
import { Button } from '../../components/Button';
import { Chip } from '../../components/Chip';
import { Field } from '../../components/Field';
import { FormScreen } from '../../components/FormScreen';
import { IconButton } from '../../components/IconButton';
import { Notice } from '../../components/Notice';
import { showToast } from '../../components/Toast';
import { useServices } from '../../context/ServicesContext';
import { useRequireUser } from '../../context/useRequireUser';
import type { LocalPhoto } from '../../services';
import { createThemedStyles, radii, spacing } from '../../theme';
import { usePhotoPicker } from './usePhotoPicker';

const CATEGORY_OPTIONS = [
  { category: 'food', icon: 'restaurant-outline' },
  { category: 'menu', icon: 'reader-outline' },
  { category: 'front', icon: 'storefront-outline' },
  { category: 'inside', icon: 'people-outline' },
] as const;

interface PhotoForm {
  photo: LocalPhoto;
  category: PhotoCategory;
  clientId: string;
}

type Props = StaticScreenProps<{ restaurantId: string; photo: LocalPhoto }>;

export function AddPhotoScreen({ route: { params } }: Props) {
  const styles = useStyles();
  const { t } = useTranslation('photos');
  const navigation = useNavigation();
  const requireUser = useRequireUser();
  const { fileStore, random } = useServices();
  const upload = useUploadRestaurantPhoto(fileStore, params.restaurantId);
  const previewHeight = useWindowDimensions().height / 3;
  const [percent, setPercent] = useState(0);
  const { control, handleSubmit, setValue } = useForm<PhotoForm>({
    defaultValues: { photo: params.photo, clientId: random.createUuid() },
  });
  const photo = useWatch({ control, name: 'photo' });
  const { openPhotoPicker, photoPickerOverlays } = usePhotoPicker(nextPhoto => {
    setValue('photo', nextPhoto);
    setValue('clientId', random.createUuid());
    upload.reset();
  });

  // An effect, so that the unsaved-changes guard is disabled before navigating.
  useEffect(() => {
    if (upload.isSuccess) {
      showToast(t('form.saved'));
      navigation.goBack();
    }
  }, [upload.isSuccess, navigation, t]);

  function uploadPhoto(values: PhotoForm) {
    setPercent(0);
    upload.mutate({
      ...values,
      onProgress: fraction => setPercent(Math.round(fraction * 100)),
    });
  }

  // The session can end while the form is open.
  const submitForm = handleSubmit(values =>
    requireUser(() => uploadPhoto(values), 'addPhoto'),
  );

  return (
    <FormScreen
      title={t('addPhoto')}
      leading="close"
      isDirty={!upload.isSuccess}
      footer={
        <>
          {upload.error && (
            <Notice tone="danger" message={getErrorMessage(upload.error)} />
          )}
          <Button
            title={
              upload.isPending
                ? t('form.uploadingPercent', { percent })
                : t('form.submit')
            }
            isLoading={upload.isPending}
            onPress={() => void submitForm()}
          />
        </>
      }
    >
      <View style={[styles.preview, { height: previewHeight }]}>
        <Image
          accessible
          aria-label={t('form.preview')}
          source={{ uri: photo.uri }}
          style={StyleSheet.absoluteFill}
        />
        {upload.isPending ? (
          <View
            accessible
            role="progressbar"
            aria-label={t('form.uploading')}
            aria-valuemin={0}
            aria-valuemax={100}
            aria-valuenow={percent}
            style={styles.progressTrack}
          >
            <View style={[styles.progress, { width: `${percent}%` }]} />
          </View>
        ) : (
          <IconButton
            icon="camera-reverse-outline"
            label={t('form.change')}
            variant="overlay"
            onPress={openPhotoPicker}
            style={styles.changeButton}
          />
        )}
      </View>
      <Controller
        control={control}
        name="category"
        rules={{ required: t('form.categoryRequired') }}
        render={({ field, fieldState }) => (
          <Field label={t('form.category')} error={fieldState.error?.message}>
            <View
              role="radiogroup"
              aria-label={t('form.category')}
              style={styles.categories}
            >
              {CATEGORY_OPTIONS.map(({ category, icon }) => (
                <Chip
                  key={category}
                  role="radio"
                  icon={icon}
                  label={t(`categories.${category}`)}
                  isSelected={field.value === category}
                  onPress={() => field.onChange(category)}
                  style={styles.category}
                />
              ))}
            </View>
          </Field>
        )}
      />
      <Notice icon="shield-checkmark" message={t('form.reviewNotice')} />
      {photoPickerOverlays}
    </FormScreen>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  preview: {
    justifyContent: 'flex-end',
    padding: spacing.md,
    overflow: 'hidden',
    borderRadius: radii.card,
    backgroundColor: colors.skeleton,
  },
  changeButton: { alignSelf: 'flex-end' },
  progressTrack: {
    height: spacing.sm,
    overflow: 'hidden',
    borderRadius: radii.pill,
    backgroundColor: colors.card,
  },
  progress: { height: '100%', backgroundColor: colors.primary },
  categories: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  category: {
    flexGrow: 1,
    minWidth: '40%',
    minHeight: 44,
    justifyContent: 'center',
  },
}));
