import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { registerUser } from '../../api/auth';
import { hasErrorCode, isOfflineError } from '../../api/errors';
import { Button } from '../../components/Button';
import { FormScreen } from '../../components/FormScreen';
import { Notice } from '../../components/Notice';
import { useSelectedLocation } from '../../context/LocationContext';
import { useServices } from '../../context/ServicesContext';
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
  const { random } = useServices();
  const [clientId] = useState(() => random.createUuid());
  // If its response was lost, this username is taken by the user's own account.
  const [unconfirmedUsername, setUnconfirmedUsername] = useState<string>();
  const form = useForm<NewUserForm>({
    defaultValues: { username: '', foodFriend: null },
  });
  const { errors, isDirty } = form.formState;

  const registration = useMutation({
    mutationFn: async ({ username, foodFriend }: NewUserForm) => {
      const token = await registerUser({
        registrationToken: route.params.registrationToken,
        clientId,
        username: normalizeUsername(username),
        foodFriend,
        cityId: city?.id,
      });
      await signIn(token);
    },
    onError: (error, { username }) => {
      if (isOfflineError(error)) {
        setUnconfirmedUsername(normalizeUsername(username));
      }
      showSaveError(error, form.setError);
    },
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
        <UsernameField autoFocus uncheckedUsername={unconfirmedUsername} />
        <FoodFriendField />
      </FormProvider>
    </FormScreen>
  );
}
