import { baselineOf, catalogueHabit, habitTitle, type DateRange, type WeeklyStep } from '@abt/core';
import Check from 'lucide-react-native/icons/check';
import Signpost from 'lucide-react-native/icons/signpost';
import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { useToday } from '../../data/today';
import { useCommand } from '../../data/useCommand';
import { useLanguage } from '../../i18n/useLanguage';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { useOpenSheet } from '../../ui/overlay/sheets';
import { Stack } from '../../ui/Stack';
import { Status } from '../../ui/Status';
import { Text } from '../../ui/Text';
import { useTargetText } from '../habits/useTargetText';
import { ReportSheet } from '../report/ReportSheet';

interface StepTexts {
  title: string;
  reason: string;
}

function useStepTexts(step: WeeklyStep | null): StepTexts {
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

function StepFrame({ title, reason, children }: PropsWithChildren<StepTexts>) {
  const { t } = useTranslation();
  return (
    <Card tone="yellow">
      <Status glyph={Signpost} tone="yellow" label={t('progress.step.title')} />
      <Text variant="subheading">{title}</Text>
      <Text>{reason}</Text>
      {children}
    </Card>
  );
}

export function DoctorStepCard({ week }: { week: DateRange }) {
  const { t } = useTranslation();
  const openSheet = useOpenSheet();
  const scope = { from: baselineOf(week).from, to: useToday() };
  return (
    <StepFrame {...t('progress.step.doctor', { returnObjects: true })}>
      <Button
        small
        label={t('report.title')}
        onPress={() => openSheet(<ReportSheet scope={scope} />)}
      />
    </StepFrame>
  );
}

export function StepCard({ step, isAccepted }: { step: WeeklyStep | null; isAccepted: boolean }) {
  const { t } = useTranslation();
  const texts = useStepTexts(step);
  const accept = useCommand(({ progress }, chosen: WeeklyStep) => progress.accept(chosen));
  return (
    <StepFrame {...texts}>
      {step && (
        <Stack aria-live="polite">
          {isAccepted ? (
            <Status glyph={Check} tone="green" label={t('progress.step.accepted')} />
          ) : (
            <Button small label={t('progress.step.accept')} onPress={() => accept.mutate(step)} />
          )}
        </Stack>
      )}
    </StepFrame>
  );
}
