import type { BluetoothObstacle } from '@abt/engine';
import { useTranslation } from 'react-i18next';
import { useShell } from '../../shell';
import { Button } from '../../ui/Button';
import { Notice } from '../../ui/Notice';

export function ObstacleNotice({ obstacle }: { obstacle: BluetoothObstacle }) {
  const { t } = useTranslation();
  const shell = useShell();
  return (
    <Notice kind="attention" {...t(`devices.obstacle.${obstacle}`, { returnObjects: true })}>
      {obstacle === 'denied' && (
        <Button small label={t('common.openSettings')} onPress={() => void shell.openSettings()} />
      )}
    </Notice>
  );
}
