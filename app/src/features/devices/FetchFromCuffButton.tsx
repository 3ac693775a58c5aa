import type { PairedDevice } from '@abt/engine';
import Bluetooth from 'lucide-react-native/icons/bluetooth';
import { useTranslation } from 'react-i18next';
import { Button } from '../../ui/Button';
import { Notice } from '../../ui/Notice';
import { useDeviceName } from './DeviceRow';
import { HeldReadingsNotice } from './HeldReadingsNotice';
import { ObstacleNotice } from './ObstacleNotice';
import { useBluetoothState, usePairedDevices } from './queries';
import { useDeviceProblem } from './statuses';
import { useSyncDevice } from './useSyncDevice';

function Fetch({ cuff }: { cuff: PairedDevice }) {
  const { t } = useTranslation();
  const problem = useDeviceProblem(cuff);
  const sync = useSyncDevice(cuff);
  return (
    <>
      {problem !== null && <Notice kind="attention" message={problem} />}
      <Button
        variant="secondary"
        glyph={Bluetooth}
        label={t('devices.fetchFrom', { name: useDeviceName(cuff) })}
        busy={cuff.status === 'syncing'}
        onPress={sync}
      />
    </>
  );
}

/** Nothing without a paired cuff. */
export function FetchFromCuffButton() {
  const cuffs = usePairedDevices().filter(({ type }) => type === 'bpMonitor');
  const bluetooth = useBluetoothState();
  if (cuffs.length === 0) return null;
  if (bluetooth !== 'on') return <ObstacleNotice obstacle={bluetooth} />;
  return (
    <>
      <HeldReadingsNotice />
      {cuffs.map((cuff) => (
        <Fetch key={cuff.bleId} cuff={cuff} />
      ))}
    </>
  );
}
