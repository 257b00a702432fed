import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  signInWithApple,
  useSignInOptions,
  type SignInProvider,
} from '../../api/auth';
import { getErrorMessage } from '../../api/errors';
import { Button } from '../../components/Button';
import { FormScreen } from '../../components/FormScreen';
import { Notice } from '../../components/Notice';
import { Skeleton, SkeletonGroup } from '../../components/Skeleton';
import { Text } from '../../components/Text';
import { useServices } from '../../context/ServicesContext';
import { CONTROL_HEIGHT, radii, spacing } from '../../theme';
import { ConsentText } from './ConsentText';
import { PROVIDER_ICONS, ProviderButton } from './ProviderButton';
import { SignInArtwork } from './SignInArtwork';
import type { StepProps } from './signInSteps';
import { useSignInActions } from './useSignInActions';
import {
  createWebSignInRequest,
  readRedirect,
  REDIRECT_PREFIX,
} from './webSignIn';

export function ProvidersStep({ navigation, route }: StepProps<'Providers'>) {
  const { t } = useTranslation(['auth', 'common']);
  const services = useServices();
  const options = useSignInOptions();
  const { continueWith, exchangeGrant } = useSignInActions(navigation);
  const reason = route.params.reason ?? 'default';
  const providers = options.data?.providers.filter(
    provider => provider !== 'apple' || services.appleSignIn.isSupported,
  );

  async function continueWithApple() {
    const credential = await services.appleSignIn.requestCredential();
    return credential
      ? continueWith(await signInWithApple(credential))
      : 'cancelled';
  }

  async function continueWithGoogle() {
    const request = createWebSignInRequest('google', services);
    const url = await services.authBrowser.openSession(
      request.url,
      REDIRECT_PREFIX,
    );
    const grant = url && readRedirect(url, request);
    return grant ? exchangeGrant(grant) : 'cancelled';
  }

  const attempt = useMutation({
    mutationFn: async (provider: SignInProvider) => {
      switch (provider) {
        case 'apple':
          return continueWithApple();
        case 'google':
          return continueWithGoogle();
        case 'whatsapp':
          return navigation.navigate('Phone');
        case 'email':
          return navigation.navigate('Email');
      }
    },
  });

  return (
    <FormScreen leading="close" contentStyle={styles.content}>
      <SignInArtwork />
      <View style={styles.heading}>
        <Text role="heading" variant="display" align="center">
          {t(`headlines.${reason}`)}
        </Text>
        <Text color="textSecondary" align="center">
          {t(`subtitles.${reason}`)}
        </Text>
      </View>
      <View style={styles.buttons}>
        {attempt.isError && (
          <Notice tone="danger" message={getErrorMessage(attempt.error)} />
        )}
        {attempt.data === 'cancelled' && <Notice message={t('cancelled')} />}
        {providers?.length === 0 && (
          <Notice tone="warning" message={t('noProviders')} />
        )}
        {providers?.map(provider => (
          <ProviderButton
            key={provider}
            provider={provider}
            isLoading={attempt.isPending && attempt.variables === provider}
            disabled={attempt.isPending && attempt.variables !== provider}
            onPress={() => attempt.mutate(provider)}
          />
        ))}
        {options.isPending && <ButtonsSkeleton />}
        {options.isLoadingError && (
          <>
            <Notice tone="danger" message={getErrorMessage(options.error)} />
            <Button
              title={t('common:retry')}
              onPress={() => void options.refetch()}
            />
          </>
        )}
        <ConsentText />
      </View>
    </FormScreen>
  );
}

function ButtonsSkeleton() {
  return (
    <SkeletonGroup style={styles.buttons}>
      {Object.keys(PROVIDER_ICONS).map(provider => (
        <Skeleton
          key={provider}
          height={CONTROL_HEIGHT}
          radius={radii.control}
        />
      ))}
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  content: {
    gap: spacing.xl,
    paddingHorizontal: spacing.xl,
    paddingTop: spacing.sm,
  },
  heading: { gap: spacing.sm },
  buttons: { gap: 10 },
});
