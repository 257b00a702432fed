import {
  useNavigation,
  type StaticScreenProps,
} from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';
import {
  FormProvider,
  useController,
  useForm,
  useWatch,
} from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { City, CurrentUser } from '../../api/types';
import { useUpdateProfile } from '../../api/users';
import { Button } from '../../components/Button';
import { Chip } from '../../components/Chip';
import { Field } from '../../components/Field';
import { FormScreen } from '../../components/FormScreen';
import { Icon } from '../../components/Icon';
import { Notice } from '../../components/Notice';
import { SelectField } from '../../components/SelectField';
import { SignedInOnly } from '../../components/SignedInOnly';
import { showToast } from '../../components/Toast';
import { useSelectedLocation } from '../../context/LocationContext';
import { MAPS_APPS } from '../../context/mapsAppStorage';
import { useMapsApp } from '../../offline/useMapsApp';
import { spacing } from '../../theme';
import { FoodFriendField } from '../auth/FoodFriendField';
import {
  normalizeUsername,
  showSaveError,
  UsernameField,
} from '../auth/UsernameField';
import { ProfilePhotoField } from './ProfilePhotoField';

type ProfileForm = Pick<CurrentUser, 'username' | 'foodFriend' | 'mapsApp'>;

/** `city` is what the city picker returns. */
type EditProfileScreenProps = StaticScreenProps<{ city: City } | undefined>;

export function EditProfileScreen({ route }: EditProfileScreenProps) {
  return (
    <SignedInOnly>
      {user => <EditProfileForm user={user} city={route.params?.city} />}
    </SignedInOnly>
  );
}

function EditProfileForm({ user, city }: { user: CurrentUser; city?: City }) {
  const { t } = useTranslation(['profile', 'common']);
  const navigation = useNavigation();
  const updateProfile = useUpdateProfile();
  const { mapsApp, setMapsApp } = useMapsApp();
  const { mode, dispatchLocation } = useSelectedLocation();
  const newCity = city?.id === user.cityId ? undefined : city;
  const form = useForm<ProfileForm>({
    // An untouched field follows the account, which another phone can change.
    values: { username: user.username, foodFriend: user.foodFriend, mapsApp },
    resetOptions: { keepDirtyValues: true },
  });
  const { errors, isDirty, dirtyFields } = form.formState;
  const foodFriend = useWatch({ control: form.control, name: 'foodFriend' });

  const update = useMutation({
    async mutationFn(values: ProfileForm) {
      const changes = {
        ...(dirtyFields.username && {
          username: normalizeUsername(values.username),
        }),
        ...(dirtyFields.foodFriend && { foodFriend: values.foodFriend }),
        ...(newCity && { cityId: newCity.id }),
      };
      if (Object.keys(changes).length > 0) {
        await updateProfile.mutateAsync(changes);
      }
      if (newCity && mode === 'city') {
        dispatchLocation({
          type: 'citySelected',
          city: newCity,
          prefersPosition: false,
        });
      }
      // Queued, so that it can be changed offline.
      if (dirtyFields.mapsApp) {
        await setMapsApp(values.mapsApp);
      }
    },
    onSuccess: () => showToast(t('edit.saved')),
    onError: error => showSaveError(error, form.setError),
  });

  // Navigates back after the render that disables the unsaved-changes guard.
  useEffect(() => {
    if (update.isSuccess) {
      navigation.goBack();
    }
  }, [update.isSuccess, navigation]);

  const submit = form.handleSubmit(values => update.mutate(values));

  return (
    <FormScreen
      title={t('edit.title')}
      leading="close"
      isDirty={
        (isDirty || newCity !== undefined) &&
        !update.isPending &&
        !update.isSuccess
      }
      contentStyle={styles.content}
      footer={
        <>
          {errors.root?.message && (
            <Notice tone="danger" message={errors.root.message} />
          )}
          <Button
            title={t('common:save')}
            isLoading={update.isPending}
            onPress={() => void submit()}
          />
        </>
      }
    >
      <ProfilePhotoField user={{ ...user, foodFriend }} />
      <FormProvider {...form}>
        <UsernameField />
        <SelectField
          label={t('edit.city')}
          hint={t('edit.cityHint')}
          value={city?.name ?? user.cityName ?? t('edit.chooseCity')}
          leading={<Icon name="location-outline" color="primaryText" />}
          onPress={() =>
            navigation.navigate('CityPicker', { isForProfile: true })
          }
        />
        <FoodFriendField />
        <MapsAppField />
      </FormProvider>
    </FormScreen>
  );
}

function MapsAppField() {
  const { t } = useTranslation('profile');
  const {
    field: { value, onChange },
  } = useController<ProfileForm, 'mapsApp'>({ name: 'mapsApp' });
  return (
    <Field label={t('edit.mapsApp')}>
      <View
        role="radiogroup"
        aria-label={t('edit.mapsApp')}
        style={styles.chips}
      >
        {[...MAPS_APPS, null].map(mapsApp => (
          <Chip
            key={mapsApp ?? 'ask'}
            role="radio"
            label={t(`edit.mapsApps.${mapsApp ?? 'ask'}`)}
            isSelected={mapsApp === value}
            onPress={() => onChange(mapsApp)}
          />
        ))}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  content: { gap: 20, paddingTop: spacing.sm },
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
