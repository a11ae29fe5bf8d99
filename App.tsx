import type {InitialState} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {ErrorBoundary, type FallbackProps} from 'react-error-boundary';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {KeyboardProvider} from 'react-native-keyboard-controller';
import {initialWindowMetrics, SafeAreaProvider} from 'react-native-safe-area-context';
import {Provider} from 'react-redux';
import {PreferencesProvider} from './app/components/PreferencesProvider';
import {ToastHost} from './app/components/ToastHost';
import {RootNavigator} from './app/navigation/RootNavigator';
import {StartupGate} from './app/navigation/StartupGate';
import {getRunningStore} from './app/redux/runningStore';
import {FatalErrorScreen} from './app/screens/FatalError/FatalErrorScreen';
import type {Services} from './app/services/services';

interface Props {
  services: Services;
  initialNavigationState?: InitialState;
}

function RenderErrorScreen({resetErrorBoundary}: FallbackProps): ReactElement {
  return <FatalErrorScreen cause="renderError" onRetry={resetErrorBoundary} />;
}

export function App({services, initialNavigationState}: Props): ReactElement {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <Provider store={getRunningStore(services)}>
            <PreferencesProvider>
              <StartupGate>
                <ErrorBoundary FallbackComponent={RenderErrorScreen}>
                  <RootNavigator initialState={initialNavigationState} />
                </ErrorBoundary>
              </StartupGate>
              <ToastHost />
            </PreferencesProvider>
          </Provider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
