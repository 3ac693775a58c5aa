import type { Mood } from '@abt/core';
import { MotiView } from 'moti';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useProfile } from '../../data/profile';
import { CompanionFigure } from '../../ui/companion/CompanionFigure';
import { useIsCovered } from '../../ui/overlay/Layer';
import { Quantity } from '../../ui/Quantity';
import { Stack } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { radius, space, useTheme, type ToneName } from '../../ui/theme';
import { useIsTopInSight } from '../../ui/topInSight';
import { useCompanionName, useCompanionState } from './queries';
import { useReaction } from './useReaction';

const TONES: Record<Mood, ToneName> = {
  waiting: 'violet',
  thriving: 'green',
  ok: 'yellow',
  tired: 'orange',
  unwell: 'grey',
  concerned: 'red',
};

/** It stands at the top of its screen. */
export function CompanionCard() {
  const { t } = useTranslation();
  const { tones, isLargeText } = useTheme();
  const { companionLook } = useProfile();
  const name = useCompanionName();
  const { mood, score, concern, nextStep } = useCompanionState();
  const isCovered = useIsCovered();
  const isTopInSight = useIsTopInSight();
  const isInSight = isTopInSight && !isCovered;
  const reaction = useReaction(isInSight);

  function sentence() {
    if (concern) return `${t(`companion.concern.${concern}`)} ${t('companion.step.measureAgain')}`;
    if (score === null) return t('companion.firstEntry');
    return t(`companion.step.${nextStep.kind}`, nextStep);
  }

  return (
    <MotiView
      animate={{ backgroundColor: tones[TONES[mood]].soft }}
      transition={{ type: 'timing', duration: 400 }}
      style={[styles.card, { flexDirection: isLargeText ? 'column' : 'row' }]}
    >
      <View testID={`companion-${mood}`}>
        <CompanionFigure
          mood={mood}
          look={companionLook}
          size={148}
          lively={isInSight}
          reaction={reaction}
        />
      </View>
      <Stack fill={!isLargeText} style={isLargeText && styles.wide}>
        {score !== null && (
          <Quantity size="hero" amounts={{ value: String(score), unit: t('companion.outOf') }} />
        )}
        <Text variant="subheading">{t(`companion.mood.${mood}`, { name })}</Text>
        <Text>{sentence()}</Text>
      </Stack>
    </MotiView>
  );
}

const styles = StyleSheet.create({
  card: {
    alignItems: 'center',
    gap: space.gap,
    paddingVertical: space.gap,
    paddingHorizontal: space.md,
    borderRadius: radius.card,
  },
  wide: { alignSelf: 'stretch', padding: space.xs },
});
