import { BODY_LIMITS, isWeightGoalTooLow, LOWEST_GOAL_BMI, lowestKgWithBmi } from '@abt/core';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useEngine } from '../../data/engine';
import { useProfile } from '../../data/profile';
import { useDeleteCommand } from '../../data/useCommand';
import { useFormat } from '../../i18n/useFormat';
import { createZodResolver } from '../../ui/form/createZodResolver';
import { FormSheet } from '../../ui/form/FormSheet';
import { TextField } from '../../ui/form/TextField';
import { useFieldSchemas } from '../../ui/form/useFieldSchemas';
import { useBodyFormat } from './useBodyFormat';

export function GoalSheet({ goalKg, trendKg }: { goalKg?: number; trendKg: number }) {
  const { t } = useTranslation();
  const { body } = useEngine();
  const profile = useProfile();
  const format = useFormat();
  const bodyFormat = useBodyFormat();
  const remove = useDeleteCommand(body.removeGoal, t('body.goal.removed'));
  const allowedGoal = useFieldSchemas()
    .mass(BODY_LIMITS.weightKg, profile.units)
    .required.refine((kg) => !isWeightGoalTooLow(kg, profile), {
      error: t('body.goal.tooLow', {
        bmi: format.number(LOWEST_GOAL_BMI, 1),
        lowest: bodyFormat.weight(lowestKgWithBmi(LOWEST_GOAL_BMI, profile)),
      }),
    });
  const form = useForm({
    resolver: createZodResolver(z.object({ goalKg: allowedGoal })),
    defaultValues: { goalKg: goalKg === undefined ? '' : bodyFormat.number('weightKg', goalKg) },
  });

  return (
    <FormSheet
      title={t('body.goal.title')}
      form={form}
      onSubmit={async (typed, wasChanged) => {
        if (wasChanged('goalKg')) await body.setGoal(typed.goalKg);
      }}
      onDelete={goalKg === undefined ? undefined : () => remove.mutate()}
    >
      <TextField
        control={form.control}
        name="goalKg"
        label={t('body.goal.short')}
        unit={bodyFormat.unit('weightKg')}
        hint={t('body.goal.hint', { trend: bodyFormat.weight(trendKg) })}
        inputMode="decimal"
        autoFocus
      />
    </FormSheet>
  );
}
