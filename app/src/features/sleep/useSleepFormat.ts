import { sleepTimes, type SleepBlock, type SleepSpan } from '@abt/core';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../i18n/useFormat';

export function useSleepFormat() {
  const { t } = useTranslation();
  const format = useFormat();
  const duration = (minutes: number) => format.duration(minutes).map(format.text).join('\u00A0');
  const asleep = (minutes: number) => t('sleep.asleep', { duration: duration(minutes) });

  function span(slept: SleepSpan) {
    const { bedTime, wakeTime } = sleepTimes(slept);
    return `${format.time(bedTime)}–${format.time(wakeTime)}`;
  }

  return {
    duration,
    asleep,
    span,
    total: (minutes: number) => t('sleep.inTotal', { duration: duration(minutes) }),
    minutes: (minutes: number) =>
      format.text({ value: format.number(minutes), unit: t('common.unit.minute') }),
    block: (block: SleepBlock) =>
      format.facts(span(block), block.asleepMin < block.totalMin && asleep(block.asleepMin)),
  };
}
