import { skipToken, useQuery, useQueryClient } from '@tanstack/react-query';
import {
  createContext,
  useCallback,
  useContext,
  useEffect,
  useMemo,
  useState,
  type ReactNode,
} from 'react';
import { getSessionToken, setCredentials } from '../api/client';
import {
  currentUserQueryKey,
  fetchCurrentUser,
  revokeSession,
} from '../api/session';
import type { CurrentUser } from '../api/types';
import { useServices } from './ServicesContext';
import {
  deleteSession,
  readSession,
  writeSessionUser,
  type Session,
} from './sessionStorage';

interface SessionContextValue {
  /** Null for a guest. */
  user: CurrentUser | null;
  /** Loads the token's user and stores the token. Rejects, changing nothing, on failure. */
  signIn: (token: string) => Promise<void>;
  /** Also works offline. Screens use `useSignOut`, which first warns about queued mutations. */
  signOut: () => Promise<void>;
}

const SessionContext = createContext<SessionContextValue | null>(null);

interface SessionProviderProps {
  /** Called when the API rejects the token. Its identity must be stable. */
  onSessionExpired: () => void;
  children: ReactNode;
}

/** Renders its children once the stored session has been read. */
export function SessionProvider({
  onSessionExpired,
  children,
}: SessionProviderProps) {
  const { secureStore } = useServices();
  const queryClient = useQueryClient();
  const [session, setSession] = useState<Session | null | undefined>();
  const token = session?.token;

  const endSession = useCallback(async () => {
    setCredentials(null);
    setSession(null);
    await deleteSession(secureStore);
  }, [secureStore]);

  const startSession = useCallback(
    (nextSession: Session) => {
      setCredentials({
        token: nextSession.token,
        onUnauthorized: () => {
          onSessionExpired();
          void endSession();
        },
      });
      setSession(nextSession);
    },
    [endSession, onSessionExpired],
  );

  useEffect(() => {
    readSession(secureStore).then(
      stored => (stored ? startSession(stored) : setSession(null)),
      // An unreadable keychain starts the app as a guest.
      () => setSession(null),
    );
    return () => setCredentials(null);
  }, [secureStore, startSession]);

  const { data: fetchedUser, isFetched } = useQuery({
    queryKey: currentUserQueryKey,
    queryFn: token ? () => fetchCurrentUser(token) : skipToken,
    meta: { persist: false },
  });
  const user = session ? (fetchedUser ?? session.user) : null;

  useEffect(() => {
    if (token && user) {
      void writeSessionUser(token, user);
    }
  }, [token, user]);

  const signIn = useCallback(
    async (nextToken: string) => {
      const nextUser = await fetchCurrentUser(nextToken);
      await secureStore.setSessionToken(nextToken);
      queryClient.setQueryData(currentUserQueryKey, nextUser);
      startSession({ token: nextToken, user: nextUser });
    },
    [queryClient, secureStore, startSession],
  );

  const signOut = useCallback(async () => {
    const currentToken = getSessionToken();
    await endSession();
    if (currentToken) {
      // Offline, the token stays valid on the server, but no copy of it remains.
      revokeSession(currentToken).catch(() => {});
    }
  }, [endSession]);

  const value = useMemo(
    () => ({ user, signIn, signOut }),
    [user, signIn, signOut],
  );

  const isLoading =
    session === undefined || (session !== null && !user && !isFetched);

  return isLoading ? null : (
    <SessionContext value={value}>{children}</SessionContext>
  );
}

export function useSession(): SessionContextValue {
  const session = useContext(SessionContext);
  if (!session) {
    throw new Error('useSession() was called outside SessionProvider.');
  }
  return session;
}
