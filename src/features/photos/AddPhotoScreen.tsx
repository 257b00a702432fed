import {
  useNavigation,
  type StaticScreenProps,
} from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';
import { Controller, useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, useWindowDimensions, View } from 'react-native';
import { getErrorMessage } from '../../api/errors';
import type { PhotoCategory } from '../../api/photos';
import { Button } from '../../components/Button';
import { Chip } from '../../components/Chip';
import { Field } from '../../components/Field';
import { FormScreen } from '../../components/FormScreen';
import { IconButton } from '../../components/IconButton';
import { Notice } from '../../components/Notice';
import { OfflineBanner } from '../../components/OfflineBanner';
import { showToast } from '../../components/Toast';
import { useRequireUser } from '../../context/useRequireUser';
import { useOfflineQueue } from '../../offline/OfflineQueueContext';
import { useIsOffline } from '../../offline/useIsOffline';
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
}

type Props = StaticScreenProps<{
  restaurantId: string;
  restaurantName: string;
  photo: LocalPhoto;
}>;

export function AddPhotoScreen({ route: { params } }: Props) {
  const styles = useStyles();
  const { t } = useTranslation('photos');
  const navigation = useNavigation();
  const requireUser = useRequireUser();
  const queue = useOfflineQueue();
  const isOffline = useIsOffline();
  const upload = useMutation({
    mutationFn: (values: PhotoForm) =>
      queue.submitOrThrow({ kind: 'restaurantPhoto', ...params, ...values }),
    onSuccess: ({ status }) => showToast(t(`form.outcomes.${status}`)),
    onError: error => {
      if (!navigation.isFocused()) {
        showToast(getErrorMessage(error), 'error');
      }
    },
  });
  const previewHeight = useWindowDimensions().height / 3;
  const { control, handleSubmit, setValue } = useForm<PhotoForm>({
    defaultValues: { photo: params.photo },
  });
  const photo = useWatch({ control, name: 'photo' });
  const { openPhotoPicker, photoPickerOverlays } = usePhotoPicker(nextPhoto => {
    setValue('photo', nextPhoto);
    upload.reset();
  });

  // An effect, so that the unsaved-changes guard is disabled before navigating.
  useEffect(() => {
    if (upload.isSuccess) {
      navigation.goBack();
    }
  }, [upload.isSuccess, navigation]);

  // The session can end while the form is open.
  const submitForm = handleSubmit(values =>
    requireUser(() => upload.mutate(values), 'addPhoto'),
  );

  return (
    <FormScreen
      title={t('addPhoto')}
      leading="close"
      isDirty={!upload.isPending && !upload.isSuccess}
      footer={
        <>
          {upload.error && (
            <Notice tone="danger" message={getErrorMessage(upload.error)} />
          )}
          <Button
            title={t('form.submit')}
            isLoading={upload.isPending}
            onPress={() => void submitForm()}
          />
        </>
      }
    >
      {isOffline && <OfflineBanner message={t('form.offline')} />}
      <View style={[styles.preview, { height: previewHeight }]}>
        <Image
          accessible
          aria-label={t('form.preview')}
          source={{ uri: photo.uri }}
          style={StyleSheet.absoluteFill}
        />
        {!upload.isPending && (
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
  categories: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  category: {
    flexGrow: 1,
    minWidth: '40%',
    minHeight: 44,
    justifyContent: 'center',
  },
}));
