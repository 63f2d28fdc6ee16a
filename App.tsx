import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { createStore } from 'zustand';
import { ErrorBoundary } from './components/ErrorBoundary';
import { OverlayProvider } from './components/providers/OverlayProvider';
import { ServicesProvider } from './components/providers/ServicesProvider';
import { ThemeProvider } from './components/providers/ThemeProvider';
import { RootNavigator } from './navigation/RootNavigator';
import { StartupGate } from './navigation/StartupGate';
import { LockGate } from './screens/Lock/LockGate';
import type { Services } from './services/createServices';

type Props = { services: Services };

const LockableNavigator = () => {
  const [stateStore] = useState(() => createStore(() => ({})));
  return (
    <LockGate>
      <RootNavigator stateStore={stateStore} />
    </LockGate>
  );
};

export const App = ({ services }: Props) => (
  <GestureHandlerRootView style={styles.root}>
    <SafeAreaProvider>
      <KeyboardProvider>
        <ServicesProvider services={services}>
          <ThemeProvider>
            <ErrorBoundary log={services.log}>
              <OverlayProvider>
                <StartupGate>
                  <LockableNavigator />
                </StartupGate>
              </OverlayProvider>
            </ErrorBoundary>
          </ThemeProvider>
        </ServicesProvider>
      </KeyboardProvider>
    </SafeAreaProvider>
  </GestureHandlerRootView>
);

const styles = StyleSheet.create({ root: { flex: 1 } });
