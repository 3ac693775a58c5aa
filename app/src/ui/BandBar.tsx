import { clamp } from '@abt/core';
import { StyleSheet, View } from 'react-native';
import { useTheme } from './theme';

interface Props {
  /** Drawn in proportion to their sizes. */
  bands: readonly { size: number; color: string }[];
  /** From 0 to 1. */
  marker?: number;
}

/** Decoration: the text beside it says the same. */
export function BandBar({ bands, marker }: Props) {
  const { colors } = useTheme();
  return (
    <View aria-hidden style={styles.frame}>
      <View style={styles.bar}>
        {bands.map(
          ({ size, color }, index) =>
            size > 0 && <View key={index} style={{ flex: size * 1000, backgroundColor: color }} />,
        )}
      </View>
      {marker !== undefined && (
        <View
          style={[
            styles.marker,
            {
              left: `${clamp(marker * 100, { min: 3, max: 97 })}%`,
              backgroundColor: colors.ink,
              borderColor: colors.card,
            },
          ]}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { height: 14, justifyContent: 'center' },
  bar: { flexDirection: 'row', gap: 2, height: 8, borderRadius: 4, overflow: 'hidden' },
  marker: {
    position: 'absolute',
    width: 14,
    height: 14,
    marginLeft: -7,
    borderRadius: 7,
    borderWidth: 2.5,
  },
});
