import { useTranslation } from 'react-i18next';
import {
  resendEmailCode,
  sendWhatsAppCode,
  signInWithWhatsApp,
} from '../../api/auth';
import { CODE_RESEND_INTERVAL_SECONDS } from '../../domain';
import { CodeForm } from './CodeForm';
import type { StepProps } from './signInSteps';
import { useSignInActions } from './useSignInActions';

export function WhatsAppCodeStep({
  navigation,
  route,
}: StepProps<'WhatsAppCode'>) {
  const { t } = useTranslation('auth');
  const { continueWith } = useSignInActions(navigation);
  const { phone, resendAfterSeconds } = route.params;
  return (
    <CodeForm
      introduction={t('code.sentByWhatsApp')}
      address={phone}
      resendAfterSeconds={resendAfterSeconds}
      submitCode={async code =>
        continueWith(await signInWithWhatsApp({ phone, code }))
      }
      resendCode={() => sendWhatsAppCode({ phone })}
      onStartAgain={() => navigation.popToTop()}
    />
  );
}

export function EmailCodeStep({ navigation, route }: StepProps<'EmailCode'>) {
  const { t } = useTranslation('auth');
  const { exchangeGrant } = useSignInActions(navigation);
  const { email, grant } = route.params;
  return (
    <CodeForm
      introduction={t('code.sentByEmail')}
      address={email}
      // The web page has just sent the first code, so the whole interval remains.
      resendAfterSeconds={CODE_RESEND_INTERVAL_SECONDS}
      submitCode={code => exchangeGrant(grant, code)}
      resendCode={() => resendEmailCode(grant)}
      onStartAgain={() => navigation.popToTop()}
    />
  );
}
