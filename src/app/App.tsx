import {useCallback, type ReactElement} from 'react';
import {ErrorBoundary} from 'react-error-boundary';
import {RuntimeProvider} from '@/shared/runtime/runtime';
import type {Services} from '@/shared/services';
import {SessionGate} from './account/SessionGate';
import {launch} from './launch';
import {Providers} from './Providers';
import {CrashScreen} from './screens/CrashScreen';
import {Splash} from './screens/Splash';
import {useOpened} from './useOpened';

interface Props {
  services: Services;
}

function Launched({services}: Props): ReactElement {
  const runtime = useOpened(useCallback(() => launch(services), [services]));
  if (!runtime) {
    return <Splash />;
  }
  return (
    <RuntimeProvider value={runtime}>
      <SessionGate />
    </RuntimeProvider>
  );
}

export function App({services}: Props): ReactElement {
  return (
    <Providers services={services}>
      <ErrorBoundary FallbackComponent={CrashScreen}>
        <Launched services={services} />
      </ErrorBoundary>
    </Providers>
  );
}
