import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect, type ReactNode } from 'react';
import type { CurrentUser } from '../api/types';
import { useSession } from '../context/SessionContext';

/** Closes the screen if the session ends. A screen that another covers closes when it is uncovered. */
export function SignedInOnly({
  children,
}: {
  children: (user: CurrentUser) => ReactNode;
}) {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const { user } = useSession();

  useEffect(() => {
    if (!user && isFocused) {
      navigation.goBack();
    }
  }, [user, isFocused, navigation]);

  return user && children(user);
}

/** The `layout` of a route that shows the user's own data. */
export function renderSignedInLayout({ children }: { children: ReactNode }) {
  return <SignedInOnly>{() => children}</SignedInOnly>;
}
