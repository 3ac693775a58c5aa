import type { LucideIcon } from 'lucide-react-native';
import { memo } from 'react';
import { View } from 'react-native';
import { useTheme, type ColorName, type ToneName } from './theme';

export type Glyph = LucideIcon;

interface Props {
  glyph: Glyph;
  size?: number;
  color?: ColorName;
  tone?: ToneName;
}

/** Decoration: the text beside it carries the meaning. Memoized, so recycled rows keep their SVG. */
export const Icon = memo(function Icon({ glyph: Drawing, size = 22, color = 'ink', tone }: Props) {
  const { colors, tones } = useTheme();
  return (
    <View aria-hidden>
      <Drawing
        size={size}
        color={tone ? tones[tone].text : colors[color]}
        strokeWidth={size < 18 ? 2.6 : 2}
      />
    </View>
  );
});

export function IconBadge({
  glyph,
  tone,
  size = 44,
}: {
  glyph: Glyph;
  tone: ToneName;
  size?: number;
}) {
  const { tones } = useTheme();
  return (
    <View
      style={{
        width: size,
        height: size,
        borderRadius: size / 2,
        backgroundColor: tones[tone].soft,
        alignItems: 'center',
        justifyContent: 'center',
      }}
    >
      <Icon glyph={glyph} tone={tone} size={size / 2} />
    </View>
  );
}
