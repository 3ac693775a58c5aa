import { bedMoment, meanDeepMin, meanSleep, usualTime, wakeMoment, type SleepDay } from '@abt/core';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../i18n/useFormat';
import { Columns } from '../../ui/Stack';
import { StatCard } from '../entries/StatCard';

export function SleepTotals({ days }: { days: SleepDay[] }) {
  const { t } = useTranslation();
  const format = useFormat();
  const deepMin = meanDeepMin(days);

  function usual(momentOf: typeof bedMoment) {
    const time = usualTime(days.map(({ night }) => momentOf(night)));
    if (!time) return { amounts: { value: '–' }, note: t('sleep.varies') };
    // AM or PM is set small, like a unit.
    const [value = time, unit] = format.time(time).split(/\s/);
    return { amounts: { value, unit } };
  }

  return (
    <>
      <Columns>
        <StatCard label={t('sleep.usualBedTime')} {...usual(bedMoment)} />
        <StatCard label={t('sleep.usualWakeTime')} {...usual(wakeMoment)} />
      </Columns>
      {deepMin !== null && (
        <Columns>
          <StatCard
            label={t('sleep.meanTotal')}
            amounts={format.duration(meanSleep(days).totalMin)}
            note={t('sleep.meanTotalNote')}
          />
          <StatCard
            label={t('sleep.meanDeep')}
            amounts={format.duration(deepMin)}
            note={t('sleep.meanDeepNote')}
          />
        </Columns>
      )}
    </>
  );
}
