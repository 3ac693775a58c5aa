import { Text as SvgText } from 'react-native-svg';
import { useTextStyle } from '../Text';
import { useTheme } from '../theme';

interface Props {
  x: number;
  y: number;
  textAnchor?: 'start' | 'middle' | 'end';
  children: string;
}

export function AxisText(props: Props) {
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
