import {
  elapsedMin,
  sleepStages,
  sleepTimes,
  suggestedSleepTimes,
  type CalendarDate,
  type Entry,
  type SleepSession,
} from '@abt/core';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';
import { useEngine } from '../../data/engine';
import { useDeleteCommand } from '../../data/useCommand';
import { createZodResolver } from '../../ui/form/createZodResolver';
import { ProgressBar } from '../../ui/ProgressBar';
import { Card } from '../../ui/Card';
import { DateField } from '../../ui/form/DateField';
import { FormSheet } from '../../ui/form/FormSheet';
import { TextField } from '../../ui/form/TextField';
import { TimeField } from '../../ui/form/TimeField';
import type { Submit } from '../../ui/form/useSubmit';
import { Columns } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { SourceNote } from '../entries/SourceNote';
import { useNotifyIfHidden } from '../entries/useNotifyIfHidden';
import { StageBar } from './parts';
import { useLatestSleepDay } from './queries';
import { useSleepFormat } from './useSleepFormat';
import { useSleepSchema } from './useSleepSchema';

type Typed = z.output<ReturnType<typeof useSleepSchema>>;

const entryOf = ({ span, ...stages }: Typed): Entry<SleepSession> => ({
  ...span,
  ...stages,
  lightMin: null,
  remMin: null,
});

/** What the form adds up to. It keeps its place while the form is incomplete. */
function Preview({ entry }: { entry: Entry<SleepSession> | undefined }) {
  const { t } = useTranslation();
  const sleepFormat = useSleepFormat();
  const stages = entry ? sleepStages(entry) : null;
  return (
    <Card gap="xs">
      <Text variant="label">{entry ? sleepFormat.total(elapsedMin(entry)) : '–'}</Text>
      {entry ? <StageBar stages={stages} /> : <ProgressBar share={0} />}
      <Text variant="note" color="muted">
        {stages
          ? t('sleep.restIsLight', { duration: sleepFormat.minutes(stages.lightMin) })
          : t('sleep.stagesOptional')}
      </Text>
    </Card>
  );
}

/** Edits `session`, or adds one that ends on `date`. */
export function SleepSheet({ session, date }: { session?: SleepSession; date?: CalendarDate }) {
  const { t } = useTranslation();
  const { sleep, time } = useEngine();
  const notifyIfHidden = useNotifyIfHidden();
  const remove = useDeleteCommand((_, id: string) => sleep.remove(id));
  const suggested = suggestedSleepTimes(useLatestSleepDay()?.night, time.moment(), time.timeZone());
  const schema = useSleepSchema(session);
  const form = useForm({
    resolver: createZodResolver(schema),
    defaultValues: {
      ...(session ? sleepTimes(session) : { ...suggested, date: date ?? suggested.date }),
      deepMin: String(session?.deepMin ?? ''),
      awakeMin: String(session?.awakeMin ?? ''),
    },
  });
  const { control } = form;
  const { data: typedSoFar } = schema.safeParse(useWatch({ control }));
  const minutes = { control, unit: t('common.unit.minute'), inputMode: 'numeric' } as const;

  const save: Submit<z.input<typeof schema>, Typed> = async (typed, wasChanged) => {
    const changes = {
      ...(wasChanged('date', 'bedTime', 'wakeTime') && typed.span),
      ...(wasChanged('deepMin') && { deepMin: typed.deepMin }),
      ...(wasChanged('awakeMin') && { awakeMin: typed.awakeMin }),
    };
    if (session && Object.keys(changes).length === 0) return;
    const saved = await (session ? sleep.edit(session.id, changes) : sleep.add(entryOf(typed)));
    notifyIfHidden(saved);
  };

  return (
    <FormSheet
      title={t(session ? 'sleep.edit' : 'sleep.add')}
      form={form}
      onSubmit={save}
      onDelete={session && (() => remove.mutate(session.id))}
    >
      <Columns>
        <TimeField
          control={control}
          name="bedTime"
          label={t('sleep.bedTime')}
          autoFocus={!session}
        />
        <TimeField control={control} name="wakeTime" label={t('sleep.wakeTime')} />
      </Columns>
      <DateField control={control} name="date" label={t('sleep.wakeDate')} />
      <Columns>
        <TextField {...minutes} name="deepMin" label={t('sleep.deepSleep')} />
        <TextField {...minutes} name="awakeMin" label={t('sleep.parts.awake')} />
      </Columns>
      <Preview entry={typedSoFar && entryOf(typedSoFar)} />
      {session && <SourceNote record={session} />}
    </FormSheet>
  );
}
