import type { Reaction } from '@abt/core';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { useLanguage } from '../../i18n/useLanguage';
import { useShell } from '../../shell';
import { useToast } from '../../ui/overlay/Toast';
import { useReaction } from './useReaction';

/** The haptic and the toast of a reaction, on any screen: the figure is often out of sight. */
export function Cheers() {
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
  return null;
}
