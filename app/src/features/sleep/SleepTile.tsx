import { daysBetween, MAX_AGE_DAYS, type SleepDay } from '@abt/core';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useToday } from '../../data/today';
import { useFormat } from '../../i18n/useFormat';
import { Tile } from '../entries/Tile';
import { StageBar } from './parts';
import { useLatestSleepDay } from './queries';
import { useSleepFormat } from './useSleepFormat';

export function SleepTile() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const format = useFormat();
  const sleepFormat = useSleepFormat();
  const today = useToday();
  const latest = useLatestSleepDay();

  function contentOf({ date, night, naps, totalMin }: SleepDay) {
    if (daysBetween(date, today) > MAX_AGE_DAYS.sleep) return t('sleep.noneLastNight');
    const napped = sleepFormat.duration(totalMin - night.totalMin);
    return {
      amounts: format.duration(night.totalMin),
      bar: <StageBar stages={night.stages} />,
      note: format.facts(
        date < today && format.day(date),
        night.asleepMin < night.totalMin
          ? sleepFormat.asleep(night.asleepMin)
          : sleepFormat.span(night),
        naps.length > 0 && t('sleep.plusNaps', { count: naps.length, duration: napped }),
      ),
    };
  }

  return (
    <Tile
      subject="sleep"
      title={t('sleep.title')}
      content={latest && contentOf(latest)}
      onPress={() => navigation.navigate('Sleep')}
    />
  );
}
