import { Text as SvgText, type TextProps } from 'react-native-svg';
import { useTextStyle } from '../Text';
import { useTheme } from '../theme';

export function AxisText(props: TextProps) {
  const { fontFamily, fontSize } = useTextStyle('axis');
  return (
    <SvgText
      fontFamily={fontFamily}
      fontSize={fontSize}
      fill={useTheme().colors.muted}
      {...props}
    />
  );
}
