import type { HeldReading } from '@abt/engine';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useEngine } from '../../data/engine';
import { createZodResolver } from '../../ui/form/createZodResolver';
import { DateField } from '../../ui/form/DateField';
import { FormSheet } from '../../ui/form/FormSheet';
import { TimeField } from '../../ui/form/TimeField';
import { Quantity } from '../../ui/Quantity';
import { Columns } from '../../ui/Stack';
import { useMomentFields } from '../entries/useMomentFields';
import { useHeldAmount } from './useHeldReading';

export function DateReadingSheet({ held }: { held: HeldReading }) {
  const { t } = useTranslation();
  const { devices } = useEngine();
  const { schema, defaults } = useMomentFields(undefined);
  const form = useForm({
    resolver: createZodResolver(z.object({ when: schema })),
    defaultValues: { when: defaults },
  });
  return (
    <FormSheet
      title={t('devices.held.when')}
      form={form}
      onSubmit={({ when }) => devices.date(held.id, when)}
    >
      <Quantity amounts={useHeldAmount(held)} />
      <Columns>
        <DateField control={form.control} name="when.date" label={t('entries.date')} />
        <TimeField control={form.control} name="when.time" label={t('entries.time')} />
      </Columns>
    </FormSheet>
  );
}
