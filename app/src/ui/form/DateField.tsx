import type { CalendarDate } from '@abt/core';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { useController, type FieldValues } from 'react-hook-form';
import { useWindowDimensions } from 'react-native';
import { useFormat } from '../../i18n/useFormat';
import { Icon } from '../Icon';
import { useOpenSheet } from '../overlay/sheets';
import { Text } from '../Text';
import { useTheme } from '../theme';
import { Touchable } from '../Touchable';
import { CalendarSheet } from './CalendarSheet';
import type { Controlled } from './control';
import { Field, useFieldBox } from './Field';

/** In a narrower window, half its width does not hold both the icon and a date at normal size. */
const MIN_WINDOW_WIDTH_FOR_ICON = 360;

/** Any date up to today. */
export function DateField<Values extends FieldValues>({
  control,
  name,
  label,
  hint,
}: Controlled<Values, CalendarDate>) {
  const { field, fieldState } = useController({ control, name });
  const openSheet = useOpenSheet();
  const text = useFormat().day(field.value);
  const hasIcon = useWindowDimensions().width / useTheme().textScale >= MIN_WINDOW_WIDTH_FOR_ICON;
  return (
    <Field label={label} hint={hint} error={fieldState.error?.message}>
      <Touchable
        aria-label={`${label}, ${text}`}
        onPress={() =>
          openSheet(<CalendarSheet title={label} date={field.value} onPick={field.onChange} />)
        }
        style={useFieldBox(fieldState)}
      >
        {hasIcon && <Icon glyph={CalendarDays} size={20} color="muted" />}
        <Text variant="label" numberOfLines={1} adjustsFontSizeToFit>
          {text}
        </Text>
      </Touchable>
    </Field>
  );
}
