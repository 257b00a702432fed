import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';
import type { ExchangeGrant, PhoneCountry } from '../../api/auth';
import type { SignInReason } from '../../context/useRequireUser';

/** The stack inside the SignIn route. */
export type SignInSteps = {
  Providers: { reason?: SignInReason };
  Phone: { country: PhoneCountry } | undefined;
  Country: undefined;
  WhatsAppCode: { phone: string; resendAfterSeconds: number };
  Email: undefined;
  EmailCode: { email: string; grant: ExchangeGrant };
  Username: { registrationToken: string };
};

export type StepProps<Name extends keyof SignInSteps> = NativeStackScreenProps<
  SignInSteps,
  Name
>;
export type StepNavigation = Pick<
  NativeStackNavigationProp<SignInSteps>,
  'navigate' | 'dispatch'
>;
