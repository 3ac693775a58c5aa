import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { PropsWithChildren } from 'react';
import { Card } from './Card';
import { Icon } from './Icon';
import { Row, Stack } from './Stack';
import { Text } from './Text';
import { useTheme } from './theme';
import { useAlertOnIos } from './useAlertOnIos';

const KINDS = {
  info: { tone: 'blue', glyph: Info },
  attention: { tone: 'yellow', glyph: TriangleAlert },
  error: { tone: 'red', glyph: TriangleAlert },
} as const;

interface Props extends PropsWithChildren {
  kind?: keyof typeof KINDS;
  title?: string;
  message: string;
}

/** Its children are the buttons that lead on. */
export function Notice({ kind = 'info', title, message, children }: Props) {
  const { tone, glyph } = KINDS[kind];
  const { isLargeText } = useTheme();
  useAlertOnIos(kind === 'error' ? message : undefined);
  return (
    <Card tone={tone}>
      <Stack
        gap={isLargeText ? 'xs' : 'gap'}
        style={{ flexDirection: isLargeText ? 'column' : 'row' }}
        role={kind === 'error' ? 'alert' : undefined}
        aria-live="polite"
      >
        <Icon glyph={glyph} tone={tone} size={isLargeText ? 28 : 20} />
        <Stack fill={!isLargeText}>
          {title !== undefined && <Text variant="label">{title}</Text>}
          <Text>{message}</Text>
        </Stack>
      </Stack>
      {children ? (
        <Row wrap gap="sm" justify="flex-end">
          {children}
        </Row>
      ) : null}
    </Card>
  );
}
