import { DEVICE_TYPES } from '@abt/core';
import type { DeviceSearch, DeviceUser, NearbyDevice } from '@abt/engine';
import { StackActions, useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { useEngine } from '../../data/engine';
import { useCommand } from '../../data/useCommand';
import { useFailureText } from '../../data/useFailureText';
import { useShell } from '../../shell';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { List, ListRow } from '../../ui/List';
import { Notice } from '../../ui/Notice';
import { ConfirmSheet } from '../../ui/overlay/ConfirmSheet';
import { useOpenSheet } from '../../ui/overlay/sheets';
import { Screen } from '../../ui/Screen';
import { Row } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { useTheme } from '../../ui/theme';
import { DeviceBadge, DeviceRow } from './DeviceRow';
import { DeviceUserSheet } from './DeviceUserSheet';
import { ObstacleNotice } from './ObstacleNotice';
import { useDeviceSearch } from './useDeviceSearch';

function Busy({ doing }: { doing: 'searching' | 'pairing' }) {
  const { t } = useTranslation();
  return (
    <Card>
      <Row gap="gap" aria-live="polite">
        <ActivityIndicator aria-hidden color={useTheme().colors.accent} />
        <Text variant="subheading">{t(`devices.${doing}.title`)}</Text>
      </Row>
      <Text color="muted">{t(`devices.${doing}.message`)}</Text>
    </Card>
  );
}

function SearchState({ phase, found }: DeviceSearch) {
  const { t } = useTranslation();
  if (phase === 'asking' || phase === 'searching') return <Busy doing="searching" />;
  if (phase !== 'ended') return <ObstacleNotice obstacle={phase} />;
  return (
    <Notice
      title={t(found.length === 0 ? 'devices.nothingFound' : 'devices.notListed')}
      message={t('devices.searchAdvice')}
    />
  );
}

export function AddDeviceScreen() {
  const { t } = useTranslation();
  const { devices } = useEngine();
  const navigation = useNavigation();
  const shell = useShell();
  const openSheet = useOpenSheet();
  const failureText = useFailureText();
  const allowWarnings = useCommand(({ reminders }) => reminders.askPermission());
  const pairing = useMutation({
    async mutationFn([device, user]: Parameters<typeof devices.pair>) {
      await devices.pair(device, user);
      return devices.waitForSlotOptions(device.bleId);
    },
    // Unlike the callback of `mutate`, this also runs if the user has left the screen.
    onSuccess(_, [device]) {
      if (device.type === 'bpMonitor') allowWarnings.mutate();
    },
  });
  const search = useDeviceSearch({ paused: pairing.isPending || pairing.isSuccess });

  const pair = (device: NearbyDevice, user?: DeviceUser) =>
    pairing.mutate([device, user], {
      onSuccess(slotOptions) {
        shell.haptic('success');
        if (slotOptions.length === 0) navigation.goBack();
        else navigation.dispatch(StackActions.replace('ChooseSlot', { bleId: device.bleId }));
      },
    });

  function choose(device: NearbyDevice) {
    if (device.userQuestion) {
      openSheet(
        <DeviceUserSheet question={device.userQuestion} onChoose={(user) => pair(device, user)} />,
      );
    } else if (device.driver === 'colmiRing') {
      openSheet(
        <ConfirmSheet
          title={device.label}
          message={t('devices.ringIsOpen')}
          confirmLabel={t('devices.pair')}
          onConfirm={() => pair(device)}
        />,
      );
    } else {
      pair(device);
    }
  }

  if (pairing.isPending || pairing.isSuccess) {
    return (
      <Screen title={t('devices.add')}>
        <Busy doing="pairing" />
        <List>
          <DeviceRow device={pairing.variables[0]} />
        </List>
      </Screen>
    );
  }
  return (
    <Screen
      title={t('devices.add')}
      footer={
        ['ended', 'failed', 'locationOff'].includes(search.phase) && (
          <Button label={t('devices.searchAgain')} onPress={search.again} />
        )
      }
    >
      {pairing.isError && <Notice kind="error" message={failureText(pairing.error)} />}
      <SearchState {...search} />
      {search.found.length > 0 && (
        <List title={t('devices.nearby')}>
          {search.found.map((device) => (
            <DeviceRow key={device.bleId} device={device} onPress={() => choose(device)} />
          ))}
        </List>
      )}
      <List title={t('devices.supportedTitle')}>
        {DEVICE_TYPES.map((type) => (
          <ListRow
            key={type}
            leading={<DeviceBadge type={type} />}
            {...t(`devices.supported.${type}`, { returnObjects: true })}
          />
        ))}
      </List>
    </Screen>
  );
}
