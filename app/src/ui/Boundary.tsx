import { useQueryClient, type QueryClient } from '@tanstack/react-query';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import { useEffect, type ComponentProps, type ReactNode } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';
import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { WhenReady } from './WhenReady';

interface Props extends ComponentProps<typeof WhenReady> {
  /** Puts the failure in a screen or a sheet, which offers the way back. */
  frame: (title: string, failure: ReactNode) => ReactNode;
}

/** The cache would throw them again without reading, at a retry and at the next visit. */
const forgetFailures = (client: QueryClient) =>
  client.removeQueries({ type: 'inactive', predicate: ({ state }) => state.status === 'error' });

/** Waits for its children's queries, and keeps their crash from taking the app down. */
export function Boundary({ frame, isPaused, children }: Props) {
  const { t } = useTranslation();
  const client = useQueryClient();
  useEffect(() => () => forgetFailures(client), [client]);

  const failure = (retry: () => void) => (
    <EmptyState
      glyph={LifeBuoy}
      tone="orange"
      title={t('common.crash.title')}
      message={t('common.crash.message')}
    >
      <Button label={t('common.retry')} onPress={retry} />
    </EmptyState>
  );
  return (
    <ErrorBoundary
      onReset={() => forgetFailures(client)}
      fallbackRender={({ resetErrorBoundary }) =>
        frame(t('common.crash.sorry'), failure(resetErrorBoundary))
      }
    >
      <WhenReady isPaused={isPaused}>{children}</WhenReady>
    </ErrorBoundary>
  );
}
