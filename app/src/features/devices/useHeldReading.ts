import { takenMoment } from '@abt/core';
import type { HeldReading } from '@abt/engine';
import { useTranslation } from 'react-i18next';
import { useDeleteCommand } from '../../data/useCommand';
import { useFormat } from '../../i18n/useFormat';
import { useSourceLabel } from '../entries/useSourceLabel';

export function useHeldAmount({ record }: HeldReading) {
  const { t } = useTranslation();
  const format = useFormat();
  return 'weightKg' in record
    ? format.mass(record.weightKg)
    : { value: `${record.systolic}/${record.diastolic}`, unit: t('common.unit.mmHg') };
}

export function useDeclineReadings() {
  const { t } = useTranslation();
  return useDeleteCommand(
    ({ devices }, held: HeldReading[]) => devices.decline(held.map(({ id }) => id)),
    t('devices.held.discarded'),
  ).mutate;
}

export function useHeldTimeAndPulse({ record, isUndated }: HeldReading) {
  const { t } = useTranslation();
  const format = useFormat();
  return format.facts(
    isUndated ? t('devices.held.undated') : format.moment(takenMoment(record)),
    'pulse' in record && record.pulse !== null && t('devices.held.pulse', { pulse: record.pulse }),
  );
}

/** When and where it was taken, and the pulse if there is one. */
export function useHeldFacts(held: HeldReading) {
  return useFormat().facts(useHeldTimeAndPulse(held), useSourceLabel()(held.record));
}
