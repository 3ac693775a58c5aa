import { HABIT_TARGET_LIMITS, hasTarget, type AdoptedHabit } from '@abt/core';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useEngine } from '../../data/engine';
import { useFormat } from '../../i18n/useFormat';
import { createZodResolver } from '../../ui/form/createZodResolver';
import { FormSheet } from '../../ui/form/FormSheet';
import { TextField } from '../../ui/form/TextField';
import { useFieldSchemas } from '../../ui/form/useFieldSchemas';
import { WeekdaysField } from '../../ui/form/WeekdaysField';
import { useWeekdaysSchema } from './useWeekdaysSchema';

/** Sleep is typed in hours and kept in minutes. */
function useTargetField({ metric, target }: AdoptedHabit) {
  const fields = useFieldSchemas();
  const format = useFormat();
  if (target === null) return { text: '', schema: z.string().transform(() => null) };
  if (metric === 'steps') {
    return { text: String(target), schema: fields.whole(HABIT_TARGET_LIMITS.steps).required };
  }
  const { min, max } = HABIT_TARGET_LIMITS.sleep;
  return {
    text: format.upToTenths(target / 60),
    schema: fields
      .decimal({ min: min / 60, max: max / 60 })
      .required.transform((hours) => Math.round(hours * 60)),
  };
}

/** The weekdays and the target of a habit from the library. */
export function PlanSheet({ habit }: { habit: AdoptedHabit }) {
  const { t } = useTranslation();
  const { habits } = useEngine();
  const targetField = useTargetField(habit);
  const form = useForm({
    resolver: createZodResolver(
      z.object({ weekdays: useWeekdaysSchema(), target: targetField.schema }),
    ),
    defaultValues: { weekdays: habit.weekdays, target: targetField.text },
  });
  const { control } = form;

  return (
    <FormSheet
      title={t('habits.edit')}
      form={form}
      onSubmit={({ weekdays, target }, wasChanged) =>
        habits.change(habit.habitId, {
          weekdays,
          target: wasChanged('target') ? target : undefined,
        })
      }
    >
      {hasTarget(habit.metric) && (
        <TextField
          control={control}
          name="target"
          label={t(`habits.targetField.${habit.metric}`)}
          inputMode={habit.metric === 'steps' ? 'numeric' : 'decimal'}
        />
      )}
      <WeekdaysField
        control={control}
        name="weekdays"
        label={t('habits.days')}
        hint={t('habits.fromToday')}
      />
    </FormSheet>
  );
}
