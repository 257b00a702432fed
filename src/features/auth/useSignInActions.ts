import { CommonActions } from '@react-navigation/native';
import {
  exchangeCode,
  type ExchangeGrant,
  type SignInResult,
} from '../../api/auth';
import { useSession } from '../../context/SessionContext';
import type { StepNavigation } from './signInSteps';

/** Starts the session from a sign-in response, or navigates to the step that it requires. */
export function useSignInActions(navigation: StepNavigation) {
  const { signIn } = useSession();

  async function continueWith(result: SignInResult): Promise<void> {
    if (result.status === 'signed_in') {
      await signIn(result.token);
    } else if (result.status === 'username_required') {
      // The code is consumed, so Back must not return to it.
      navigation.dispatch(state =>
        CommonActions.reset({
          ...state,
          index: 1,
          routes: [
            ...state.routes.slice(0, 1),
            {
              name: 'Username',
              params: { registrationToken: result.registrationToken },
            },
          ],
        }),
      );
    }
  }

  async function exchangeGrant(
    grant: ExchangeGrant,
    emailCode?: string,
  ): Promise<void> {
    const result = await exchangeCode({ ...grant, emailCode });
    if (result.status === 'email_code_required') {
      navigation.navigate('EmailCode', { email: result.email, grant });
    } else {
      await continueWith(result);
    }
  }

  return { continueWith, exchangeGrant };
}
