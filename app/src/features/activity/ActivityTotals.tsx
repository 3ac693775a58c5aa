import { sum } from '@abt/core';
import type { WalkedDay } from '@abt/engine';
import { useTranslation } from 'react-i18next';
import { useProfile } from '../../data/profile';
import { useFormat } from '../../i18n/useFormat';
import { Columns } from '../../ui/Stack';
import { StatCard } from '../entries/StatCard';

export function ActivityTotals({ days, isOneDay }: { days: WalkedDay[]; isOneDay: boolean }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { stepGoal } = useProfile();
  const total = (measure: 'steps' | 'distanceM' | 'kcal') => sum(days.map((day) => day[measure]));
  const goalDays = days.filter((day) => day.steps >= stepGoal).length;

  return (
    <>
      <Columns>
        <StatCard label={t('activity.distance')} amounts={format.distance(total('distanceM'))} />
        <StatCard
          label={t('activity.energy')}
          amounts={{ value: format.number(total('kcal')), unit: t('common.unit.kcal') }}
          note={days.some((day) => day.isKcalEstimated) ? t('activity.estimated') : undefined}
        />
      </Columns>
      {!isOneDay && (
        <Columns>
          <StatCard
            label={t('activity.total')}
            amounts={{ value: format.number(total('steps')) }}
          />
          <StatCard
            label={t('activity.goalDays')}
            amounts={{
              value: format.number(goalDays),
              unit: t('activity.ofDays', { count: days.length }),
            }}
          />
        </Columns>
      )}
    </>
  );
}
