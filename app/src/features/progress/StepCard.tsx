import { catalogueHabit, habitTitle, type WeeklyStep } from '@abt/core';
import Check from 'lucide-react-native/icons/check';
import Signpost from 'lucide-react-native/icons/signpost';
import { useTranslation } from 'react-i18next';
import { useCommand } from '../../data/useCommand';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Stack } from '../../ui/Stack';
import { Status } from '../../ui/Status';
import { Text } from '../../ui/Text';
import { useLanguage } from '../habits/useLanguage';
import { useTargetText } from '../habits/useTargetText';

function useStepTexts(step: WeeklyStep | null): { title: string; reason: string } {
  const { t } = useTranslation();
  const language = useLanguage();
  const targetText = useTargetText();

  if (step && 'to' in step) {
    const metric = step.kind === 'stepGoal' ? 'steps' : step.metric;
    const way = step.to > step.from ? 'raise' : 'ease';
    return {
      title: t(`progress.step.${way}.${step.kind === 'stepGoal' ? 'stepGoal' : metric}`, {
        amount: targetText(metric, step.to),
      }),
      reason: t(`progress.step.${way}.reason`, {
        amount: targetText(metric, step.from),
        reached: step.reachedDays,
        days: step.days,
      }),
    };
  }
  const habit = step && catalogueHabit(step.habitId);
  if (!habit) return t('progress.step.keep', { returnObjects: true });
  const title = t(`progress.step.${step.kind}`, {
    habit: habitTitle(habit, step.kind === 'adoptHabit' ? (step.target ?? null) : null)[language],
  });
  return {
    title,
    reason:
      step.kind === 'adoptHabit' ? habit.texts[language].purpose : t('progress.step.pauseReason'),
  };
}

export function StepCard({ step, isAccepted }: { step: WeeklyStep | null; isAccepted: boolean }) {
  const { t } = useTranslation();
  const { title, reason } = useStepTexts(step);
  const accept = useCommand(({ progress }, chosen: WeeklyStep) => progress.accept(chosen));
  return (
    <Card tone="yellow">
      <Status glyph={Signpost} tone="yellow" label={t('progress.step.title')} />
      <Text variant="subheading">{title}</Text>
      <Text>{reason}</Text>
      {step && (
        <Stack aria-live="polite">
          {isAccepted ? (
            <Status glyph={Check} tone="green" label={t('progress.step.accepted')} />
          ) : (
            <Button small label={t('progress.step.accept')} onPress={() => accept.mutate(step)} />
          )}
        </Stack>
      )}
    </Card>
  );
}
