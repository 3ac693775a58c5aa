import type { PropsWithChildren } from 'react';
import { Card } from './Card';
import { IconBadge, type Glyph } from './Icon';
import { Text } from './Text';
import { space, useTheme, type ToneName } from './theme';

interface Props extends PropsWithChildren {
  glyph: Glyph;
  tone: ToneName;
  title: string;
  /** What will appear here, and how. */
  message: string;
}

export function EmptyState({ glyph, tone, title, message, children }: Props) {
  const paddingHorizontal = useTheme().isLargeText ? space.lg : space.xl;
  return (
    <Card gap="md" style={{ alignItems: 'center', paddingHorizontal, paddingVertical: 36 }}>
      <IconBadge glyph={glyph} tone={tone} size={64} />
      <Text role="heading" variant="heading" align="center">
        {title}
      </Text>
      <Text color="muted" align="center">
        {message}
      </Text>
      {children}
    </Card>
  );
}
