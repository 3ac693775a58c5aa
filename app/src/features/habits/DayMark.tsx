import type { CalendarDate, HabitDay } from '@abt/core';
import Check from 'lucide-react-native/icons/check';
import Minus from 'lucide-react-native/icons/minus';
import Pause from 'lucide-react-native/icons/pause';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { Icon, type Glyph } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { useTheme, type ColorName } from '../../ui/theme';

export type DayState = 'done' | 'extra' | 'open' | 'missed' | 'paused' | 'dayOff' | 'blank';

export function dayState({ date, kind, method }: HabitDay, today: CalendarDate): DayState {
  if (method !== null) return kind === 'due' ? 'done' : 'extra';
  if (kind === 'notAdopted' || date > today) return 'blank';
  if (kind !== 'due') return kind;
  return date === today ? 'open' : 'missed';
}

interface Look {
  ink: ColorName;
  glyph?: Glyph;
  surface?: ViewStyle;
}

function useLook(state: DayState): Look {
  const { colors, tones } = useTheme();
  const ring = { borderWidth: 2, borderColor: colors.outline };
  const looks: Record<DayState, Look> = {
    done: { ink: 'onAccent', glyph: Check, surface: { backgroundColor: colors.accent } },
    extra: {
      ink: 'accent',
      glyph: Check,
      surface: { borderWidth: 1, borderColor: colors.accent, backgroundColor: tones.green.soft },
    },
    open: { ink: 'ink', surface: ring },
    missed: { ink: 'ink', surface: { backgroundColor: colors.line } },
    paused: {
      ink: 'muted',
      glyph: Pause,
      surface: { ...ring, borderWidth: 1, borderStyle: 'dashed' },
    },
    dayOff: { ink: 'muted', glyph: Minus },
    blank: { ink: 'muted' },
  };
  return looks[state];
}

interface Props {
  state: DayState;
  /** Takes the place of the state's picture. */
  text?: string;
  size?: number;
}

/** Decoration: the control around it names the day and its state. */
export function DayMark({ state, text, size = 32 }: Props) {
  const { colors } = useTheme();
  const { ink, glyph, surface } = useLook(state);
  const picture = glyph ? (
    <Icon glyph={glyph} color={ink} size={size / 2} />
  ) : (
    state === 'blank' && <View style={[styles.dot, { backgroundColor: colors.line }]} />
  );
  return (
    <View
      aria-hidden
      style={[styles.mark, { width: size, height: size, borderRadius: size / 2 }, surface]}
    >
      {text === undefined ? (
        picture
      ) : (
        <Text variant="axis" color={ink}>
          {text}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  mark: { alignItems: 'center', justifyContent: 'center' },
  dot: { width: 6, height: 6, borderRadius: 3 },
});
