import {
  CATALOGUE_HABITS,
  defaultTarget,
  HABIT_CATEGORIES,
  habitTitle,
  suitsAge,
  TIPS,
  type AdoptedHabit,
  type Tip,
} from '@abt/core';
import { useNavigation } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useLanguage } from '../../i18n/useLanguage';
import { List, ListRow } from '../../ui/List';
import { Status } from '../../ui/Status';
import { HabitBadge } from './HabitBadge';
import { useAge } from './queries';
import { useHabitFacts } from './useHabitFacts';

interface ShelvesProps<Article> {
  articles: readonly Article[];
  row: (article: Article) => ReactElement;
}

function Shelves<Article extends Tip>({ articles, row }: ShelvesProps<Article>) {
  const { t } = useTranslation();
  const age = useAge();
  return HABIT_CATEGORIES.map((category) => (
    <List key={category} title={t(`habits.category.${category}`)}>
      {articles
        .filter((article) => article.category === category && suitsAge(article, age))
        .map(row)}
    </List>
  ));
}

export function HabitLibrary({ adopted }: { adopted: readonly AdoptedHabit[] }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const language = useLanguage();
  const facts = useHabitFacts();
  const age = useAge();
  return (
    <Shelves
      articles={CATALOGUE_HABITS}
      row={(habit) => {
        const mine = adopted.find(({ habitId }) => habitId === habit.id);
        return (
          <ListRow
            key={habit.id}
            title={(mine?.title ?? habitTitle(habit, defaultTarget(habit, age)))[language]}
            detail={facts(habit)}
            badge={<HabitBadge id={habit.id} category={habit.category} />}
            onPress={() => navigation.navigate('Habit', { habitId: habit.id })}
          >
            {mine && <Status glyph={Check} tone="green" label={t('habits.isMine')} />}
          </ListRow>
        );
      }}
    />
  );
}

export function TipLibrary() {
  const navigation = useNavigation();
  const language = useLanguage();
  return (
    <Shelves
      articles={TIPS}
      row={({ id, texts }) => (
        <ListRow
          key={id}
          title={texts[language].title}
          detail={texts[language].purpose}
          onPress={() => navigation.navigate('Tip', { tipId: id })}
        />
      )}
    />
  );
}
