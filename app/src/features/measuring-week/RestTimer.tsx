import { MINUTE_MS } from '@abt/core';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { useEngine } from '../../data/engine';
import { Text } from '../../ui/Text';
import { useTheme } from '../../ui/theme';

const SIZE = 180;
const STROKE = 10;
const RING = {
  cx: SIZE / 2,
  cy: SIZE / 2,
  r: (SIZE - STROKE) / 2,
  strokeWidth: STROKE,
  fill: 'none',
};
const CIRCUMFERENCE = 2 * Math.PI * RING.r;
const TICK_MS = 250;

/** Reads the clock at each tick, since timers stand still while the app is in the background. */
function useSecondsLeft(minutes: number, onEnd: () => void): number {
  const { time } = useEngine();
  const [secondsLeft, setSecondsLeft] = useState(minutes * 60);
  const end = useEffectEvent(onEnd);
  useEffect(() => {
    const endsAt = time.now() + minutes * MINUTE_MS;
    const timer = setInterval(() => {
      if (time.now() >= endsAt) end();
      else setSecondsLeft(Math.ceil((endsAt - time.now()) / 1000));
    }, TICK_MS);
    return () => clearInterval(timer);
  }, [time, minutes]);
  return secondsLeft;
}

export function RestTimer({ minutes, onEnd }: { minutes: number; onEnd: () => void }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const seconds = useSecondsLeft(minutes, onEnd);
  const time = `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
  return (
    <View
      accessible
      role="timer"
      aria-label={t('measuringWeek.sitting.left', { time })}
      style={styles.dial}
    >
      <View style={styles.ring}>
        <Svg width={SIZE} height={SIZE} aria-hidden>
          <Circle {...RING} stroke={colors.line} />
          <Circle
            {...RING}
            stroke={colors.accent}
            strokeLinecap="round"
            strokeDasharray={[(CIRCUMFERENCE * seconds) / (minutes * 60), CIRCUMFERENCE]}
          />
        </Svg>
      </View>
      <Text variant="hero" style={{ fontVariant: ['tabular-nums'] }}>
        {time}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  dial: { width: SIZE, height: SIZE, alignItems: 'center', justifyContent: 'center' },
  ring: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});
