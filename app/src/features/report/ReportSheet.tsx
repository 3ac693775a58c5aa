import { lastDays } from '@abt/core';
import { REPORT_EXTRAS, type ReportScope } from '@abt/engine';
import { Controller, useForm, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useToday } from '../../data/today';
import { ChoiceField } from '../../ui/form/ChoiceField';
import { createZodResolver } from '../../ui/form/createZodResolver';
import { DateField } from '../../ui/form/DateField';
import { FormSheet } from '../../ui/form/FormSheet';
import { TextField } from '../../ui/form/TextField';
import { List } from '../../ui/List';
import { Columns } from '../../ui/Stack';
import { ToggleRow } from '../../ui/Toggle';
import { useShareReport } from './useShareReport';

const NAME_MAX_LENGTH = 60;
const languageSchema = z.enum(['en', 'de']);

function useReportForm(scope: ReportScope) {
  const { t, i18n } = useTranslation();
  const today = useToday();
  const { from, to } = 'weekId' in scope ? lastDays(1, today) : scope;
  const schema = z.object({
    range: z
      .object({ from: z.string(), to: z.string() })
      .refine((range) => range.from <= range.to, { error: t('report.order'), path: ['to'] }),
    language: languageSchema,
    name: z
      .string()
      .trim()
      .max(NAME_MAX_LENGTH, { error: t('common.form.tooLong', { max: NAME_MAX_LENGTH }) }),
    added: z.record(z.enum(REPORT_EXTRAS), z.boolean()),
  });
  return useForm({
    resolver: createZodResolver(schema),
    defaultValues: {
      range: { from, to: to < today ? to : today },
      language: languageSchema.parse(i18n.language),
      name: '',
      added: { weight: false, sleep: false, activity: false },
    },
  });
}

/** A period is only a suggestion here. A measuring week has its own dates. */
export function ReportSheet({ scope }: { scope: ReportScope }) {
  const { t } = useTranslation();
  const share = useShareReport();
  const form = useReportForm(scope);
  const { control } = form;
  const { isSubmitting } = useFormState({ control });
  const isWeek = 'weekId' in scope;

  return (
    <FormSheet
      title={t('report.title')}
      submitLabel={t(isSubmitting ? 'report.creating' : 'report.create')}
      form={form}
      onSubmit={({ range, added, ...choices }) =>
        share({
          ...choices,
          scope: isWeek ? scope : range,
          extras: REPORT_EXTRAS.filter((extra) => added[extra]),
        })
      }
    >
      {!isWeek && (
        <Columns>
          <DateField control={control} name="range.from" label={t('report.from')} />
          <DateField control={control} name="range.to" label={t('report.to')} />
        </Columns>
      )}
      <TextField
        control={control}
        name="name"
        label={t('report.name')}
        hint={t('report.nameHint')}
        autoComplete="name"
        autoCapitalize="words"
      />
      <ChoiceField
        control={control}
        name="language"
        label={t('report.language')}
        options={languageSchema.options.map((value) => ({
          value,
          label: t(`report.languages.${value}`),
        }))}
      />
      <List>
        {REPORT_EXTRAS.map((extra) => (
          <Controller
            key={extra}
            control={control}
            name={`added.${extra}`}
            render={({ field }) => (
              <ToggleRow
                label={t(`report.add.${extra}`)}
                value={field.value}
                onChange={field.onChange}
              />
            )}
          />
        ))}
      </List>
    </FormSheet>
  );
}
