import type { Reaction } from '@abt/core';
import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { useLanguage } from '../../i18n/useLanguage';
import { useShell } from '../../shell';
import { useToast } from '../../ui/overlay/Toast';
import { Touchable } from '../../ui/Touchable';
import { CompanionCard } from './CompanionCard';
import { useReaction } from './useReaction';

/** At once and on any screen, since the figure is often out of sight when a habit is checked. */
function useCheers() {
  const { t } = useTranslation();
  const language = useLanguage();
  const shell = useShell();
  const toast = useToast();
  const latest = useReaction();

  const cheer = useEffectEvent((reaction: Reaction) => {
    // A checkbox gives its own haptic.
    if (reaction.kind !== 'check') shell.haptic('success');
    if (reaction.kind !== 'milestone') return;
    const { streak, title } = reaction.habit;
    toast({ message: t('companion.milestone', { days: streak, title: title[language] }) });
  });
  useEffect(() => {
    if (latest) cheer(latest);
  }, [latest]);
}

export function TodayCompanion() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  useCheers();
  return (
    <Touchable
      accessibilityHint={t('companion.explain')}
      onPress={() => navigation.navigate('Companion')}
    >
      <CompanionCard />
    </Touchable>
  );
}
