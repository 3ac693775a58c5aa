import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useEngine } from '../../data/engine';
import { FormSheet } from '../../ui/form/FormSheet';
import { TextField } from '../../ui/form/TextField';
import { Text } from '../../ui/Text';
import { UnsyncedWarning } from '../account/UnsyncedWarning';

export function WipeSheet() {
  const { t } = useTranslation();
  const { wipe } = useEngine();
  const word = t('settings.wipe.word');
  const prompt = t('settings.wipe.prompt', { word });
  const form = useForm({
    resolver: zodResolver(
      z.object({
        typed: z
          .string()
          .trim()
          .toUpperCase()
          .refine((typed) => typed === word, { error: prompt }),
      }),
    ),
    defaultValues: { typed: '' },
  });
  return (
    <FormSheet
      destructive
      title={t('settings.wipe.title')}
      submitLabel={t('settings.wipe.confirm')}
      form={form}
      onSubmit={wipe}
    >
      <Text>{t('settings.wipe.message')}</Text>
      <UnsyncedWarning />
      <TextField
        control={form.control}
        name="typed"
        label={prompt}
        autoCapitalize="characters"
        autoCorrect={false}
      />
    </FormSheet>
  );
}
