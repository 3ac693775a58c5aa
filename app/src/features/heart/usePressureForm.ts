import { PRESSURE_LIMITS, takenMoment, type PressureReading } from '@abt/core';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { createZodResolver } from '../../ui/form/createZodResolver';
import { useFieldSchemas } from '../../ui/form/useFieldSchemas';
import { useMomentFields } from '../entries/useMomentFields';

export function usePressureForm(reading: PressureReading | undefined) {
  const { t } = useTranslation();
  const fields = useFieldSchemas();
  const when = useMomentFields(reading && takenMoment(reading));

  /** A cuff's number may lie beyond the limits for typing, and must pass as it stands. */
  function whole(name: keyof typeof PRESSURE_LIMITS) {
    const { min, max } = PRESSURE_LIMITS[name];
    const recorded = reading?.[name] ?? min;
    return fields.whole({ min: Math.min(min, recorded), max: Math.max(max, recorded) });
  }

  const schema = z
    .object({
      systolic: whole('systolic').required,
      diastolic: whole('diastolic').required,
      pulse: whole('pulse').optional,
      irregularPulse: z.boolean(),
      when: when.schema,
      note: fields.note,
    })
    .refine(({ systolic, diastolic }) => systolic > diastolic, {
      error: t('heart.order'),
      path: ['diastolic'],
    });

  return useForm({
    resolver: createZodResolver(schema),
    defaultValues: {
      systolic: String(reading?.systolic ?? ''),
      diastolic: String(reading?.diastolic ?? ''),
      pulse: String(reading?.pulse ?? ''),
      irregularPulse: reading?.irregularPulse ?? false,
      when: when.defaults,
      note: reading?.note ?? '',
    },
  });
}

export type PressureForm = ReturnType<typeof usePressureForm>;
