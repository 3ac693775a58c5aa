import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { MIN_TOUCH } from './theme';

interface Props extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
}

/** Large enough for a thumb, and shows that it is pressed. */
export function Touchable({ style, role = 'button', ...props }: Props) {
  return (
    <Pressable
      role={role}
      style={({ pressed }) => [
        { minHeight: MIN_TOUCH, minWidth: MIN_TOUCH },
        style,
        pressed && { opacity: 0.65 },
        props.disabled && { opacity: 0.4 },
      ]}
      {...props}
    />
  );
}
