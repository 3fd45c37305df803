import type { ReactElement } from 'react';
import { StatusBar, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { ErrorBoundary } from './src/components/ErrorBoundary';
import { LanguageProvider } from './src/i18n/LanguageProvider';
import { SessionGate } from './src/navigation/SessionGate';
import { SessionProvider } from './src/queries/session';
import { ServicesContext } from './src/services/ServicesContext';
import type { Services } from './src/services/types';

export function App({ services }: { services: Services }): ReactElement {
  return (
    <ServicesContext value={services}>
      <GestureHandlerRootView style={styles.root}>
        <SafeAreaProvider>
          <KeyboardProvider>
            <StatusBar barStyle="dark-content" />
            <SessionProvider>
              <LanguageProvider>
                <ErrorBoundary>
                  <SessionGate />
                </ErrorBoundary>
              </LanguageProvider>
            </SessionProvider>
          </KeyboardProvider>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </ServicesContext>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });
