import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import { Row } from '../Stack';
import { Text } from '../Text';
import { space, useTheme } from '../theme';

const SHAPES = {
  box: { width: 10, height: 10, borderRadius: 3 },
  dot: { width: 8, height: 8, borderRadius: 4 },
  line: { width: 14, height: 3, borderRadius: 2 },
  dashes: { width: 6, height: 1.5 },
};

interface Props {
  label: string;
  shape?: keyof typeof SHAPES;
  color?: string;
  opacity?: number;
}

export function KeyEntry({ label, shape = 'box', color, opacity }: Props) {
  const { colors } = useTheme();
  const mark = (
    <View style={[SHAPES[shape], { backgroundColor: color ?? colors.muted, opacity }]} />
  );
  return (
    <Row gap="xs">
      {mark}
      {shape === 'dashes' && mark}
      <Text variant="note" color="muted">
        {label}
      </Text>
    </Row>
  );
}

/** Names a chart's marks below it, where no label can cover data. */
export function ChartKey({ children }: PropsWithChildren) {
  return (
    <Row aria-hidden wrap style={{ columnGap: space.md }}>
      {children}
    </Row>
  );
}
