import { EVERY_DAY } from '@abt/core';
import type { HabitProgress } from '@abt/engine';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFormat } from '../../i18n/useFormat';
import { useLanguage } from '../../i18n/useLanguage';
import { useWeekdays } from '../../i18n/useWeekdays';
import { ListRow } from '../../ui/List';
import { space } from '../../ui/theme';
import { DayGrid, DaysCard } from './DayGrid';
import { HabitBadge } from './HabitBadge';

export function HabitCard({ habit }: { habit: HabitProgress }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const format = useFormat();
  const weekdays = useWeekdays();
  const { habitId, category, streak, bestStreak, metric, week } = habit;
  const title = habit.title[useLanguage()];
  const noStreak =
    bestStreak > 0 ? t('habits.bestSoFar', { count: bestStreak }) : t('habits.noStreak');

  return (
    <DaysCard>
      <View style={{ paddingHorizontal: space.md }}>
        <ListRow
          title={title}
          detail={format.facts(
            streak > 0 ? t('habits.streak', { count: streak }) : noStreak,
            habit.weekdays.length < EVERY_DAY.length && weekdays.text(habit.weekdays),
            metric && t('habits.checksItself'),
          )}
          badge={<HabitBadge id={habitId} category={category} />}
          onPress={() => navigation.navigate('Habit', { habitId })}
        />
      </View>
      <DayGrid habitId={habitId} label={title} days={week} />
    </DaysCard>
  );
}
