import {
  isInFuture,
  localDate,
  localTime,
  MINUTE_MS,
  momentAt,
  momentOn,
  type CalendarDate,
  type Moment,
  type TimeOfDay,
} from '@abt/core';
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

  function momentOf({ date, time }: { date: CalendarDate; time: TimeOfDay }): Moment {
    if (date === defaults.date && time === defaults.time) return initial;
    const zone = engine.time.timeZone();
    const { at, offsetMin } = initial;
    if (momentAt(at, zone).offsetMin === offsetMin) return momentOn(date, time, zone);
    // The record was taken in another zone, and its time is corrected on that zone's clock.
    return { at: Date.parse(`${date}T${time}Z`) - offsetMin * MINUTE_MS, offsetMin };
  }

  const schema = z
    .object({ date: z.string(), time: fields.time })
    .transform(momentOf)
    .refine(({ at }) => !isInFuture(at, engine.time.now()), {
      error: t('common.refusals.inFuture'),
      path: ['time'],
    })
    .transform(({ at, offsetMin }) => ({ takenAt: at, offsetMin }));
  return { defaults, schema };
}
