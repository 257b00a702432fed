import { useMutation } from '@tanstack/react-query';
import { FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { registerUser } from '../../api/auth';
import { hasErrorCode } from '../../api/errors';
import { Button } from '../../components/Button';
import { FormScreen } from '../../components/FormScreen';
import { Notice } from '../../components/Notice';
import { useSelectedLocation } from '../../context/LocationContext';
import { useSession } from '../../context/SessionContext';
import type { FoodFriend } from '../../theme';
import { FoodFriendField } from './FoodFriendField';
import type { StepProps } from './signInSteps';
import { StepHeading } from './StepHeading';
import {
  normalizeUsername,
  showSaveError,
  UsernameField,
} from './UsernameField';

interface NewUserForm {
  username: string;
  foodFriend: FoodFriend | null;
}

export function UsernameStep({ navigation, route }: StepProps<'Username'>) {
  const { t } = useTranslation('auth');
  const { signIn } = useSession();
  const { city } = useSelectedLocation();
  const form = useForm<NewUserForm>({
    defaultValues: { username: '', foodFriend: null },
  });
  const { errors, isDirty } = form.formState;

  const registration = useMutation({
    mutationFn: async ({ username, foodFriend }: NewUserForm) => {
      const token = await registerUser({
        registrationToken: route.params.registrationToken,
        username: normalizeUsername(username),
        foodFriend,
        cityId: city?.id,
      });
      await signIn(token);
    },
    onError: error => showSaveError(error, form.setError),
  });
  const submit = form.handleSubmit(values => registration.mutate(values));

  return (
    <FormScreen
      isDirty={isDirty && !registration.isPending && !registration.isSuccess}
      footer={
        <>
          {errors.root?.message && (
            <Notice tone="danger" message={errors.root.message} />
          )}
          {hasErrorCode(registration.error, 'sign_in_expired') ? (
            <Button
              title={t('startAgain')}
              onPress={() => navigation.popToTop()}
            />
          ) : (
            <Button
              title={t('username.submit')}
              isLoading={registration.isPending}
              onPress={() => void submit()}
            />
          )}
        </>
      }
    >
      <StepHeading title={t('username.title')}>
        {t('username.subtitle')}
      </StepHeading>
      <FormProvider {...form}>
        <UsernameField autoFocus />
        <FoodFriendField />
      </FormProvider>
    </FormScreen>
  );
}
