import type { HeldReading } from '@abt/engine';
import { useNavigation } from '@react-navigation/native';
import { Suspense } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../i18n/useFormat';
import { Button } from '../../ui/Button';
import { Notice } from '../../ui/Notice';
import { HeldActions } from './HeldActions';
import { useHeldReadings, useUnboundBleId } from './queries';
import { useHeldAmount, useHeldFacts } from './useHeldReading';

function Question({ held }: { held: HeldReading }) {
  const { t } = useTranslation();
  const value = useFormat().text(useHeldAmount(held));
  return (
    <Notice
      title={t(held.isUnclaimed ? 'devices.held.isYours' : 'devices.held.whenWas', { value })}
      message={useHeldFacts(held)}
    >
      <HeldActions held={held} />
    </Notice>
  );
}

function ReviewNotice({ readingCount }: { readingCount: number }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const unboundBleId = useUnboundBleId();
  const openReview = () =>
    unboundBleId === null
      ? navigation.navigate('HeldReadings')
      : navigation.navigate('ChooseSlot', { bleId: unboundBleId });
  return (
    <Notice
      title={t('devices.held.waiting', { number: readingCount })}
      message={t('devices.held.notCounted')}
    >
      <Button small label={t('devices.held.review')} onPress={openReview} />
    </Notice>
  );
}

/** A single reading is decided on the spot. */
export function HeldReadingsNotice() {
  const held = useHeldReadings();
  return (
    <Suspense>
      {held.length > 1 ? (
        <ReviewNotice readingCount={held.length} />
      ) : (
        held[0] && <Question held={held[0]} />
      )}
    </Suspense>
  );
}
