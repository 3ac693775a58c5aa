import { MotiView } from 'moti';
import { useEffect, useState, type PropsWithChildren } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { requiredContext } from '../requiredContext';
import { Text } from '../Text';
import { MAX_CONTENT_WIDTH, radius, space, useTheme } from '../theme';
import { Touchable } from '../Touchable';

interface Toast {
  message: string;
  action?: { label: string; onPress: () => void };
}

const [ToastContext, useToast] = requiredContext<(toast: Toast | null) => void>('ToastHost');
export { useToast };

const [SetDeferredContext, useSetDeferred] =
  requiredContext<(isDeferred: boolean) => void>('ToastHost');

/** While the caller is mounted, no toast covers it. The latest one shows afterwards. */
export function useDeferToasts() {
  const setDeferred = useSetDeferred();
  useEffect(() => {
    setDeferred(true);
    return () => setDeferred(false);
  }, [setDeferred]);
}

const SHOWN_MS = 4000;
const SHOWN_PER_LETTER_MS = 70;
const SHOWN_WITH_ACTION_MS = 10_000;
const BOTTOM_OFFSET = 84;
/** Clears a main action whose label wraps to two lines at 200 % text. */
const LARGE_TEXT_BOTTOM_OFFSET = 124;

export function ToastHost({ children }: PropsWithChildren) {
  const { colors, isLargeText } = useTheme();
  const insets = useSafeAreaInsets();
  const [latestToast, setToast] = useState<Toast | null>(null);
  const [isDeferred, setDeferred] = useState(false);
  const toast = isDeferred ? null : latestToast;

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const leastMs = toast.action ? SHOWN_WITH_ACTION_MS : SHOWN_MS;
    const readingMs = toast.message.length * SHOWN_PER_LETTER_MS;
    const timer = setTimeout(() => setToast(null), Math.max(leastMs, readingMs));
    return () => clearTimeout(timer);
  }, [toast]);

  const act = () => {
    setToast(null);
    toast?.action?.onPress();
  };

  return (
    <ToastContext value={setToast}>
      <SetDeferredContext value={setDeferred}>{children}</SetDeferredContext>
      {toast && (
        <View
          style={[
            styles.container,
            {
              bottom: insets.bottom + (isLargeText ? LARGE_TEXT_BOTTOM_OFFSET : BOTTOM_OFFSET),
              left: insets.left + space.lg,
              right: insets.right + space.lg,
              pointerEvents: toast.action ? 'auto' : 'none',
            },
          ]}
        >
          <MotiView
            role="status"
            from={{ translateY: 12 }}
            animate={{ translateY: 0 }}
            transition={{ type: 'timing', duration: 160 }}
            style={[styles.toast, { backgroundColor: colors.ink }]}
          >
            <Text color="ground" style={styles.message}>
              {toast.message}
            </Text>
            {toast.action && (
              <Touchable onPress={act} style={styles.action}>
                <Text variant="label" color="ground">
                  {toast.action.label}
                </Text>
              </Touchable>
            )}
          </MotiView>
        </View>
      )}
    </ToastContext>
  );
}

const styles = StyleSheet.create({
  container: { position: 'absolute', alignItems: 'center' },
  toast: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    borderRadius: radius.field,
  },
  message: { paddingHorizontal: space.lg, paddingVertical: space.md },
  action: { justifyContent: 'center', paddingHorizontal: space.lg },
});
