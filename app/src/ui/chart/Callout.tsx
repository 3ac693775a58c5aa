import { StyleSheet, View } from 'react-native';
import { Text } from '../Text';
import { radius, space, useTheme } from '../theme';

export interface Readout {
  x: number;
  /** Called on touch, so that a long chart formats nothing in advance. */
  describe: () => { value: string; detail: string };
}

/** Floats above the chart, where the finger does not cover it. */
export function Callout({ readout, at, within }: { readout: Readout; at: number; within: number }) {
  const { colors } = useTheme();
  const { value, detail } = readout.describe();
  return (
    <View style={styles.track}>
      <View style={{ flex: at }} />
      <View role="status" style={[styles.bubble, { backgroundColor: colors.ink }]}>
        <Text variant="label" color="ground">
          {value}
        </Text>
        <Text variant="note" color="ground">
          {detail}
        </Text>
      </View>
      <View style={{ flex: within - at }} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    position: 'absolute',
    bottom: '100%',
    left: 0,
    right: 0,
    flexDirection: 'row',
    pointerEvents: 'none',
  },
  bubble: {
    flexShrink: 1,
    borderRadius: radius.field,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
  },
});
