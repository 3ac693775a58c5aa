import type { ActivityDay } from '@abt/core';
import { useTranslation } from 'react-i18next';
import { useCommand } from '../../data/useCommand';
import { useFormat } from '../../i18n/useFormat';
import { Button } from '../../ui/Button';
import { Notice } from '../../ui/Notice';
import { useSourceLabel } from '../entries/useSourceLabel';
import { useStepsFormat } from './useStepsFormat';

export function HigherCountNotice({ higher }: { higher: ActivityDay }) {
  const { t } = useTranslation();
  const format = useFormat();
  const source = useSourceLabel()(higher);
  const steps = useStepsFormat().text(higher.steps);
  const adopt = useCommand(({ activity }) => activity.setSteps(higher));
  return (
    <Notice title={format.day(higher.date)} message={t('activity.higher', { source, steps })}>
      <Button small label={t('activity.useHigher', { steps })} onPress={adopt.mutate} />
    </Notice>
  );
}
