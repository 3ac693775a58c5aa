import type { PropsWithChildren } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from './Card';
import { IconBadge, type Glyph } from './Icon';
import { Text } from './Text';
import { space, useTheme, type ToneName } from './theme';
import { useIsShortWindow } from './useIsShortWindow';

interface Props extends PropsWithChildren {
  glyph: Glyph;
  tone: ToneName;
  title: string;
  /** What will appear here, and how. */
  message: string;
}

export function EmptyState({ glyph, tone, title, message, children }: Props) {
  const isShortWindow = useIsShortWindow();
  // The icon and the extra padding would push the message and its button out of view.
  const isCompact = useTheme().isLargeText || isShortWindow;
  return (
    <Card gap="md" style={[styles.card, !isCompact && styles.extraPadding]}>
      {!isCompact && <IconBadge glyph={glyph} tone={tone} size={64} />}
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

const styles = StyleSheet.create({
  card: { alignItems: 'center' },
  extraPadding: { paddingHorizontal: space.xl, paddingVertical: 36 },
});
