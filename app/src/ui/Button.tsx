import { ActivityIndicator, StyleSheet } from 'react-native';
import { Icon, type Glyph } from './Icon';
import { Text } from './Text';
import { MIN_TOUCH, space, useTheme, type ColorName } from './theme';
import { Touchable } from './Touchable';

interface Look {
  text: ColorName;
  fill?: ColorName;
  border?: ColorName;
}

const LOOKS = {
  primary: { text: 'onAccent', fill: 'accent' },
  secondary: { text: 'accent', border: 'accent' },
  plain: { text: 'accent' },
  quiet: { text: 'ink' },
  destructive: { text: 'onCritical', fill: 'critical' },
  plainDestructive: { text: 'danger' },
  onCritical: { text: 'critical', fill: 'onCritical' },
  secondaryOnCritical: { text: 'onCritical', border: 'onCritical' },
} satisfies Record<string, Look>;

interface Props {
  label: string;
  onPress: () => void;
  variant?: keyof typeof LOOKS;
  disabled?: boolean;
}

function useSurface({ fill, border }: Look) {
  const { colors } = useTheme();
  return {
    backgroundColor: fill && colors[fill],
    borderColor: border && colors[border],
    borderWidth: border && 1.5,
  };
}

export function Button({
  label,
  onPress,
  glyph,
  variant = 'primary',
  small,
  busy,
  disabled,
}: Props & { glyph?: Glyph; small?: boolean; busy?: boolean }) {
  const { colors, isLargeText } = useTheme();
  const look = LOOKS[variant];
  return (
    <Touchable
      onPress={() => onPress()}
      disabled={disabled || busy}
      aria-busy={busy}
      style={[styles.button, !small && styles.large, useSurface(look)]}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={colors[look.text]} />
      ) : (
        // A large label wraps, which would leave the icon alone at the edge.
        glyph && !isLargeText && <Icon glyph={glyph} color={look.text} size={20} />
      )}
      <Text variant={small ? 'label' : 'subheading'} color={look.text} align="center">
        {label}
      </Text>
    </Touchable>
  );
}

export function IconButton({
  label,
  onPress,
  glyph,
  variant = 'quiet',
  disabled,
}: Props & { glyph: Glyph }) {
  const look = LOOKS[variant];
  return (
    <Touchable
      aria-label={label}
      onPress={() => onPress()}
      disabled={disabled}
      style={[styles.round, useSurface(look)]}
    >
      <Icon glyph={glyph} color={look.text} size={24} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    maxWidth: '100%',
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderRadius: 26,
  },
  large: { minHeight: 52 },
  round: { alignItems: 'center', justifyContent: 'center', borderRadius: MIN_TOUCH / 2 },
});
