import { Text as NativeText, type TextProps } from 'react-native';
import { textVariants, useTheme, type ColorName, type TextVariant, type ToneName } from './theme';

interface Props extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  tone?: ToneName;
  align?: 'center' | 'right';
}

/** The theme's scale includes the phone's, so pair this with `allowFontScaling={false}`. */
export function useTextStyle(variant: TextVariant) {
  const { fontFamily, fontSize, lineHeight, maxScale } = textVariants[variant];
  const scale = Math.min(useTheme().textScale, maxScale);
  return { fontFamily, fontSize: fontSize * scale, lineHeight: lineHeight * scale };
}

export function Text({ variant = 'body', color = 'ink', tone, align, style, ...props }: Props) {
  const { colors, tones, isLargeText } = useTheme();
  const look = {
    color: tone ? tones[tone].text : colors[color],
    textAlign: align,
    flexShrink: 1,
    maxWidth: '100%',
  } as const;
  return (
    <NativeText
      allowFontScaling={false}
      android_hyphenationFrequency={isLargeText ? 'normal' : 'none'}
      style={[useTextStyle(variant), look, style]}
      {...props}
    />
  );
}
