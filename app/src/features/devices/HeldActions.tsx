import type { HeldReading } from '@abt/engine';
import { useTranslation } from 'react-i18next';
import { useCommand } from '../../data/useCommand';
import { Button } from '../../ui/Button';
import { useOpenSheet } from '../../ui/overlay/sheets';
import { DateReadingSheet } from './DateReadingSheet';
import { useDeclineReadings } from './useHeldReading';

/** Whose reading it is comes first, and then when it was taken. */
export function HeldActions({ held }: { held: HeldReading }) {
  const { t } = useTranslation();
  const openSheet = useOpenSheet();
  const decline = useDeclineReadings();
  const claim = useCommand(({ devices }) => devices.claim(held.id));
  return (
    <>
      <Button
        small
        variant="secondary"
        label={t(held.isUnclaimed ? 'devices.held.notMine' : 'devices.held.discard')}
        onPress={() => decline([held])}
      />
      {held.isUnclaimed ? (
        <Button small label={t('devices.held.mine')} onPress={claim.mutate} />
      ) : (
        <Button
          small
          label={t('devices.held.setTime')}
          onPress={() => openSheet(<DateReadingSheet held={held} />)}
        />
      )}
    </>
  );
}
