import { isWithin, lastDays, localDate, takenMoment } from '@abt/core';
import type { WeightOverview } from '@abt/engine';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useToday } from '../../data/today';
import { useFormat } from '../../i18n/useFormat';
import { Tile } from '../entries/Tile';
import { BmiBar } from './BmiBar';
import { useWeightOverview } from './queries';
import { useBmi } from './useBmi';

export function BodyTile() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const format = useFormat();
  const thisWeek = lastDays(7, useToday());
  const bmiOf = useBmi();
  const overview = useWeightOverview();

  /** An older weight shows its date, so that it does not pass for today's. */
  function directionOrDate({ latest, rate }: WeightOverview) {
    const date = localDate(takenMoment(latest));
    if (!rate.direction || !isWithin(date, thisWeek)) return format.day(date);
    const amount = format.text(format.mass(Math.abs(rate.kgPerWeek)));
    return t(`body.tile.${rate.direction}`, { amount });
  }

  function contentOf(known: WeightOverview) {
    const bmi = bmiOf(known.latest);
    return {
      amounts: format.mass(known.latest.weightKg),
      bar: <BmiBar bmi={bmi} />,
      note: format.facts(bmi.text, directionOrDate(known)),
    };
  }

  return (
    <Tile
      subject="body"
      title={t('body.title')}
      content={overview && contentOf(overview)}
      onPress={() => navigation.navigate('Body')}
    />
  );
}
