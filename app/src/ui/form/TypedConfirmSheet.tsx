import type { PropsWithChildren } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { createZodResolver } from './createZodResolver';
import { FormSheet } from './FormSheet';
import { TextField } from './TextField';

interface Props extends PropsWithChildren {
  title: string;
  confirmLabel: string;
  onConfirm: () => Promise<unknown>;
}

/** For a deletion that cannot be undone. Its children say what will be lost. */
export function TypedConfirmSheet({ title, confirmLabel, onConfirm, children }: Props) {
  const { t } = useTranslation();
  const word = t('common.form.confirmWord');
  const prompt = t('common.form.confirmPrompt', { word });
  const form = useForm({
    resolver: createZodResolver(
      z.object({
        typed: z.string().refine((typed) => typed.trim().toUpperCase() === word, { error: prompt }),
      }),
    ),
    defaultValues: { typed: '' },
  });
  return (
    <FormSheet
      destructive
      title={title}
      submitLabel={confirmLabel}
      form={form}
      onSubmit={onConfirm}
    >
      {children}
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
