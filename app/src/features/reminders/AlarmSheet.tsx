import { isoWeekdaysSchema, type SleepAlarm } from '@abt/core';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useEngine } from '../../data/engine';
import { useDeleteCommand } from '../../data/useCommand';
import { createZodResolver } from '../../ui/form/createZodResolver';
import { FormSheet } from '../../ui/form/FormSheet';
import { TimeField } from '../../ui/form/TimeField';
import { useFieldSchemas } from '../../ui/form/useFieldSchemas';
import { WeekdaysField } from '../../ui/form/WeekdaysField';

export function AlarmSheet({ alarm }: { alarm?: SleepAlarm }) {
  const { t } = useTranslation();
  const { alarms } = useEngine().reminders;
  const fields = useFieldSchemas();
  const remove = useDeleteCommand(
    (_, id: string) => alarms.remove(id),
    t('reminders.alarm.deleted'),
  );
  const form = useForm({
    resolver: createZodResolver(z.object({ time: fields.time, weekdays: isoWeekdaysSchema })),
    defaultValues: { time: alarm?.time ?? '07:00', weekdays: alarm?.weekdays ?? [] },
  });
  const { control } = form;
  return (
    <FormSheet
      title={t(alarm ? 'reminders.alarm.edit' : 'reminders.alarm.add')}
      form={form}
      onSubmit={(plan) => alarms.save({ ...plan, id: alarm?.id })}
      onDelete={alarm && (() => remove.mutate(alarm.id))}
    >
      <TimeField control={control} name="time" label={t('entries.time')} autoFocus={!alarm} />
      <WeekdaysField
        control={control}
        name="weekdays"
        label={t('reminders.alarm.repeat')}
        hint={t('reminders.alarm.repeatHint')}
      />
    </FormSheet>
  );
}
