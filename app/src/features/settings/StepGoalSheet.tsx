import { PROFILE_LIMITS } from '@abt/core';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useEngine } from '../../data/engine';
import { useProfile } from '../../data/profile';
import { createZodResolver } from '../../ui/form/createZodResolver';
import { FormSheet } from '../../ui/form/FormSheet';
import { TextField } from '../../ui/form/TextField';
import { useFieldSchemas } from '../../ui/form/useFieldSchemas';

export function StepGoalSheet() {
  const { t } = useTranslation();
  const { profile } = useEngine();
  const form = useForm({
    resolver: createZodResolver(
      z.object({ stepGoal: useFieldSchemas().whole(PROFILE_LIMITS.stepGoal).required }),
    ),
    defaultValues: { stepGoal: String(useProfile().stepGoal) },
  });
  return (
    <FormSheet title={t('settings.stepGoal')} form={form} onSubmit={profile.update}>
      <TextField
        control={form.control}
        name="stepGoal"
        label={t('activity.steps')}
        hint={t('settings.stepGoalHint')}
        inputMode="numeric"
        autoFocus
      />
    </FormSheet>
  );
}
