import {
  BODY_LIMITS,
  isMass,
  REPORTED_MUSCLE_LIMITS,
  takenMoment,
  type BodyMeasure,
  type BodyMeasurement,
  type CompositionMeasure,
} from '@abt/core';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { useProfile } from '../../data/profile';
import { createZodResolver } from '../../ui/form/createZodResolver';
import { useFieldSchemas } from '../../ui/form/useFieldSchemas';
import { useMomentFields } from '../entries/useMomentFields';
import { useBodyFormat } from './useBodyFormat';

export function useWeightForm(entry: BodyMeasurement | undefined) {
  const { units } = useProfile();
  const fields = useFieldSchemas();
  const bodyFormat = useBodyFormat();
  const when = useMomentFields(entry && takenMoment(entry));

  // A scale's total muscle may exceed what can be typed, and must not block adding a note.
  const hasTotalMuscle = (entry?.musclePct ?? 0) > BODY_LIMITS.musclePct.max;
  const limits = hasTotalMuscle
    ? { ...BODY_LIMITS, musclePct: REPORTED_MUSCLE_LIMITS }
    : BODY_LIMITS;
  const schemaOf = (measure: BodyMeasure) =>
    isMass(measure)
      ? fields.mass(limits[measure], units)
      : fields.decimal(limits[measure], bodyFormat.unit(measure));

  function textOf(measure: BodyMeasure) {
    const value = entry?.[measure] ?? null;
    return value === null ? '' : bodyFormat.number(measure, value);
  }

  return useForm({
    resolver: createZodResolver(
      z.object({
        weightKg: schemaOf('weightKg').required,
        ...byMeasure((measure) => schemaOf(measure).optional),
        when: when.schema,
        note: fields.note,
      }),
    ),
    defaultValues: {
      weightKg: textOf('weightKg'),
      ...byMeasure(textOf),
      when: when.defaults,
      note: entry?.note ?? '',
    },
  });
}

const byMeasure = <T>(of: (measure: CompositionMeasure) => T): Record<CompositionMeasure, T> => ({
  fatPct: of('fatPct'),
  musclePct: of('musclePct'),
  waterPct: of('waterPct'),
  boneKg: of('boneKg'),
});
