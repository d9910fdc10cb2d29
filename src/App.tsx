import type { ReactElement } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { RecoveryScreen } from './features/recovery';
import { SessionProvider, useLaunch } from './features/session';
import { AppNavigation } from './navigation/AppNavigation';
import type { Dependencies } from './platform/Dependencies';
import { SystemAppearance } from './ui/theme/SystemAppearance';
import { ThemeProvider } from './ui/theme/ThemeProvider';
import { useAppFonts } from './ui/theme/useAppFonts';

interface AppProps {
  dependencies: Dependencies;
}

/** The whole app. The entry point provides the safe-area insets around it. */
export function App({ dependencies }: AppProps): ReactElement {
  const { lifecycle, logError } = dependencies;
  return (
    <GestureHandlerRootView>
      <KeyboardProvider>
        <ThemeProvider appearance="system">
          <SystemAppearance onError={logError} />
          <ErrorBoundary
            onError={(error) => logError(error)}
            fallbackRender={({ resetErrorBoundary }) => (
              <RecoveryScreen failure="renderError" lifecycle={lifecycle} onRetry={resetErrorBoundary} />
            )}
          >
            <AppContent dependencies={dependencies} />
          </ErrorBoundary>
        </ThemeProvider>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}

function AppContent({ dependencies }: AppProps): ReactElement | null {
  const areFontsLoaded = useAppFonts();
  const { launchResult, retryLaunch } = useLaunch(dependencies);

  if (!areFontsLoaded || launchResult === null) return null;
  if (launchResult.status !== 'ready') {
    return (
      <RecoveryScreen
        failure={launchResult.status}
        lifecycle={dependencies.lifecycle}
        onRetry={retryLaunch}
      />
    );
  }
  return (
    <SessionProvider context={launchResult.context}>
      <AppNavigation />
    </SessionProvider>
  );
}
