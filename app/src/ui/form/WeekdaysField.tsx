import { useState } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { useWeekdays, WEEKDAYS } from '../../i18n/useWeekdays';
import { Row } from '../Stack';
import { Text } from '../Text';
import { MIN_TOUCH, radius, space, useTheme } from '../theme';
import { Touchable } from '../Touchable';
import type { Controlled } from './control';
import { Field } from './Field';

/** Its value is ISO weekdays, Monday first. */
export function WeekdaysField<Values extends FieldValues>({
  control,
  name,
  label,
  hint,
}: Controlled<Values, number[]>) {
  const { colors, isLargeText } = useTheme();
  const weekdays = useWeekdays();
  const { field, fieldState } = useController({ control, name });
  const chosen: number[] = field.value;
  const toggle = (tapped: number) =>
    field.onChange(WEEKDAYS.filter((day) => chosen.includes(day) !== (day === tapped)));
  const [fitsOneLine, setFitsOneLine] = useState(true);
  const flexBasis = fitsOneLine && !isLargeText ? '14.28%' : '25%';

  return (
    <Field label={label} hint={hint} error={fieldState.error?.message}>
      <Row
        wrap
        role="group"
        aria-label={label}
        onLayout={({ nativeEvent }) => setFitsOneLine(nativeEvent.layout.width > 7 * MIN_TOUCH)}
        style={styles.days}
      >
        {WEEKDAYS.map((day) => {
          const isChosen = chosen.includes(day);
          const surface = {
            backgroundColor: isChosen ? colors.accent : colors.card,
            borderColor: isChosen ? colors.accent : colors.outline,
          };
          return (
            <Touchable
              key={day}
              role="checkbox"
              aria-label={weekdays.name(day, 'longWeekday')}
              aria-checked={isChosen}
              onPress={() => toggle(day)}
              style={{ flexBasis, padding: GUTTER }}
            >
              <View style={[styles.day, surface]}>
                <Text variant="noteStrong" color={isChosen ? 'onAccent' : 'ink'}>
                  {weekdays.name(day, 'weekday')}
                </Text>
              </View>
            </Touchable>
          );
        })}
      </Row>
    </Field>
  );
}

const GUTTER = space.xs / 2;

const styles = StyleSheet.create({
  days: { margin: -GUTTER },
  day: {
    minHeight: 48,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderRadius: radius.field,
  },
});
