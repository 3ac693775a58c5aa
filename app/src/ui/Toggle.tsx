import { MotiView } from 'moti';
import { StyleSheet, View } from 'react-native';
import { ListRow } from './List';
import { Row, Stack } from './Stack';
import { useTheme } from './theme';
import { Touchable } from './Touchable';

interface Props {
  label: string;
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
}

export function Toggle({ label, value, onChange, disabled }: Props) {
  const { colors } = useTheme();
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={value}
      disabled={disabled}
      onPress={() => onChange(!value)}
      style={styles.target}
    >
      <View style={[styles.track, { backgroundColor: value ? colors.accent : colors.outline }]}>
        <MotiView
          animate={{ translateX: value ? 20 : 0 }}
          transition={{ type: 'timing', duration: 140 }}
          style={[styles.thumb, { backgroundColor: colors.card }]}
        />
      </View>
    </Touchable>
  );
}

export function ToggleRow({ detail, ...toggle }: Props & { detail?: string }) {
  return (
    <Row gap="md">
      <Stack fill>
        <ListRow title={toggle.label} detail={detail} />
      </Stack>
      <Toggle {...toggle} />
    </Row>
  );
}

const styles = StyleSheet.create({
  target: { justifyContent: 'center' },
  track: { width: 50, height: 30, borderRadius: 15, padding: 3 },
  thumb: { width: 24, height: 24, borderRadius: 12 },
});
