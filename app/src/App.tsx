import type { Engine } from '@abt/engine';
import { loadAsync } from 'expo-font';
import { use, useState } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { EngineProvider } from './data/EngineProvider';
import { Navigation } from './navigation/Navigation';
import { Personalised } from './root/Personalised';
import { StartupFailure } from './root/StartupFailure';
import { ShellContext, type Shell } from './shell';
import { ToastHost } from './ui/overlay/Toast';
import { fonts } from './ui/theme';
import { WhenReady } from './ui/WhenReady';

interface Props {
  openEngine: () => Promise<Engine>;
  shell: Shell;
}

function Started({ starting }: { starting: Promise<Engine> }) {
  return (
    <EngineProvider engine={use(starting)}>
      <WhenReady>
        <Personalised>
          <ToastHost>
            <Navigation />
          </ToastHost>
        </Personalised>
      </WhenReady>
    </EngineProvider>
  );
}

export function App({ openEngine, shell }: Props) {
  const start = async () => (await Promise.all([openEngine(), loadAsync(fonts)]))[0];
  const [starting, setStarting] = useState(start);
  return (
    <ShellContext value={shell}>
      <SafeAreaProvider>
        <ErrorBoundary FallbackComponent={StartupFailure} onReset={() => setStarting(start())}>
          <WhenReady>
            <Started starting={starting} />
          </WhenReady>
        </ErrorBoundary>
      </SafeAreaProvider>
    </ShellContext>
  );
}
