import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  getErrorCode,
  getErrorMessage,
  hasErrorCode,
  isOfflineError,
  type ErrorCode,
} from '../../api/errors';
import { Button } from '../../components/Button';
import { FormScreen } from '../../components/FormScreen';
import { Text } from '../../components/Text';
import { showToast } from '../../components/Toast';
import { VERIFICATION_CODE_LENGTH } from '../../domain';
import { CodeInput } from './CodeInput';
import { StepHeading } from './StepHeading';
import { useCountdown } from './useCountdown';

/** After these, neither another guess nor a new code can succeed. */
const FINAL_ERROR_CODES: ErrorCode[] = [
  'sign_in_expired',
  'address_locked',
  'account_banned',
];

interface CodeFormProps {
  /** The sentence that `address` completes. */
  introduction: string;
  address: string;
  resendAfterSeconds: number;
  submitCode: (code: string) => Promise<void>;
  resendCode: () => Promise<{ resendAfterSeconds: number }>;
  onStartAgain: () => void;
}

export function CodeForm({
  introduction,
  address,
  resendAfterSeconds,
  submitCode,
  resendCode,
  onStartAgain,
}: CodeFormProps) {
  const { t } = useTranslation('auth');
  const [code, setCode] = useState('');
  const [error, setError] = useState<Error | null>(null);
  const { secondsLeft, restartCountdown } = useCountdown(resendAfterSeconds);

  const submission = useMutation({
    mutationFn: submitCode,
    onMutate: () => setError(null),
    onError: submitError => {
      setError(submitError);
      if (!isOfflineError(submitError)) {
        setCode('');
      }
      if (hasErrorCode(submitError, 'too_many_attempts')) {
        restartCountdown(0);
      }
    },
  });
  const resend = useMutation({
    mutationFn: resendCode,
    onError: setError,
    onSuccess: delivery => {
      changeCode('');
      restartCountdown(delivery.resendAfterSeconds);
      showToast(t('code.resent'));
    },
  });

  function changeCode(nextCode: string) {
    if (submission.isPending) {
      return;
    }
    setCode(nextCode);
    setError(null);
    if (nextCode.length === VERIFICATION_CODE_LENGTH && nextCode !== code) {
      submission.mutate(nextCode);
    }
  }

  const isFinal = FINAL_ERROR_CODES.includes(getErrorCode(error));
  const footer = isFinal ? (
    <Button title={t('startAgain')} onPress={onStartAgain} />
  ) : (
    <Button
      title={t('code.submit')}
      disabled={code.length < VERIFICATION_CODE_LENGTH}
      isLoading={submission.isPending}
      onPress={() => submission.mutate(code)}
    />
  );

  return (
    <FormScreen footer={footer}>
      <StepHeading title={t('code.title')}>
        {`${introduction}\n`}
        <Text weight="semiBold">{address}</Text>
      </StepHeading>
      <CodeInput
        value={code}
        error={error ? getErrorMessage(error) : undefined}
        onChange={changeCode}
      />
      {!isFinal && secondsLeft > 0 && (
        <Text variant="secondary" color="textSecondary" align="center">
          {t('code.resendCountdown', { seconds: secondsLeft })}
        </Text>
      )}
      {!isFinal && secondsLeft === 0 && (
        <Button
          title={t('code.resend')}
          variant="text"
          isLoading={resend.isPending}
          onPress={() => resend.mutate()}
        />
      )}
    </FormScreen>
  );
}
