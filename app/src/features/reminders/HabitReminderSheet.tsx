import type { HabitMoment, TimeOfDay } from '@abt/core';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useEngine } from '../../data/engine';
import { useDeleteCommand } from '../../data/useCommand';
import { createZodResolver } from '../../ui/form/createZodResolver';
import { FormSheet } from '../../ui/form/FormSheet';
import { TimeField } from '../../ui/form/TimeField';
import { useFieldSchemas } from '../../ui/form/useFieldSchemas';

const USUAL_TIMES: Record<HabitMoment, TimeOfDay> = {
  morning: '07:30',
  midday: '12:30',
  daytime: '15:00',
  evening: '18:30',
  bedtime: '21:30',
};

interface Props {
  userHabitId: string;
  time?: TimeOfDay;
  /** Decides which time a new reminder starts with. */
  moment?: HabitMoment | null;
}

export function HabitReminderSheet({ userHabitId, time, moment }: Props) {
  const { t } = useTranslation();
  const { reminders } = useEngine();
  const fields = useFieldSchemas();
  const set = (to: TimeOfDay | null) => reminders.setHabitReminder(userHabitId, to);
  const remove = useDeleteCommand(async (_, was: TimeOfDay) => {
    await set(null);
    return () => set(was);
  }, t('reminders.habit.deleted'));
  const form = useForm({
    resolver: createZodResolver(z.object({ time: fields.time })),
    defaultValues: { time: time ?? USUAL_TIMES[moment ?? 'evening'] },
  });
  return (
    <FormSheet
      title={t('reminders.habit.title')}
      form={form}
      onSubmit={(typed) => set(typed.time)}
      onDelete={time ? () => remove.mutate(time) : undefined}
    >
      <TimeField
        control={form.control}
        name="time"
        label={t('entries.time')}
        hint={t('reminders.habit.hint')}
        autoFocus
      />
    </FormSheet>
  );
}
