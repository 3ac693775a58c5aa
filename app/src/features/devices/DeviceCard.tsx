import { momentAt } from '@abt/core';
import type { PairedDevice } from '@abt/engine';
import { useTranslation } from 'react-i18next';
import { useEngine } from '../../data/engine';
import { useFormat } from '../../i18n/useFormat';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { useOpenSheet } from '../../ui/overlay/sheets';
import { Row, Stack } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { space, useTheme } from '../../ui/theme';
import { DeviceRow, useDeviceName } from './DeviceRow';
import { DeviceSheet } from './DeviceSheet';
import { useChangeUser } from './DeviceUserSheet';
import { BatteryStatus, DeviceStatusPill, useDeviceProblem } from './statuses';
import { useSyncDevice } from './useSyncDevice';

export function DeviceCard({ device, canSync }: { device: PairedDevice; canSync: boolean }) {
  const { t } = useTranslation();
  const { time } = useEngine();
  const { textScale } = useTheme();
  const format = useFormat();
  const openSheet = useOpenSheet();
  const problem = useDeviceProblem(device);
  const changeUser = useChangeUser(device);
  const { bleId, status, batteryPct, lastSyncAt } = device;
  const sync = useSyncDevice(device);
  const lastSync =
    lastSyncAt === null
      ? t('devices.neverSynced')
      : t('devices.lastSync', { moment: format.moment(momentAt(lastSyncAt, time.timeZone())) });

  return (
    <Stack role="group" aria-label={useDeviceName(device)}>
      <Card style={{ paddingTop: space.xs }}>
        <DeviceRow device={device} onPress={() => openSheet(<DeviceSheet bleId={bleId} />)} />
        <Row wrap gap="gap">
          <DeviceStatusPill status={status} />
          {batteryPct !== null && <BatteryStatus percent={batteryPct} />}
        </Row>
        {problem !== null && <Text aria-live="polite">{problem}</Text>}
        {(status === 'consentRefused' || status === 'noFreeSlot') && (
          <Button small label={t('devices.user.choose')} onPress={changeUser} />
        )}
        <Row wrap gap="sm">
          <Text variant="note" color="muted" style={{ flexGrow: 1, flexBasis: 100 * textScale }}>
            {lastSync}
          </Text>
          <Button
            small
            variant="secondary"
            label={t(problem === null ? 'devices.syncNow' : 'common.retry')}
            disabled={!canSync || status === 'syncing'}
            onPress={sync}
          />
        </Row>
      </Card>
    </Stack>
  );
}
