import { ErrorBoundary } from 'react-error-boundary';
import { AppProviders } from './AppProviders';
import { CrashScreen } from './components/CrashScreen';
import { Navigation } from './navigation/Navigation';
import type { Services } from './services';
import { ThemeProvider } from './theme';

export function App({ services }: { services: Services }) {
  return (
    <ThemeProvider>
      <ErrorBoundary FallbackComponent={CrashScreen}>
        <AppProviders services={services}>
          <Navigation />
        </AppProviders>
      </ErrorBoundary>
    </ThemeProvider>
  );
}
