import { MAX_AGE_DAYS, type LeftOutReason, type SubScores } from '@abt/core';
import { useTranslation } from 'react-i18next';
import { useProfile } from '../../data/profile';
import { useFormat } from '../../i18n/useFormat';

/** For each sub-score, what it rests on and how old that is, or why it is left out. */
export function useSubScoreTexts({
  steps,
  sleep,
  bmi,
  pressure,
  habits,
}: SubScores): Record<keyof SubScores, string> {
  const { t } = useTranslation();
  const format = useFormat();
  const { stepGoal } = useProfile();
  const age = (days: number) =>
    days <= 0 ? t('companion.fromToday') : t('companion.fromEarlier', { count: days });
  const leftOut = (area: keyof typeof MAX_AGE_DAYS, reason: LeftOutReason) =>
    reason === 'underAge' || reason === 'lowPressure'
      ? t(`companion.leftOut.${reason}`)
      : t(`companion.leftOut.${area}`, { days: MAX_AGE_DAYS[area] });

  return {
    steps:
      steps.value === null
        ? leftOut('steps', steps.reason)
        : t(
            steps.steps === steps.todaySteps
              ? 'companion.basis.stepsToday'
              : 'companion.basis.stepsMean',
            { steps: format.number(steps.steps), goal: format.number(stepGoal) },
          ),
    sleep:
      sleep.value === null
        ? leftOut('sleep', sleep.reason)
        : t('companion.basis.sleep', {
            asleep: format.text(format.duration(sleep.asleepMin)),
            age: age(sleep.ageDays),
            ...sleep.recommended,
          }),
    bmi:
      bmi.value === null
        ? leftOut('bmi', bmi.reason)
        : t('companion.basis.bmi', { bmi: format.number(bmi.bmi, 1), age: age(bmi.ageDays) }),
    pressure:
      pressure.value === null
        ? leftOut('pressure', pressure.reason)
        : t('companion.basis.pressure', { ...pressure, age: age(pressure.ageDays) }),
    habits:
      habits.value === null ? t('companion.leftOut.habits') : t('companion.basis.habits', habits),
  };
}
