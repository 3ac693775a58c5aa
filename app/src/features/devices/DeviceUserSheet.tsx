import type { DeviceUser, PairedDevice } from '@abt/engine';
import { useTranslation } from 'react-i18next';
import { useCommand } from '../../data/useCommand';
import { List, ListRow } from '../../ui/List';
import { ConfirmSheet } from '../../ui/overlay/ConfirmSheet';
import { Sheet } from '../../ui/overlay/Sheet';
import { useCloseSheet, useOpenSheet } from '../../ui/overlay/sheets';
import { Text } from '../../ui/Text';
import { ScaleCodeSheet } from './ScaleCodeSheet';

const NOBODY_YET = { slot: null, consentCode: null };

/** Asks who the user is on a device that a household shares. */
export function DeviceUserSheet({
  question,
  onChoose,
}: {
  question: NonNullable<PairedDevice['userQuestion']>;
  onChoose: (user: DeviceUser) => void;
}) {
  const { t } = useTranslation();
  const openSheet = useOpenSheet();
  const close = useCloseSheet();
  const choose = (user: DeviceUser) => {
    close();
    onChoose(user);
  };
  return (
    <Sheet title={t('devices.user.question')}>
      <Text>{t(`devices.user.why.${question.ask}`)}</Text>
      {question.ask === 'slot' ? (
        <List>
          {question.slots.map((slot, index) => (
            <ListRow
              key={slot}
              title={t('devices.user.numbered', { number: index + 1 })}
              onPress={() => choose({ slot, consentCode: null })}
            />
          ))}
        </List>
      ) : (
        <List>
          <ListRow
            {...t('devices.user.register', { returnObjects: true })}
            onPress={() => choose(NOBODY_YET)}
          />
          <ListRow
            {...t('devices.user.existing', { returnObjects: true })}
            onPress={() => openSheet(<ScaleCodeSheet onEnter={choose} />)}
          />
        </List>
      )}
    </Sheet>
  );
}

/** Returns the function that asks again for a device that is paired already. */
export function useChangeUser({ bleId, userQuestion, consentCode, status }: PairedDevice) {
  const { t } = useTranslation();
  const openSheet = useOpenSheet();
  const change = useCommand(({ devices }, user: DeviceUser) => devices.changeUser(bleId, user));
  const needsConsent = consentCode !== null || status === 'noFreeSlot';
  const question = needsConsent ? ({ ask: 'consent' } as const) : userQuestion;
  return () =>
    openSheet(
      question ? (
        <DeviceUserSheet question={question} onChoose={change.mutate} />
      ) : (
        <ConfirmSheet
          {...t('devices.user.reset', { returnObjects: true })}
          onConfirm={() => change.mutate(NOBODY_YET)}
        />
      ),
    );
}
