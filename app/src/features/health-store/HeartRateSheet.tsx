import { MEASURED_PRESSURE_LIMITS, type HeartRateDay } from '@abt/core';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useEngine } from '../../data/engine';
import { useDeleteCommand } from '../../data/useCommand';
import { useFormat } from '../../i18n/useFormat';
import { createZodResolver } from '../../ui/form/createZodResolver';
import { FormSheet } from '../../ui/form/FormSheet';
import { pickChanged } from '../../ui/form/pickChanged';
import { TextField } from '../../ui/form/TextField';
import { useFieldSchemas } from '../../ui/form/useFieldSchemas';
import { SourceNote } from '../entries/SourceNote';

const FIELDS = ['minBpm', 'meanBpm', 'maxBpm'] as const;

/** For a day on which the watch measured nonsense. */
export function HeartRateSheet({ day }: { day: HeartRateDay }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { heartRate } = useEngine();
  const remove = useDeleteCommand(() => heartRate.remove(day.id));
  const bpm = useFieldSchemas().whole(MEASURED_PRESSURE_LIMITS.pulse).required;
  const form = useForm({
    resolver: createZodResolver(
      z
        .object({ minBpm: bpm, meanBpm: bpm, maxBpm: bpm })
        .refine(({ minBpm, meanBpm, maxBpm }) => minBpm <= meanBpm && meanBpm <= maxBpm, {
          error: t('healthStore.heartRate.order'),
          path: ['meanBpm'],
        }),
    ),
    defaultValues: {
      minBpm: format.number(day.minBpm),
      meanBpm: format.number(day.meanBpm),
      maxBpm: format.number(day.maxBpm),
    },
  });

  return (
    <FormSheet
      title={format.facts(t('healthStore.type.heartRate'), format.day(day.date))}
      form={form}
      onSubmit={async (typed, wasChanged) => {
        const changes = pickChanged(typed, wasChanged);
        if (Object.keys(changes).length === 0) return;
        await heartRate.correct(day.date, { ...day, ...changes });
      }}
      onDelete={remove.mutate}
    >
      {FIELDS.map((name) => (
        <TextField
          key={name}
          control={form.control}
          name={name}
          label={t(`healthStore.heartRate.${name}`)}
          unit={t('common.unit.bpm')}
          inputMode="numeric"
        />
      ))}
      <SourceNote record={day} />
    </FormSheet>
  );
}
