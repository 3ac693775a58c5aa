import { memo } from 'react';
import { Icon, type Glyph } from './Icon';
import { Row } from './Stack';
import { Text } from './Text';
import { radius, space, useTheme, type ToneName } from './theme';

interface Props {
  label: string;
  /** Colour never speaks alone: each status has its own word and shape. */
  glyph: Glyph;
  tone: ToneName;
  pill?: boolean;
}

/** Memoized: a recycled table row often keeps its status. */
export const Status = memo(function Status({ label, glyph, tone, pill }: Props) {
  const { tones, isLargeText } = useTheme();
  const surface = {
    backgroundColor: tones[tone].soft,
    borderRadius: radius.pill,
    paddingHorizontal: space.gap,
    paddingVertical: space.xs,
  };
  return (
    <Row gap="xs" style={[{ maxWidth: '100%' }, pill && surface]}>
      <Icon glyph={glyph} tone={tone} size={isLargeText ? 20 : 14} />
      <Text variant="noteStrong" tone={tone}>
        {label}
      </Text>
    </Row>
  );
});
