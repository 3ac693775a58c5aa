import { useState, type Ref } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import { Text, useTextStyle } from '../Text';
import { space, useTheme } from '../theme';
import { useFieldBox } from './Field';

export interface InputProps extends TextInputProps {
  ref?: Ref<TextInput>;
  label: string;
  unit?: string;
  invalid?: boolean;
}

export function Input({ label, unit, invalid, onFocus, onBlur, ...props }: InputProps) {
  const { colors, scheme } = useTheme();
  const [focused, setFocused] = useState(false);
  const takesNumber = props.inputMode === 'numeric' || props.inputMode === 'decimal';
  const { fontFamily, fontSize } = useTextStyle(takesNumber ? 'heading' : 'body');
  return (
    <View style={useFieldBox({ invalid, focused })}>
      <TextInput
        aria-label={unit === undefined ? label : `${label}, ${unit}`}
        aria-invalid={invalid}
        allowFontScaling={false}
        keyboardAppearance={scheme}
        placeholderTextColor={colors.outline}
        // Else iOS leaves a field of several lines under the keyboard.
        scrollEnabled={false}
        selectTextOnFocus={takesNumber}
        onFocus={(event) => {
          setFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setFocused(false);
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
