import { lastDays, STEP_LIMITS, type ActivityDay, type CalendarDate } from '@abt/core';
import { useDeferredValue } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useEngine } from '../../data/engine';
import { useToday } from '../../data/today';
import { useDeleteCommand } from '../../data/useCommand';
import { useFormat } from '../../i18n/useFormat';
import { createZodResolver } from '../../ui/form/createZodResolver';
import { DateField } from '../../ui/form/DateField';
import { FormSheet } from '../../ui/form/FormSheet';
import { TextField } from '../../ui/form/TextField';
import { useFieldSchemas } from '../../ui/form/useFieldSchemas';
import { SourceNote } from '../entries/SourceNote';
import { useWalkedDays } from './queries';
import { useStepsFormat } from './useStepsFormat';

/** Edits `day`, or adds a total. Editing a source's count makes it the day's typed total. */
export function StepsSheet({
  day,
  date: suggestedDate,
}: {
  day?: ActivityDay;
  date?: CalendarDate;
}) {
  const { t } = useTranslation();
  const { activity } = useEngine();
  const today = useToday();
  const format = useFormat();
  const fields = useFieldSchemas();
  const stepsFormat = useStepsFormat();
  const remove = useDeleteCommand((_, id: string) => activity.remove(id));
  const form = useForm({
    resolver: createZodResolver(
      z.object({ steps: fields.whole(STEP_LIMITS).required, date: z.string() }),
    ),
    defaultValues: {
      steps: day ? String(day.steps) : '',
      date: day?.date ?? suggestedDate ?? today,
    },
  });
  const { control } = form;
  const [known] = useWalkedDays(lastDays(1, useDeferredValue(useWatch({ control, name: 'date' }))));
  const replaces = known && known.counted.id !== day?.id;
  // A source's count cannot move: a new date would count the same steps on both days.
  const isDateFixed = day !== undefined && day.source !== 'manual';
  const title = t(day ? 'activity.edit' : 'activity.add');

  return (
    <FormSheet
      title={isDateFixed ? format.facts(title, format.day(day.date)) : title}
      form={form}
      onSubmit={async (entry, wasChanged) => {
        if (day && !wasChanged('steps', 'date')) return;
        await activity.setSteps({
          ...entry,
          movedFrom: day?.source === 'manual' ? day.date : undefined,
        });
      }}
      onDelete={day && (() => remove.mutate(day.id))}
    >
      <TextField
        control={control}
        name="steps"
        label={t('activity.steps')}
        hint={
          replaces
            ? t('activity.replacesHint', { steps: stepsFormat.text(known.steps) })
            : t('activity.totalHint')
        }
        inputMode="numeric"
        autoFocus={!day}
      />
      {!isDateFixed && <DateField control={control} name="date" label={t('entries.date')} />}
      {day && <SourceNote record={day} />}
    </FormSheet>
  );
}
