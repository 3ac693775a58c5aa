import { useImperativeHandle, useRef, useState, type Ref } from 'react';
import { Platform, StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import { Text, useTextStyle } from '../Text';
import { space, useTheme } from '../theme';
import { useFieldBox } from './Field';

export interface InputProps extends TextInputProps {
  ref?: Ref<TextInput | null>;
  label: string;
  unit?: string;
  invalid?: boolean;
}

export function Input({ ref, label, unit, invalid, onFocus, onBlur, ...props }: InputProps) {
  const { colors, scheme } = useTheme();
  const input = useRef<TextInput>(null);
  useImperativeHandle<TextInput | null, TextInput | null>(ref, () => input.current, []);
  const [textAtFocus, setTextAtFocus] = useState<string | null>(null);
  const text = props.value ?? '';
  const takesNumber = props.inputMode === 'numeric' || props.inputMode === 'decimal';
  // Typing replaces a number. Selecting comes late, and in an empty field would take the first digit.
  const selectsOnFocus = takesNumber && (textAtFocus ?? text) !== '';
  const { fontFamily, fontSize } = useTextStyle(takesNumber ? 'heading' : 'body');
  return (
    <View style={useFieldBox({ invalid, focused: textAtFocus !== null })}>
      <TextInput
        ref={input}
        aria-label={unit === undefined ? label : `${label}, ${unit}`}
        aria-invalid={invalid}
        allowFontScaling={false}
        keyboardAppearance={scheme}
        placeholderTextColor={colors.outline}
        // Else iOS leaves a field of several lines under the keyboard.
        scrollEnabled={false}
        selectTextOnFocus={selectsOnFocus}
        onFocus={(event) => {
          setTextAtFocus(text);
          // On iOS, `selectTextOnFocus` applies neither to a tap nor to `autoFocus`.
          if (selectsOnFocus && Platform.OS === 'ios') input.current?.setSelection(0, text.length);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setTextAtFocus(null);
          onBlur?.(event);
        }}
        style={[styles.input, { fontFamily, fontSize, color: colors.ink }]}
        {...props}
      />
      {unit !== undefined && (
        <Text aria-hidden variant="noteStrong" color="muted" style={styles.unit}>
          {unit}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  // The box shows the focus.
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 48,
    paddingVertical: space.sm,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  unit: { flexShrink: 0 },
});
