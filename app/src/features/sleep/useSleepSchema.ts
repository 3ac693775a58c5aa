import {
  elapsedMin,
  isInFuture,
  MAX_SLEEP_MIN,
  sleepFault,
  sleepSpanOn,
  STAGE_MIN_LIMITS,
  type SleepSpan,
} from '@abt/core';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useEngine } from '../../data/engine';
import { useFieldSchemas } from '../../ui/form/useFieldSchemas';
import { useSleepFormat } from './useSleepFormat';

/** Reads the sleep form, and puts each fault at the field that can mend it. */
export function useSleepSchema(recorded: SleepSpan | undefined) {
  const { t } = useTranslation();
  const { time } = useEngine();
  const fields = useFieldSchemas();
  const sleepFormat = useSleepFormat();
  const stage = fields.whole(STAGE_MIN_LIMITS, t('common.unit.minute')).optional;

  return z
    .object({
      date: z.string(),
      bedTime: fields.time,
      wakeTime: fields.time,
      deepMin: stage,
      awakeMin: stage,
    })
    .transform(({ deepMin, awakeMin, ...times }, context) => {
      const span = sleepSpanOn(times, time.timeZone(), recorded);
      const fault = sleepFault({ ...span, deepMin, awakeMin, lightMin: null });
      const complain = (field: string, message: string) =>
        context.addIssue({ code: 'custom', path: [field], message });

      if (fault === 'stagesExceedSession') {
        const field = (awakeMin ?? 0) > (deepMin ?? 0) ? 'awakeMin' : 'deepMin';
        complain(field, t(`sleep.faults.${fault}`, { max: sleepFormat.minutes(elapsedMin(span)) }));
      } else if (fault) {
        complain(
          'wakeTime',
          t(`sleep.faults.${fault}`, { max: sleepFormat.duration(MAX_SLEEP_MIN) }),
        );
      } else if (isInFuture(span.end, time.now())) {
        complain('wakeTime', t('common.refusals.inFuture'));
      }
      return { span, deepMin, awakeMin };
    });
}
