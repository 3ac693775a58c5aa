import { MINUTE_MS } from '@abt/core';
import { useSuspenseQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useEngine } from '../../data/engine';
import { useProfile } from '../../data/profile';

/** A concern ends after 24 hours without any record changing, hence the interval. */
export function useCompanionState() {
  const { companion } = useEngine();
  return useSuspenseQuery({
    queryKey: ['companion'],
    queryFn: companion.state,
    refetchInterval: 10 * MINUTE_MS,
  }).data;
}

export function useCompanionName(): string {
  const { t } = useTranslation();
  return useProfile().companionName ?? t('companion.defaultName');
}
