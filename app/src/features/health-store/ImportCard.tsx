import type { HealthStoreStatus } from '@abt/engine';
import Heart from 'lucide-react-native/icons/heart';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { useCommand } from '../../data/useCommand';
import { useFormat } from '../../i18n/useFormat';
import { ProgressBar } from '../../ui/ProgressBar';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { IconBadge } from '../../ui/Icon';
import { Row, Stack } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { useTheme } from '../../ui/theme';

interface StateProps extends PropsWithChildren {
  title: string;
  detail: string;
  hasFailed?: boolean;
}

function State({ title, detail, hasFailed, children }: StateProps) {
  const { isLargeText } = useTheme();
  return (
    <Card gap="md">
      <Row gap="md">
        {!isLargeText && (
          <IconBadge
            glyph={hasFailed ? TriangleAlert : Heart}
            tone={hasFailed ? 'yellow' : 'green'}
          />
        )}
        <Stack fill>
          <Text variant="label" aria-live="polite">
            {title}
          </Text>
          <Text variant="note" color="muted">
            {detail}
          </Text>
        </Stack>
      </Row>
      {children}
    </Card>
  );
}

interface Props {
  status: HealthStoreStatus;
  isConnecting: boolean;
  onConnect: () => void;
}

export function ImportCard({ status, isConnecting, onConnect }: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  const importNow = useCommand(({ healthStore }) => healthStore.importNow());
  const { enabled, progress, hasFailed, lastImport } = status;
  const store = t(`healthStore.name.${status.name}`);

  if (enabled.length === 0) {
    return (
      <State title={t('healthStore.offerTitle')} detail={t('healthStore.offer', { store })}>
        <Button
          small
          variant="secondary"
          label={t('healthStore.connect')}
          busy={isConnecting}
          onPress={onConnect}
        />
      </State>
    );
  }
  if (progress !== null && !hasFailed) {
    const percent = Math.floor(100 * progress);
    return (
      <State title={t('healthStore.importing')} detail={t('healthStore.progress', { percent })}>
        <ProgressBar share={progress} />
      </State>
    );
  }

  const last = lastImport && t('healthStore.lastImport', { when: format.moment(lastImport) });
  return (
    <State
      hasFailed={hasFailed}
      title={t(hasFailed ? 'healthStore.failedTitle' : 'healthStore.connected')}
      detail={[hasFailed && t('healthStore.failed', { store }), last].filter(Boolean).join('\n')}
    >
      <Button
        small
        variant="secondary"
        glyph={RefreshCw}
        label={t(hasFailed ? 'common.retry' : 'healthStore.importNow')}
        busy={importNow.isPending}
        onPress={importNow.mutate}
      />
    </State>
  );
}
