import { useTranslation } from 'react-i18next';
import {
  resendEmailCode,
  sendWhatsAppCode,
  signInWithWhatsApp,
} from '../../api/auth';
import { CodeForm } from './CodeForm';
import type { StepProps } from './signInSteps';
import { useSignInActions } from './useSignInActions';

/** The web page sent the first code a moment ago, so the server's whole interval remains. */
const EMAIL_RESEND_SECONDS = 30;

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
      resendAfterSeconds={EMAIL_RESEND_SECONDS}
      submitCode={code => exchangeGrant(grant, code)}
      resendCode={() => resendEmailCode(grant)}
      onStartAgain={() => navigation.popToTop()}
    />
  );
}
