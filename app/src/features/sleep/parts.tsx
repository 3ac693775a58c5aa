import type { SleepPart, SleepStages } from '@abt/core';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { BandBar } from '../../ui/BandBar';
import { Row } from '../../ui/Stack';
import { Text } from '../../ui/Text';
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

export function Key({ color, label }: { color: string; label: string }) {
  return (
    <Row gap="xs">
      <View style={{ width: 10, height: 10, borderRadius: 3, backgroundColor: color }} />
      <Text variant="note" color="muted">
        {label}
      </Text>
    </Row>
  );
}

export function PartLabel({ part }: { part: SleepPart }) {
  const { t } = useTranslation();
  return <Key color={usePartColors()[part]} label={t(`sleep.parts.${part}`)} />;
}
