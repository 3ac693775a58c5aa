import { sum } from '@abt/core';
import type { SlotOption } from '@abt/engine';
import { StackActions, useNavigation, type StaticScreenProps } from '@react-navigation/native';
import UserRound from 'lucide-react-native/icons/user-round';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDeleteCommand } from '../../data/useCommand';
import { useFormat } from '../../i18n/useFormat';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { List, ListRow } from '../../ui/List';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { space } from '../../ui/theme';
import { useSlotOptions } from './queries';
import { useHeldAmount, useHeldTimeAndPulse } from './useHeldReading';

function SlotRow({ option, onPress }: { option: SlotOption; onPress: () => void }) {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <ListRow
      title={format.text(useHeldAmount(option.newestReading))}
      detail={useHeldTimeAndPulse(option.newestReading)}
      onPress={onPress}
    >
      <Text variant="note" color="muted">
        {t('devices.slots.readingCount', { count: option.readingCount })}
      </Text>
    </ListRow>
  );
}

/** The last step of pairing a device whose readings carry a user slot. */
export function ChooseSlotScreen({ route }: StaticScreenProps<{ bleId: string }>) {
  const { bleId } = route.params;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const options = useSlotOptions(bleId);
  const bindSlot = useDeleteCommand(({ devices }, slot: number) => {
    navigation.goBack();
    return devices.bindSlot(bleId, slot);
  }, t('devices.slots.bound'));

  // "None of these" deletes nothing. It hides the options until another reading arrives.
  const totalReadingCount = sum(options.map(({ readingCount }) => readingCount));
  const [rejectedReadingCount, setRejectedReadingCount] = useState(0);

  if (totalReadingCount <= rejectedReadingCount) {
    return (
      <Screen
        title={t('devices.user.choose')}
        footer={
          <Button
            variant="secondary"
            label={t('devices.slots.later')}
            onPress={() => navigation.goBack()}
          />
        }
      >
        <EmptyState
          glyph={UserRound}
          tone="blue"
          {...t('devices.slots.measureNow', { returnObjects: true })}
        />
        <Button
          small
          variant="plain"
          label={t('devices.slots.reviewEach')}
          onPress={() => navigation.dispatch(StackActions.replace('HeldReadings'))}
        />
      </Screen>
    );
  }
  return (
    <Screen
      title={t('devices.slots.question')}
      footer={
        <Button
          variant="secondary"
          label={t('devices.slots.none')}
          onPress={() => setRejectedReadingCount(totalReadingCount)}
        />
      }
    >
      <Text color="muted" style={{ marginHorizontal: space.xs }}>
        {t('devices.slots.explanation')}
      </Text>
      <List>
        {options.map((option) => (
          <SlotRow key={option.slot} option={option} onPress={() => bindSlot.mutate(option.slot)} />
        ))}
      </List>
    </Screen>
  );
}
