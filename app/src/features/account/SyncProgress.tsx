import { useTranslation } from 'react-i18next';
import { Card } from '../../ui/Card';
import { ProgressBar } from '../../ui/ProgressBar';
import { Text } from '../../ui/Text';
import { useSyncActivity } from './queries';

export function SyncProgress() {
  const { t } = useTranslation();
  const { progress } = useSyncActivity();
  if (!progress) return null;
  const label = t(`account.progress.${progress.direction}`);
  return (
    <Card>
      <Text variant="label">{label}</Text>
      <ProgressBar label={label} share={progress.done / progress.total} />
    </Card>
  );
}
