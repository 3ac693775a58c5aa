import CircleCheck from 'lucide-react-native/icons/circle-check';
import Plus from 'lucide-react-native/icons/plus';
import { useDeferredValue, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, IconButton } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { SectionTitle } from '../../ui/List';
import { useOpenSheet } from '../../ui/overlay/sheets';
import { Screen } from '../../ui/Screen';
import { Segmented } from '../../ui/Segmented';
import { useTheme } from '../../ui/theme';
import { WeeklyReviewLink } from '../progress/WeeklyReviewLink';
import { HabitCard } from './HabitCard';
import { HabitLibrary, TipLibrary } from './Library';
import { OwnHabitSheet } from './OwnHabitSheet';
import { useHabits, useSuggestions } from './queries';
import { SuggestionCard } from './SuggestionCard';

const SECTIONS = ['mine', 'library', 'tips'] as const;

export function HabitsScreen() {
  const { t } = useTranslation();
  const { isLargeText } = useTheme();
  const openSheet = useOpenSheet();
  const [section, setSection] = useState<(typeof SECTIONS)[number]>('mine');
  // Deferred, so that React can yield while it mounts the cards that a first sync brings.
  const habits = useDeferredValue(useHabits());
  const suggestions = useSuggestions();
  const cards = (status: 'active' | 'paused') =>
    habits
      .filter((habit) => habit.status === status)
      .map((habit) => <HabitCard key={habit.id} habit={habit} />);
  const paused = cards('paused');
  const writeOwn = {
    glyph: Plus,
    label: t('habits.writeOwn'),
    onPress: () => openSheet(<OwnHabitSheet onCreated={() => setSection('mine')} />),
  };

  return (
    <Screen
      title={t('common.tabs.Habits')}
      actions={!isLargeText && <IconButton variant="primary" {...writeOwn} />}
    >
      <Segmented
        label={t('habits.show')}
        options={SECTIONS.map((value) => ({ value, label: t(`habits.section.${value}`) }))}
        value={section}
        onChange={setSection}
      />
      {section === 'mine' && (
        <>
          {suggestions.map((suggestion, index) => (
            <SuggestionCard
              key={suggestion.habit.id}
              suggestion={suggestion}
              isFirst={index === 0}
            />
          ))}
          {habits.length === 0 && (
            <EmptyState
              glyph={CircleCheck}
              tone="green"
              title={t('habits.emptyTitle')}
              message={t('habits.emptyMessage')}
            >
              <Button
                variant="secondary"
                label={t('habits.browse')}
                onPress={() => setSection('library')}
              />
            </EmptyState>
          )}
          {cards('active')}
          {paused.length > 0 && <SectionTitle>{t('habits.paused')}</SectionTitle>}
          {paused}
          {isLargeText && <Button {...writeOwn} />}
          <WeeklyReviewLink />
        </>
      )}
      {section === 'library' && <HabitLibrary adopted={habits} />}
      {section === 'tips' && <TipLibrary />}
    </Screen>
  );
}
