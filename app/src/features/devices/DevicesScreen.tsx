import { useNavigation } from '@react-navigation/native';
import Bluetooth from 'lucide-react-native/icons/bluetooth';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { Screen } from '../../ui/Screen';
import { HealthStoreSection } from '../health-store/HealthStoreSection';
import { DeviceCard } from './DeviceCard';
import { HeldReadingsNotice } from './HeldReadingsNotice';
import { ObstacleNotice } from './ObstacleNotice';
import { useBluetoothState, usePairedDevices } from './queries';

export function DevicesScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const devices = usePairedDevices();
  const bluetooth = useBluetoothState();
  return (
    <Screen
      title={t('common.tabs.Devices')}
      footer={
        <Button
          glyph={Plus}
          label={t('devices.add')}
          onPress={() => navigation.navigate('AddDevice')}
        />
      }
    >
      <HeldReadingsNotice />
      {devices.length === 0 ? (
        <EmptyState
          glyph={Bluetooth}
          tone="blue"
          {...t('devices.empty', { returnObjects: true })}
        />
      ) : (
        bluetooth !== 'on' && <ObstacleNotice obstacle={bluetooth} />
      )}
      {devices.map((device) => (
        <DeviceCard key={device.bleId} device={device} canSync={bluetooth === 'on'} />
      ))}
      <HealthStoreSection />
    </Screen>
  );
}
