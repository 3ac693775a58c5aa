import { View, type ViewProps, type ViewStyle } from 'react-native';
import { space, useTheme } from './theme';

interface Props extends ViewProps {
  gap?: keyof typeof space;
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  /** Takes the room that its siblings leave. */
  fill?: boolean;
}

export function Stack({ gap, align, justify, fill, style, ...props }: Props) {
  const layout = { gap: gap && space[gap], alignItems: align, justifyContent: justify };
  return <View style={[layout, fill && { flex: 1 }, style]} {...props} />;
}

export function Row({ wrap, align = 'center', style, ...props }: Props & { wrap?: boolean }) {
  return (
    <Stack
      align={align}
      style={[{ flexDirection: 'row', flexWrap: wrap ? 'wrap' : 'nowrap' }, style]}
      {...props}
    />
  );
}

/** Equal columns, which stack when the text is large. */
export function Columns({ children }: { children: React.ReactNode[] }) {
  const { isLargeText } = useTheme();
  return (
    <Stack gap="gap" style={{ flexDirection: isLargeText ? 'column' : 'row' }}>
      {children.map((child, index) => (
        <Stack key={index} fill={!isLargeText}>
          {child}
        </Stack>
      ))}
    </Stack>
  );
}
