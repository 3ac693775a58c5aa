import { EVERY_DAY, HABIT_CATEGORIES, HABIT_TITLE_MAX_LENGTH, type AdoptedHabit } from '@abt/core';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useEngine } from '../../data/engine';
import { useToday } from '../../data/today';
import { ChoiceField } from '../../ui/form/ChoiceField';
import { createZodResolver } from '../../ui/form/createZodResolver';
import { DateField } from '../../ui/form/DateField';
import { FormSheet } from '../../ui/form/FormSheet';
import { TextField } from '../../ui/form/TextField';
import { WeekdaysField } from '../../ui/form/WeekdaysField';
import { useWeekdaysSchema } from './useWeekdaysSchema';

/** Edits `habit`, or makes a new one. */
export function OwnHabitSheet({
  habit,
  onCreated,
}: {
  habit?: AdoptedHabit;
  onCreated?: () => void;
}) {
  const { t } = useTranslation();
  const { habits } = useEngine();
  const schema = z.object({
    ownTitle: z
      .string()
      .trim()
      .min(1, { error: t('habits.titleMissing') })
      .max(HABIT_TITLE_MAX_LENGTH, {
        error: t('common.form.tooLong', { max: HABIT_TITLE_MAX_LENGTH }),
      }),
    ownCategory: z.enum(HABIT_CATEGORIES),
    weekdays: useWeekdaysSchema(),
    from: z.string(),
  });
  const form = useForm({
    resolver: createZodResolver(schema),
    defaultValues: {
      ownTitle: habit?.ownTitle ?? '',
      ownCategory: habit?.category ?? 'fitness',
      weekdays: habit?.weekdays ?? EVERY_DAY,
      from: useToday(),
    },
  });
  const { control } = form;

  return (
    <FormSheet
      title={t(habit ? 'habits.edit' : 'habits.own')}
      form={form}
      onSubmit={async ({ from, ...fields }) => {
        if (habit) return habits.change(habit.habitId, fields);
        await habits.createOwn({ ...fields, from });
        onCreated?.();
      }}
    >
      <TextField
        control={control}
        name="ownTitle"
        label={t('habits.titleField')}
        hint={t('habits.titleHint')}
        autoFocus={!habit}
      />
      <ChoiceField
        control={control}
        name="ownCategory"
        label={t('habits.categoryField')}
        options={HABIT_CATEGORIES.map((value) => ({ value, label: t(`habits.category.${value}`) }))}
      />
      <WeekdaysField
        control={control}
        name="weekdays"
        label={t('habits.days')}
        hint={habit && t('habits.fromToday')}
      />
      {!habit && <DateField control={control} name="from" label={t('habits.start')} />}
    </FormSheet>
  );
}
