import { useIsFocused } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { getErrorMessage } from '../../api/errors';
import { ErrorState } from '../../components/ErrorState';
import { FormScreen } from '../../components/FormScreen';
import { Skeleton, SkeletonGroup } from '../../components/Skeleton';
import { useServices } from '../../context/ServicesContext';
import {
  CONTROL_HEIGHT,
  createThemedStyles,
  radii,
  spacing,
} from '../../theme';
import type { StepProps } from './signInSteps';
import { useSignInActions } from './useSignInActions';
import {
  createWebSignInRequest,
  readRedirect,
  REDIRECT_PREFIX,
} from './webSignIn';

export function EmailStep({ navigation }: StepProps<'Email'>) {
  const { t } = useTranslation('auth');
  const services = useServices();
  const { exchangeGrant } = useSignInActions(navigation);
  const isFocused = useIsFocused();
  const [request] = useState(() => createWebSignInRequest('email', services));
  const [pageStatus, setPageStatus] = useState<'loading' | 'loaded' | 'failed'>(
    'loading',
  );

  const exchange = useMutation({
    mutationFn: async (redirectUrl: string) => {
      const grant = readRedirect(redirectUrl, request);
      return grant ? exchangeGrant(grant) : navigation.goBack();
    },
  });

  function reloadPage() {
    exchange.reset();
    setPageStatus('loading');
  }

  if (pageStatus === 'failed' || exchange.isError) {
    return (
      <FormScreen>
        <ErrorState
          message={
            exchange.isError
              ? getErrorMessage(exchange.error)
              : t('email.loadFailed')
          }
          onRetry={reloadPage}
        />
      </FormScreen>
    );
  }
  return (
    <FormScreen isScrollable={false}>
      {/* A hidden page would keep the keyboard from the code field. */}
      {isFocused && (
        <services.WebView
          url={request.url}
          redirectPrefix={REDIRECT_PREFIX}
          accessibilityLabel={t('email.title')}
          onRedirect={exchange.mutate}
          onLoad={() => setPageStatus('loaded')}
          onError={() => setPageStatus('failed')}
        />
      )}
      {(pageStatus === 'loading' || exchange.isPending) && <PageSkeleton />}
    </FormScreen>
  );
}

function PageSkeleton() {
  const styles = useStyles();
  return (
    <View style={styles.cover}>
      <SkeletonGroup style={styles.skeleton}>
        <Skeleton width="60%" height={26} />
        <Skeleton width="90%" />
        <Skeleton
          height={CONTROL_HEIGHT}
          radius={radii.control}
          style={styles.field}
        />
        <Skeleton height={CONTROL_HEIGHT} radius={radii.control} />
      </SkeletonGroup>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  cover: { ...StyleSheet.absoluteFill, backgroundColor: colors.card },
  skeleton: { gap: spacing.lg, padding: spacing.screen },
  field: { marginTop: spacing.xxl * 2 },
}));
