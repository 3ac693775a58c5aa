import { View } from 'react-native';
import { radius, useTheme } from './theme';

const BAR = { height: 8, borderRadius: radius.pill };

/** `share` runs from 0 to 1. */
export function ProgressBar({ label, share }: { label: string; share: number }) {
  const { colors } = useTheme();
  const percent = Math.round(share * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[BAR, { backgroundColor: colors.line }]}
    >
      <View style={[BAR, { width: `${percent}%`, backgroundColor: colors.accent }]} />
    </View>
  );
}
