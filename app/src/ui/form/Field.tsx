import type { PropsWithChildren } from 'react';
import type { ViewStyle } from 'react-native';
import { Stack } from '../Stack';
import { Text } from '../Text';
import { radius, space, useTheme } from '../theme';
import { useAlertOnIos } from '../useAlertOnIos';

export interface FieldTexts {
  label: string;
  hint?: string;
}

export function Field({
  label,
  hint,
  error,
  children,
}: PropsWithChildren<FieldTexts & { error?: string }>) {
  useAlertOnIos(error && `${label}. ${error}`);
  return (
    <Stack gap="xs">
      <Text variant="noteStrong" color="muted">
        {label}
      </Text>
      {children}
      {error ? (
        <Text role="alert" aria-live="polite" variant="noteStrong" color="danger">
          {error}
        </Text>
      ) : (
        hint !== undefined && (
          <Text variant="note" color="muted">
            {hint}
          </Text>
        )
      )}
    </Stack>
  );
}

/** The box around whatever takes a value. */
export function useFieldBox({
  invalid,
  focused,
}: {
  invalid?: boolean;
  focused?: boolean;
}): ViewStyle {
  const { colors } = useTheme();
  const restingColor = focused ? colors.accent : colors.outline;
  return {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    minHeight: 52,
    paddingHorizontal: focused || invalid ? space.md - 1 : space.md,
    borderRadius: radius.field,
    borderWidth: focused || invalid ? 2 : 1,
    borderColor: invalid ? colors.danger : restingColor,
    backgroundColor: colors.card,
  };
}
