import { useNavigation } from '@react-navigation/native';
import { useEffect, type ReactNode } from 'react';
import type { CurrentUser } from '../../api/types';
import { useSession } from '../../context/SessionContext';

/** Closes the screen if the session ends while it is mounted. */
export function SignedInOnly({
  children,
}: {
  children: (user: CurrentUser) => ReactNode;
}) {
  const navigation = useNavigation();
  const { user } = useSession();

  useEffect(() => {
    if (!user) {
      navigation.goBack();
    }
  }, [user, navigation]);

  return user && children(user);
}
