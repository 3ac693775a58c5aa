import type { DeviceStatus, PairedDevice } from '@abt/engine';
import BatteryFull from 'lucide-react-native/icons/battery-full';
import BatteryLow from 'lucide-react-native/icons/battery-low';
import BatteryMedium from 'lucide-react-native/icons/battery-medium';
import BluetoothOff from 'lucide-react-native/icons/bluetooth-off';
import Check from 'lucide-react-native/icons/check';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';
import { Status } from '../../ui/Status';

const NEEDS_USER = { word: 'needsYou', glyph: TriangleAlert, tone: 'orange' } as const;

const LOOKS = {
  paired: { word: 'paired', glyph: Check, tone: 'green' },
  syncing: { word: 'syncing', glyph: RefreshCw, tone: 'blue' },
  unreachable: { word: 'unreachable', glyph: BluetoothOff, tone: 'grey' },
  interrupted: { word: 'interrupted', glyph: BluetoothOff, tone: 'yellow' },
  notBonded: NEEDS_USER,
  notSaved: NEEDS_USER,
  noFreeSlot: NEEDS_USER,
  consentRefused: NEEDS_USER,
} as const;

export function DeviceStatusPill({ status }: { status: DeviceStatus }) {
  const { t } = useTranslation();
  const { word, ...look } = LOOKS[status];
  return <Status pill label={t(`devices.status.${word}`)} {...look} />;
}

/** What went wrong and what to do, or null if nothing did. */
export function useDeviceProblem({ status, type }: PairedDevice) {
  const { t } = useTranslation();
  if (status === 'paired' || status === 'syncing') return null;
  return status === 'unreachable'
    ? t(`devices.unreachable.${type}`)
    : t(`devices.problem.${status}`);
}

const LOW_PCT = 20;
const HIGH_PCT = 70;

export function BatteryStatus({ percent }: { percent: number }) {
  const { t } = useTranslation();
  return percent <= LOW_PCT ? (
    <Status label={t('devices.batteryLow', { percent })} glyph={BatteryLow} tone="orange" />
  ) : (
    <Status
      label={t('devices.battery', { percent })}
      glyph={percent >= HIGH_PCT ? BatteryFull : BatteryMedium}
      tone="grey"
    />
  );
}
