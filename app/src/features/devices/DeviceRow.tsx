import type { NearbyDevice } from '@abt/engine';
import { useTranslation } from 'react-i18next';
import { IconBadge } from '../../ui/Icon';
import { ListRow } from '../../ui/List';
import { useTheme } from '../../ui/theme';
import { SUBJECTS } from '../entries/subjects';

const LOOKS = { tracker: SUBJECTS.activity, scale: SUBJECTS.body, bpMonitor: SUBJECTS.heart };

type Named = Pick<NearbyDevice, 'label' | 'type'>;

/** Some devices give no name. */
export function useDeviceName({ label, type }: Named) {
  const { t } = useTranslation();
  return label || t(`devices.type.${type}`);
}

export function DeviceBadge({ type }: Pick<Named, 'type'>) {
  return useTheme().isLargeText ? null : <IconBadge {...LOOKS[type]} />;
}

export function DeviceRow({ device, onPress }: { device: Named; onPress?: () => void }) {
  const { t } = useTranslation();
  return (
    <ListRow
      leading={<DeviceBadge type={device.type} />}
      title={useDeviceName(device)}
      detail={t(`devices.type.${device.type}`)}
      onPress={onPress}
    />
  );
}
