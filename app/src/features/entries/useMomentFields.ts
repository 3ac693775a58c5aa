import { correctedMoment, isInFuture, localDate, localTime, type Moment } from '@abt/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useEngine } from '../../data/engine';
import { useFieldSchemas } from '../../ui/form/useFieldSchemas';

/** A form's `when.date` and `when.time`: their first values, and the schema that reads them. */
export function useMomentFields(recorded: Moment | undefined) {
  const { t } = useTranslation();
  const engine = useEngine();
  const fields = useFieldSchemas();
  const [initial] = useState(() => recorded ?? engine.time.moment());
  const defaults = { date: localDate(initial), time: localTime(initial) };

  const schema = z
    .object({ date: z.string(), time: fields.time })
    .transform((typed) => correctedMoment(initial, typed, engine.time.timeZone()))
    .refine(({ at }) => !isInFuture(at, engine.time.now()), {
      error: t('common.refusals.inFuture'),
      path: ['time'],
    })
    .transform(({ at, offsetMin }) => ({ takenAt: at, offsetMin }));
  return { defaults, schema };
}
