import { MigrationError } from '@abt/engine';
import DatabaseZap from 'lucide-react-native/icons/database-zap';
import type { FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { MAX_CONTENT_WIDTH, space } from '../ui/theme';
import { Appearance } from './Appearance';

function Explanation({ error, resetErrorBoundary }: FallbackProps) {
  const { t } = useTranslation();
  const reason = error instanceof MigrationError ? error.reason : 'unknown';
  return (
    <SafeAreaView style={styles.safeArea}>
      <ScrollView contentContainerStyle={styles.content}>
        <EmptyState
          glyph={DatabaseZap}
          tone="orange"
          title={t('common.startup.title')}
          message={t(`common.startup.${reason}`)}
        >
          <Button label={t('common.retry')} onPress={resetErrorBoundary} />
        </EmptyState>
      </ScrollView>
    </SafeAreaView>
  );
}

export function StartupFailure(props: FallbackProps) {
  return (
    <Appearance>
      <Explanation {...props} />
    </Appearance>
  );
}

const styles = StyleSheet.create({
  safeArea: { flex: 1 },
  content: {
    flexGrow: 1,
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    alignSelf: 'center',
    justifyContent: 'center',
    padding: space.lg,
  },
});
