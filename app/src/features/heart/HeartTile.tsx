import {
  localDate,
  localTime,
  PRESSURE_CATEGORIES,
  pressureCategory,
  takenMoment,
  type PressureReading,
} from '@abt/core';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useToday } from '../../data/today';
import { useFormat } from '../../i18n/useFormat';
import { BandBar } from '../../ui/BandBar';
import { useTheme } from '../../ui/theme';
import { Tile } from '../entries/Tile';
import { CATEGORY_LOOKS } from './CategoryStatus';
import { pressureText, remarksOn } from './pressureTexts';
import { useLatestReading } from './queries';

export function HeartTile() {
  const { t } = useTranslation();
  const { tones } = useTheme();
  const navigation = useNavigation();
  const format = useFormat();
  const today = useToday();
  const latest = useLatestReading();

  function contentOf(reading: PressureReading) {
    const category = pressureCategory(reading);
    const taken = takenMoment(reading);
    const date = localDate(taken);
    return {
      amounts: { value: pressureText(reading) },
      bar: (
        <BandBar
          bands={PRESSURE_CATEGORIES.map((each) => ({
            size: 1,
            color: tones[CATEGORY_LOOKS[each].tone].mark,
          }))}
          marker={(PRESSURE_CATEGORIES.indexOf(category) + 0.5) / PRESSURE_CATEGORIES.length}
        />
      ),
      note: format.facts(
        t(`heart.category.${category}`),
        ...remarksOn(t, reading),
        date === today ? format.time(localTime(taken)) : format.day(date),
      ),
    };
  }

  return (
    <Tile
      subject="heart"
      title={t('heart.title')}
      content={latest && contentOf(latest)}
      onPress={() => navigation.navigate('Heart')}
    />
  );
}
