import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback, useRef } from 'react';
import { useSession } from './SessionContext';

/** Chooses the sign-in screen's headline. */
export type SignInReason =
  | 'addPrice'
  | 'vote'
  | 'follow'
  | 'addPhoto'
  | 'recommend'
  | 'report'
  | 'block';

/**
 * Returns a function that runs `action` at once for a user. A guest goes to sign-in, and
 * the action runs if they come back to this screen signed in. The action is the closure
 * from before sign-in, so it must not read `user` from its render.
 */
export function useRequireUser() {
  const navigation = useNavigation();
  const isSignedIn = useSession().user !== null;
  const pendingAction = useRef<(() => void) | null>(null);

  useFocusEffect(
    useCallback(() => {
      const action = pendingAction.current;
      pendingAction.current = null;
      if (isSignedIn) {
        action?.();
      }
    }, [isSignedIn]),
  );

  return useCallback(
    (action: () => void, reason?: SignInReason) => {
      if (isSignedIn) {
        action();
        return;
      }
      pendingAction.current = action;
      navigation.navigate('SignIn', { reason });
    },
    [isSignedIn, navigation],
  );
}
