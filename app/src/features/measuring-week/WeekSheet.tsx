import {
  addDays,
  DAY_PARTS,
  DEFAULT_SITTING_TIMES,
  REMINDER_HOURS,
  suitsSitting,
  type DayPart,
  type SittingTimes,
} from '@abt/core';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useEngine } from '../../data/engine';
import { useToday } from '../../data/today';
import { useCommand } from '../../data/useCommand';
import { useFormat } from '../../i18n/useFormat';
import { ChoiceField } from '../../ui/form/ChoiceField';
import { createZodResolver } from '../../ui/form/createZodResolver';
import { FormSheet } from '../../ui/form/FormSheet';
import { TimeField } from '../../ui/form/TimeField';
import { Columns } from '../../ui/Stack';

interface Props {
  times?: SittingTimes;
  /** The running week whose times are changed. Without it, a week is started. */
  weekId?: string;
}

export function WeekSheet({ times = DEFAULT_SITTING_TIMES, weekId }: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();
  const { measuringWeek } = useEngine();
  const allowReminders = useCommand(({ reminders }) => reminders.askPermission());

  function timeOf(part: DayPart) {
    const { from, to } = REMINDER_HOURS[part];
    return z.string().refine((time) => suitsSitting(part, time), {
      error: t('measuringWeek.timeRange', { from: format.time(from), to: format.time(to) }),
    });
  }
  const form = useForm({
    resolver: createZodResolver(
      z.object({
        startDate: z.string(),
        morningTime: timeOf('morning'),
        eveningTime: timeOf('evening'),
      }),
    ),
    defaultValues: {
      startDate: today,
      morningTime: times.morningTime,
      eveningTime: times.eveningTime,
    },
  });
  const isNew = weekId === undefined;

  return (
    <FormSheet
      title={t(isNew ? 'measuringWeek.start' : 'measuringWeek.times')}
      submitLabel={t(isNew ? 'measuringWeek.confirmStart' : 'common.save')}
      form={form}
      onSubmit={async ({ startDate, ...chosen }) => {
        if (!isNew) return measuringWeek.setTimes(weekId, chosen);
        await measuringWeek.start({ startDate, ...chosen });
        allowReminders.mutate();
      }}
    >
      {isNew && (
        <ChoiceField
          control={form.control}
          name="startDate"
          label={t('measuringWeek.firstDay')}
          hint={t('measuringWeek.firstDayHint')}
          options={[today, addDays(today, 1)].map((value) => ({ value, label: format.day(value) }))}
        />
      )}
      <Columns>
        {DAY_PARTS.map((part) => (
          <TimeField
            key={part}
            control={form.control}
            name={`${part}Time`}
            label={t(`measuringWeek.part.${part}`)}
          />
        ))}
      </Columns>
    </FormSheet>
  );
}
