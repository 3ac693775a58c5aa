import { SCALE_CONSENT_LIMITS, type DeviceUser } from '@abt/engine';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { createZodResolver } from '../../ui/form/createZodResolver';
import { FormSheet } from '../../ui/form/FormSheet';
import { TextField } from '../../ui/form/TextField';
import { useFieldSchemas } from '../../ui/form/useFieldSchemas';
import { Columns } from '../../ui/Stack';

export function ScaleCodeSheet({ onEnter }: { onEnter: (user: DeviceUser) => void }) {
  const { t } = useTranslation();
  const fields = useFieldSchemas();
  const form = useForm({
    resolver: createZodResolver(
      z.object({
        slot: fields.whole(SCALE_CONSENT_LIMITS.slot).required,
        consentCode: z
          .string()
          .trim()
          .regex(/^\d{1,4}$/, { error: t('devices.user.codeRule') })
          .transform(Number),
      }),
    ),
    defaultValues: { slot: '', consentCode: '' },
  });
  const { control } = form;
  return (
    <FormSheet
      title={t('devices.user.existing.title')}
      form={form}
      submitLabel={t('devices.user.connect')}
      onSubmit={(user) => Promise.resolve(user).then(onEnter)}
    >
      <Columns>
        <TextField
          control={control}
          name="slot"
          label={t('devices.user.slot')}
          inputMode="numeric"
          autoFocus
        />
        <TextField
          control={control}
          name="consentCode"
          label={t('devices.user.code')}
          inputMode="numeric"
        />
      </Columns>
    </FormSheet>
  );
}
