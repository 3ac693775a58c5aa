import type { PairedDevice } from '@abt/engine';
import { useTranslation } from 'react-i18next';
import { useCommand } from '../../data/useCommand';
import { Button } from '../../ui/Button';
import { List, ListRow } from '../../ui/List';
import { Notice } from '../../ui/Notice';
import { ConfirmSheet } from '../../ui/overlay/ConfirmSheet';
import { Sheet } from '../../ui/overlay/Sheet';
import { useCloseSheet, useOpenSheet } from '../../ui/overlay/sheets';
import { Text } from '../../ui/Text';
import { PermissionNotice } from '../reminders/notices';
import { useDeviceName } from './DeviceRow';
import { useChangeUser } from './DeviceUserSheet';
import { usePairedDevices } from './queries';

/** Null for a device that knows no users. */
function useUserLabel({ slot, consentCode, userQuestion }: PairedDevice) {
  const { t } = useTranslation();
  if (slot === null) return userQuestion && t('devices.user.none');
  if (consentCode !== null) {
    return t('devices.user.withCode', { slot, code: String(consentCode).padStart(4, '0') });
  }
  return userQuestion?.ask === 'slot'
    ? t('devices.user.numbered', { number: userQuestion.slots.indexOf(slot) + 1 })
    : t('devices.user.byReading');
}

function Details({ device }: { device: PairedDevice }) {
  const { t } = useTranslation();
  const openSheet = useOpenSheet();
  const close = useCloseSheet();
  const name = useDeviceName(device);
  const user = useUserLabel(device);
  const changeUser = useChangeUser(device);
  const forget = useCommand(({ devices }) => {
    close();
    return devices.forget(device.bleId);
  });
  const askToForget = () =>
    openSheet(
      <ConfirmSheet
        destructive
        title={t('devices.forget.title', { name })}
        message={t(
          device.consentCode === null ? 'devices.forget.message' : 'devices.forget.keepCode',
          { user },
        )}
        confirmLabel={t('devices.forget.confirm')}
        onConfirm={forget.mutate}
      />,
    );

  return (
    <Sheet
      title={name}
      footer={
        <Button
          variant="plainDestructive"
          label={t('devices.forget.action')}
          onPress={askToForget}
        />
      }
    >
      <Text>{t(`devices.about.${device.driver}`)}</Text>
      {device.driver === 'colmiRing' && <Notice message={t('devices.ringIsOpen')} />}
      {device.type === 'bpMonitor' && <PermissionNotice />}
      {user !== null && (
        <List>
          <ListRow title={t('devices.user.yours')} detail={user} onPress={changeUser} />
        </List>
      )}
    </Sheet>
  );
}

export function DeviceSheet({ bleId }: { bleId: string }) {
  const device = usePairedDevices().find((each) => each.bleId === bleId);
  return device && <Details device={device} />;
}
