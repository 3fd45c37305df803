import { QueryClientProvider } from '@tanstack/react-query';
import {
  createContext,
  useContext,
  useEffect,
  useMemo,
  useState,
  useSyncExternalStore,
  type ReactElement,
  type ReactNode,
} from 'react';
import { createApiClient, type ApiClient } from '../api/client';
import type { Profile } from '../api/schema.generated';
import { useServices } from '../services/ServicesContext';
import type { Account } from '../sync/account';
import { createQueryClient } from '../sync/cache/queryClient';
import type { Observable } from '../sync/observable';
import { Session, type SessionState } from '../sync/session';

interface SessionValue extends Pick<
  Session,
  | 'signIn'
  | 'refreshProfile'
  | 'signOut'
  | 'expireSession'
  | 'eraseUnreadableWork'
> {
  state: SessionState;
}

const SessionContext = createContext<SessionValue | null>(null);

export function useObservable<Value>(observable: Observable<Value>): Value {
  return useSyncExternalStore(observable.subscribe, observable.getValue);
}

/** Resumes the stored session and provides its query client. */
export function SessionProvider({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  const services = useServices();
  const [session] = useState(() => new Session(services));
  const [signedOutQueryClient] = useState(() => createQueryClient());
  const state = useObservable(session.state);
  const account = state.status === 'signedIn' ? state.account : undefined;
  const value = useMemo(() => {
    const {
      signIn,
      refreshProfile,
      signOut,
      expireSession,
      eraseUnreadableWork,
    } = session;
    return {
      state,
      signIn,
      refreshProfile,
      signOut,
      expireSession,
      eraseUnreadableWork,
    };
  }, [session, state]);

  useEffect(() => {
    void session.refreshProfile();
    return () => {
      void session.stop();
    };
  }, [session]);

  return (
    <SessionContext value={value}>
      <QueryClientProvider
        client={account?.cache.queryClient ?? signedOutQueryClient}
      >
        {children}
      </QueryClientProvider>
    </SessionContext>
  );
}

/** The actions never reject: a failure becomes the state `failed`. */
export function useSession(): SessionValue {
  const value = useContext(SessionContext);
  if (!value) {
    throw new Error('useSession requires a SessionProvider');
  }
  return value;
}

export function useAccount(): Account {
  const { state } = useSession();
  if (state.status !== 'signedIn') {
    throw new Error(`useAccount requires signedIn: status=${state.status}`);
  }
  return state.account;
}

/** Returns the signed-in staff member, with `agency`. */
export function useProfile(): Profile {
  const { cache, getProfile } = useAccount();
  return useSyncExternalStore(cache.revision.subscribe, getProfile);
}

/** Returns the API client, which carries the session's token when there is one. Unwrap with `getData`. */
export function useApi(): ApiClient {
  const { state } = useSession();
  const { apiBaseUrl } = useServices();
  return useMemo(() => {
    if (state.status === 'signedIn') {
      return state.account.api;
    }
    return state.status === 'unknownAccount'
      ? state.api
      : createApiClient({ baseUrl: apiBaseUrl });
  }, [state, apiBaseUrl]);
}
