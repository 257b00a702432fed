import type { ReactNode } from 'react';
import { useSelectedLocation } from '../../context/LocationContext';
import { OnboardingScreen } from './OnboardingScreen';
import { useUserCity } from './useUserCity';

/**
 * Shows onboarding in place of `children` until there is a city. It wraps the
 * tabs instead of being a route, so that a link opened on first launch shows
 * its screen at once and has somewhere to go back to.
 */
export function OnboardingGate({ children }: { children: ReactNode }) {
  const { city } = useSelectedLocation();
  useUserCity();
  return city ? children : <OnboardingScreen />;
}
