import type { SleepPart, SleepStages } from '@abt/core';
import { useTranslation } from 'react-i18next';
import { BandBar } from '../../ui/BandBar';
import { KeyEntry } from '../../ui/chart/ChartKey';
import { useTheme } from '../../ui/theme';

export const STAGES = ['deep', 'light', 'awake'] as const;

export function usePartColors(): Record<SleepPart, string> {
  const { colors, tones } = useTheme();
  return {
    deep: colors.deepSleep,
    light: colors.lightSleep,
    plain: colors.plainSleep,
    naps: tones.blue.mark,
    awake: colors.awake,
  };
}

export function StageBar({ stages }: { stages: SleepStages | null }) {
  const colors = usePartColors();
  const bands = stages
    ? STAGES.map((stage) => ({ size: stages[`${stage}Min`], color: colors[stage] }))
    : [{ size: 1, color: colors.plain }];
  return <BandBar bands={bands} />;
}

export function PartLabel({ part }: { part: SleepPart }) {
  const { t } = useTranslation();
  return <KeyEntry color={usePartColors()[part]} label={t(`sleep.parts.${part}`)} />;
}
