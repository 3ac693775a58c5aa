import { habitTitle, type HabitSuggestion, type SuggestionReason } from '@abt/core';
import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { useProfile } from '../../data/profile';
import { useCommand } from '../../data/useCommand';
import { useFormat } from '../../i18n/useFormat';
import { useLanguage } from '../../i18n/useLanguage';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { CompanionFigure } from '../../ui/companion/CompanionFigure';
import { Row, Stack } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { space, useTheme } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import { useCompanionState } from '../companion/queries';
import { useAdopt } from './commands';
import { HabitBadge } from './HabitBadge';

function useReasonText(reason: SuggestionReason): string | null {
  const { t } = useTranslation();
  const format = useFormat();
  switch (reason.kind) {
    case 'fewSteps':
      return t('habits.reason.fewSteps', {
        steps: format.number(reason.steps),
        goal: format.number(reason.goal),
      });
    case 'shortSleep':
    case 'longSleep':
      return t(`habits.reason.${reason.kind}`, {
        duration: format.text(format.duration(reason.asleepMin)),
      });
    case 'raisedPressure':
      return t('habits.reason.raisedPressure', reason);
    case 'bmiAbove':
    case 'bmiBelow':
      return t(`habits.reason.${reason.kind}`, { bmi: format.number(reason.bmi, 1) });
    case 'starter':
      return null;
  }
}

interface Props {
  suggestion: HabitSuggestion;
  /** The companion presents the first one. */
  isFirst: boolean;
}

export function SuggestionCard({ suggestion: { habit, target, reason }, isFirst }: Props) {
  const { t } = useTranslation();
  const { isLargeText } = useTheme();
  const { companionLook } = useProfile();
  const { concern } = useCompanionState();
  const navigation = useNavigation();
  const language = useLanguage();
  const format = useFormat();
  const why = useReasonText(reason);
  const adopt = useAdopt(habit.id, target);
  const dismiss = useCommand(({ habits }) => habits.dismissSuggestion(habit.id));
  const title = habitTitle(habit, target ?? null)[language];
  const picture = isFirst ? (
    <CompanionFigure mood={concern ? 'concerned' : 'ok'} look={companionLook} size={80} />
  ) : (
    <HabitBadge id={habit.id} category={habit.category} />
  );

  return (
    <Card tone={isFirst ? 'yellow' : undefined} style={{ paddingVertical: space.md }}>
      <Stack role="group" aria-label={t('habits.suggestion', { title })} gap="xs">
        <Touchable onPress={() => navigation.navigate('Habit', { habitId: habit.id, target })}>
          <Row gap="md">
            {!isLargeText && picture}
            <Stack fill>
              <Text variant="note" color="muted">
                {format.facts(
                  t(why === null ? 'habits.easyStart' : 'habits.suggested'),
                  habit.minutes !== undefined && format.text(format.duration(habit.minutes)),
                )}
              </Text>
              <Text variant="label">{title}</Text>
              <Text variant="note">{why ?? habit.texts[language].purpose}</Text>
            </Stack>
          </Row>
        </Touchable>
        <Row wrap justify="flex-end">
          <Button small variant="plain" label={t('habits.dismiss')} onPress={dismiss.mutate} />
          <Button
            small
            glyph={Plus}
            variant={isFirst ? 'primary' : 'secondary'}
            label={t('habits.accept')}
            onPress={adopt}
          />
        </Row>
      </Stack>
    </Card>
  );
}
