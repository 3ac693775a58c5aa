import { daysBetween, measuredDays, type WeekProgress } from '@abt/core';
import { useTranslation } from 'react-i18next';
import { useToday } from '../../data/today';
import { List } from '../../ui/List';
import { MeasuringWeekRow, WeekLink } from './MeasuringWeekRow';
import { useLatestWeek } from './queries';
import { useWeekTexts } from './useWeekTexts';

const DAYS_TO_OFFER_RESULT = 2;

/** What the measuring week asks for next, and for a short while its result. */
export function TodaySitting() {
  const { t } = useTranslation();
  const texts = useWeekTexts();
  const today = useToday();
  const latest = useLatestWeek();

  function rowOf({ week, next }: WeekProgress) {
    if (next?.state === 'due') {
      return (
        <WeekLink title={texts.whatIsNext(next)} detail={texts.running(next)} opens="Sitting" />
      );
    }
    if (next) return <MeasuringWeekRow />;
    const isRecent = daysBetween(measuredDays(week).to, today) <= DAYS_TO_OFFER_RESULT;
    if (week.stoppedOn !== null || !isRecent) return null;
    return <WeekLink title={t('measuringWeek.finished')} detail={t('measuringWeek.seeResult')} />;
  }

  const row = latest && rowOf(latest);
  return row && <List>{row}</List>;
}
