import { clamp } from '@abt/core';
import { View } from 'react-native';
import { BandBar } from './BandBar';
import { useTheme } from './theme';

interface Props {
  /** From 0 to 1. */
  share: number;
  color?: string;
  /** Names it for screen readers. Leave it out where the text beside it says the same. */
  label?: string;
}

export function ProgressBar({ share, color, label }: Props) {
  const { colors } = useTheme();
  const done = clamp(share, { min: 0, max: 1 });
  const bar = (
    <BandBar
      bands={[
        { size: done, color: color ?? colors.accent },
        { size: 1 - done, color: colors.line },
      ]}
    />
  );
  if (label === undefined) return bar;
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(done * 100)}
    >
      {bar}
    </View>
  );
}
