import { QueryErrorResetBoundary } from '@tanstack/react-query';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import type { PropsWithChildren, ReactNode } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';
import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { WhenReady } from './WhenReady';

interface Props extends PropsWithChildren {
  /** Puts the failure in a screen or a sheet, which offers the way back. */
  frame: (title: string, failure: ReactNode) => ReactNode;
}

/** Waits for its children's queries, and keeps their crash from taking the app down. */
export function Boundary({ frame, children }: Props) {
  const { t } = useTranslation();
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
    <QueryErrorResetBoundary>
      {({ reset }) => (
        <ErrorBoundary
          onReset={reset}
          fallbackRender={({ resetErrorBoundary }) =>
            frame(t('common.crash.sorry'), failure(resetErrorBoundary))
          }
        >
          <WhenReady>{children}</WhenReady>
        </ErrorBoundary>
      )}
    </QueryErrorResetBoundary>
  );
}
