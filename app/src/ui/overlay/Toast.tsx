import { MotiView } from 'moti';
import { createContext, use, useEffect, useState, type PropsWithChildren } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { requiredContext } from '../requiredContext';
import { Text } from '../Text';
import { MAX_CONTENT_WIDTH, radius, space, useTheme } from '../theme';
import { Touchable } from '../Touchable';
import { useIsCovered } from './Layer';

interface Toast {
  message: string;
  action?: { label: string; onPress: () => void };
}

const [ToastContext, useToast] = requiredContext<(toast: Toast | null) => void>('ToastHost');
export { useToast };

const CurrentToastContext = createContext<Toast | null>(null);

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

/** Holds the toast and its timeout. The screen or sheet in front draws it, in a `ToastOutlet`. */
export function ToastHost({ children }: PropsWithChildren) {
  const [latestToast, setToast] = useState<Toast | null>(null);
  const [isDeferred, setDeferred] = useState(false);
  const toast = isDeferred ? null : latestToast;

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const leastMs = toast.action ? SHOWN_WITH_ACTION_MS : SHOWN_MS;
    const readingMs = toast.message.length * SHOWN_PER_LETTER_MS;
    // The timer can fire after a newer toast is set but before it is rendered.
    const hideToast = () => setToast((current) => (current === toast ? null : current));
    const timer = setTimeout(hideToast, Math.max(leastMs, readingMs));
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <ToastContext value={setToast}>
      <SetDeferredContext value={setDeferred}>
        <CurrentToastContext value={toast}>{children}</CurrentToastContext>
      </SetDeferredContext>
    </ToastContext>
  );
}

/** Draws the toast unless its layer is covered. `position` must keep it clear of the main action. */
export function ToastOutlet({ position }: { position: { top: number } | { bottom: number } }) {
  const { colors } = useTheme();
  const setToast = useToast();
  const toast = use(CurrentToastContext);
  const isCovered = useIsCovered();
  if (!toast || isCovered) return null;

  const runAction = () => {
    setToast(null);
    toast.action?.onPress();
  };

  return (
    <View style={[styles.container, position, { pointerEvents: toast.action ? 'auto' : 'none' }]}>
      <MotiView
        role="status"
        from={{ translateY: 6 }}
        animate={{ translateY: 0 }}
        transition={{ type: 'timing', duration: 160 }}
        style={[styles.toast, { backgroundColor: colors.ink }]}
      >
        <Text color="ground" style={styles.message}>
          {toast.message}
        </Text>
        {toast.action && (
          <Touchable onPress={runAction} style={styles.action}>
            <Text variant="label" color="ground">
              {toast.action.label}
            </Text>
          </Touchable>
        )}
      </MotiView>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { position: 'absolute', left: space.lg, right: space.lg, alignItems: 'center' },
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
  action: { justifyContent: 'center', paddingHorizontal: space.lg, paddingVertical: space.md },
});
