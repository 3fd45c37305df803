import type { ReactElement } from 'react';
import { ToastHost } from '../components/toast';
import { useSession } from '../queries/session';
import { DeactivatedScreen } from '../screens/auth/DeactivatedScreen';
import { SplashScreen } from '../screens/auth/SplashScreen';
import { StartupFailureScreen } from '../screens/auth/StartupFailureScreen';
import { UnknownAccountScreen } from '../screens/auth/UnknownAccountScreen';
import { AppLockGate } from '../screens/lock/AppLockGate';
import { StorageErrorNotice } from '../screens/sync/StorageErrorNotice';
import { AuthNavigator } from './AuthNavigator';
import { MainNavigator } from './MainNavigator';

/** Shows the screens that the session's state allows. */
export function SessionGate(): ReactElement {
  const { state } = useSession();
  switch (state.status) {
    case 'loading':
      return <SplashScreen />;
    case 'failed':
      return <StartupFailureScreen error={state.error} />;
    case 'unknownAccount':
      return <UnknownAccountScreen />;
    case 'deactivated':
      return <DeactivatedScreen unsentWork={state.unsentWork} />;
    case 'signedOut':
      return (
        <>
          <AuthNavigator />
          <ToastHost />
        </>
      );
    case 'signedIn':
      // A toast can name a patient, so its host is below the cover too.
      return (
        <AppLockGate>
          <MainNavigator />
          <StorageErrorNotice />
          <ToastHost />
        </AppLockGate>
      );
  }
}
