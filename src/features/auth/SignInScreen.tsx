import {
  useNavigation,
  type StaticScreenProps,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useEffect } from 'react';
import { useSession } from '../../context/SessionContext';
import { EmailCodeStep, WhatsAppCodeStep } from './CodeSteps';
import { CountryStep } from './CountryStep';
import { EmailStep } from './EmailStep';
import { PhoneStep } from './PhoneStep';
import { ProvidersStep } from './ProvidersStep';
import type { SignInSteps } from './signInSteps';
import { UsernameStep } from './UsernameStep';

const Steps = createNativeStackNavigator<SignInSteps>();

/** Closes, with all its steps, as soon as one of them starts a session. */
export function SignInScreen({
  route,
}: StaticScreenProps<SignInSteps['Providers'] | undefined>) {
  const navigation = useNavigation();
  const isSignedIn = useSession().user !== null;

  useEffect(() => {
    if (isSignedIn) {
      navigation.goBack();
    }
  }, [isSignedIn, navigation]);

  return (
    <Steps.Navigator screenOptions={{ headerShown: false }}>
      <Steps.Screen
        name="Providers"
        component={ProvidersStep}
        initialParams={{ reason: route.params?.reason }}
      />
      <Steps.Screen name="Phone" component={PhoneStep} />
      <Steps.Screen name="Country" component={CountryStep} />
      <Steps.Screen name="WhatsAppCode" component={WhatsAppCodeStep} />
      <Steps.Screen name="Email" component={EmailStep} />
      <Steps.Screen name="EmailCode" component={EmailCodeStep} />
      <Steps.Screen name="Username" component={UsernameStep} />
    </Steps.Navigator>
  );
}
