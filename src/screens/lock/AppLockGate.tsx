import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { CoverContext } from '../../components/Overlay';
import { i18n } from '../../i18n';
import { AppLock } from '../../lock/appLock';
import { useObservable } from '../../queries/session';
import { useServices } from '../../services/ServicesContext';
import { SplashScreen } from '../auth/SplashScreen';
import { LockScreen } from './LockScreen';

/** Covers `children` while the app is locked or not active. They stay mounted, so an open editor survives. */
export function AppLockGate({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  const services = useServices();
  const [appLock] = useState(
    () => new AppLock(services, () => i18n.t('auth.lock.prompt')),
  );
  useEffect(() => appLock.start(), [appLock]);
  const { status, isActive } = useObservable(appLock.state);

  const isLocked = status === 'locked' || status === 'unavailable';
  const isCovered = status !== 'unlocked' || !isActive;
  const cover = isCovered ? (
    <View testID="privacy-cover" style={StyleSheet.absoluteFill}>
      {isLocked ? (
        <LockScreen
          canUnlock={status === 'locked'}
          onUnlock={() => appLock.unlock()}
        />
      ) : (
        <SplashScreen />
      )}
    </View>
  ) : null;

  return (
    <CoverContext value={cover}>
      <View aria-hidden={isCovered} collapsable={false} style={styles.content}>
        {children}
      </View>
      {cover}
    </CoverContext>
  );
}

const styles = StyleSheet.create({ content: { flex: 1 } });
