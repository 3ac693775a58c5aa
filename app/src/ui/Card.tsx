import type { PropsWithChildren } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { radius, space, useTheme, type ToneName } from './theme';
import { Touchable } from './Touchable';

interface Props extends PropsWithChildren {
  tone?: ToneName;
  gap?: keyof typeof space;
  onPress?: () => void;
  style?: StyleProp<ViewStyle>;
}

export function Card({ tone, gap = 'sm', onPress, style, children }: Props) {
  const { colors, tones } = useTheme();
  const surface = [
    styles.card,
    {
      backgroundColor: tone ? tones[tone].soft : colors.card,
      gap: space[gap],
    },
    style,
  ];
  return onPress ? (
    <Touchable onPress={() => onPress()} style={surface}>
      {children}
    </Touchable>
  ) : (
    <View style={surface}>{children}</View>
  );
}

const styles = StyleSheet.create({ card: { borderRadius: radius.card, padding: space.lg } });
