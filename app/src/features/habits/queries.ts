import { ageOn, type DateRange } from '@abt/core';
import { useEngineQuery } from '../../data/engine';
import { useProfile } from '../../data/profile';
import { useToday } from '../../data/today';

export const useHabits = () => useEngineQuery(['habits', 'list'], ({ habits }) => habits.list());

export const useHabitDays = (habitId: string, range: DateRange) =>
  useEngineQuery(['habits', 'days', habitId, range], ({ habits }) =>
    habits.daysWithin(habitId, range),
  );

export const useSuggestions = () =>
  useEngineQuery(['habits', 'suggestions'], ({ habits }) => habits.suggestions());

export const useAge = () => ageOn(useProfile().birthDate, useToday());
