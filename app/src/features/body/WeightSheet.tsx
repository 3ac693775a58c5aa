import { chunked, COMPOSITION_MEASURES, type BodyMeasure, type BodyMeasurement } from '@abt/core';
import { useTranslation } from 'react-i18next';
import { useEngine } from '../../data/engine';
import { useDeleteCommand } from '../../data/useCommand';
import { DateField } from '../../ui/form/DateField';
import { FormSheet } from '../../ui/form/FormSheet';
import { pickChanged } from '../../ui/form/pickChanged';
import { TextField } from '../../ui/form/TextField';
import { TimeField } from '../../ui/form/TimeField';
import { Columns } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { SourceNote } from '../entries/SourceNote';
import { useNotifyIfHidden } from '../entries/useNotifyIfHidden';
import { useBodyFormat } from './useBodyFormat';
import { useWeightForm } from './useWeightForm';

/** Edits `entry`, or adds a weight. */
export function WeightSheet({ entry }: { entry?: BodyMeasurement }) {
  const { t } = useTranslation();
  const { body } = useEngine();
  const bodyFormat = useBodyFormat();
  const notifyIfHidden = useNotifyIfHidden();
  const remove = useDeleteCommand((_, id: string) => body.remove(id));
  const form = useWeightForm(entry);
  const { control } = form;

  const measureField = (measure: BodyMeasure) => (
    <TextField
      key={measure}
      control={control}
      name={measure}
      label={t(`body.short.${measure}`)}
      unit={bodyFormat.unit(measure)}
      inputMode="decimal"
      autoFocus={!entry && measure === 'weightKg'}
    />
  );

  return (
    <FormSheet
      title={t(entry ? 'body.edit' : 'body.add')}
      form={form}
      onSubmit={async ({ when, ...values }, wasChanged) => {
        const changes = { ...pickChanged(values, wasChanged), ...(wasChanged('when') && when) };
        if (!entry) notifyIfHidden(await body.add({ ...values, ...when }));
        else if (Object.keys(changes).length > 0) {
          notifyIfHidden(await body.edit(entry.id, changes));
        }
      }}
      onDelete={entry && (() => remove.mutate(entry.id))}
    >
      {measureField('weightKg')}
      <Columns>
        <DateField control={control} name="when.date" label={t('entries.date')} />
        <TimeField control={control} name="when.time" label={t('entries.time')} />
      </Columns>
      <Text role="heading" variant="label">
        {t('body.optionalComposition')}
      </Text>
      {chunked(COMPOSITION_MEASURES, 2).map((pair, row) => (
        <Columns key={row}>{pair.map(measureField)}</Columns>
      ))}
      <TextField control={control} name="note" label={t('entries.note')} />
      {entry && <SourceNote record={entry} />}
    </FormSheet>
  );
}
