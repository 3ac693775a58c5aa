import { MigrationError } from '@abt/engine';
import DatabaseZap from 'lucide-react-native/icons/database-zap';
import type { FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { space } from '../ui/theme';
import { Appearance } from './Appearance';

function Explanation({ error, resetErrorBoundary }: FallbackProps) {
  const { t } = useTranslation();
  const reason = error instanceof MigrationError ? error.reason : 'unknown';
  return (
    <ScrollView
      contentContainerStyle={{ flexGrow: 1, justifyContent: 'center', padding: space.lg }}
    >
      <EmptyState
        glyph={DatabaseZap}
        tone="orange"
        title={t('common.startup.title')}
        message={t(`common.startup.${reason}`)}
      >
        <Button label={t('common.retry')} onPress={resetErrorBoundary} />
      </EmptyState>
    </ScrollView>
  );
}

export function StartupFailure(props: FallbackProps) {
  return (
    <Appearance>
      <Explanation {...props} />
    </Appearance>
  );
}
