import { catalogueHabit, defaultTarget, habitTitle, type CatalogueHabit } from '@abt/core';
import type { StaticScreenProps } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import { useDeferredValue } from 'react';
import { useTranslation } from 'react-i18next';
import { useLanguage } from '../../i18n/useLanguage';
import { useWeekdays } from '../../i18n/useWeekdays';
import { Button } from '../../ui/Button';
import { Notice } from '../../ui/Notice';
import { Screen } from '../../ui/Screen';
import { AdoptedHabitPage } from './AdoptedHabitPage';
import { ArticleBody, ArticleHead } from './Article';
import { useAdopt } from './commands';
import { useAge, useHabits } from './queries';
import { useHabitFacts } from './useHabitFacts';

function LibraryPage({ habit, target }: { habit: CatalogueHabit; target?: number }) {
  const { t } = useTranslation();
  const facts = useHabitFacts();
  const weekdays = useWeekdays();
  const age = useAge();
  const adopt = useAdopt(habit.id, target);
  const title = habitTitle(habit, target ?? defaultTarget(habit, age))[useLanguage()];
  return (
    <Screen
      title={t('habits.habit')}
      footer={<Button glyph={Plus} label={t('habits.adopt')} onPress={adopt} />}
    >
      <ArticleHead id={habit.id} category={habit.category} title={title} facts={facts(habit)} />
      <ArticleBody article={habit} />
      {habit.metric && <Notice message={t(`habits.automatic.${habit.metric}`)} />}
      {habit.weekdays && (
        <Notice message={t('habits.plannedDays', { days: weekdays.text(habit.weekdays) })} />
      )}
    </Screen>
  );
}

/** `target` is the one that a suggestion offered. */
export function HabitScreen({ route }: StaticScreenProps<{ habitId: string; target?: number }>) {
  const { t } = useTranslation();
  const { habitId, target } = route.params;
  // Deferred, so that the page does not go blank while a new habit's calendar is read.
  const adopted = useDeferredValue(useHabits()).find((habit) => habit.habitId === habitId);
  const listed = catalogueHabit(habitId);
  if (adopted) return <AdoptedHabitPage key={adopted.id} habit={adopted} listed={listed} />;
  if (listed) return <LibraryPage habit={listed} target={target} />;
  return (
    <Screen title={t('habits.habit')}>
      <Notice message={t('habits.removed')} />
    </Screen>
  );
}
