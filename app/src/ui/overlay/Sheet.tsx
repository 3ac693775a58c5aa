import X from 'lucide-react-native/icons/x';
import { MotiView } from 'moti';
import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '../Button';
import { Row } from '../Stack';
import { Text } from '../Text';
import { MAX_CONTENT_WIDTH, space, useTheme } from '../theme';
import { useBackButton } from '../useBackButton';
import { useIsShortWindow } from '../useIsShortWindow';
import { useCloseSheet } from './sheets';
import { ToastOutlet } from './Toast';

interface Props extends PropsWithChildren {
  title: string;
  /** Stays above the keyboard. */
  footer?: ReactNode;
  /** Replaces closing when the user taps outside, the cross or the back button. */
  onDismiss?: () => void;
}

const ENTRANCE = { type: 'timing', duration: 180 } as const;

export function Sheet({ title, footer, onDismiss, children }: Props) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const close = useCloseSheet();
  const dismiss = onDismiss ?? close;
  useBackButton(dismiss);
  // In a short window, a fixed footer and the keyboard would leave no room for a field.
  const isFooterFixed = !useIsShortWindow();
  const paddingBottom = Math.max(insets.bottom, space.lg);

  return (
    <KeyboardAvoidingView
      behavior="padding"
      // The keyboard covers the home bar, so the room kept for that may go under it.
      keyboardVerticalOffset={space.lg - paddingBottom}
      style={[
        styles.window,
        { paddingTop: insets.top + space.sm, paddingLeft: insets.left, paddingRight: insets.right },
      ]}
    >
      <MotiView
        from={{ opacity: 0 }}
        animate={{ opacity: 1 }}
        transition={ENTRANCE}
        style={StyleSheet.absoluteFill}
      >
        <Pressable
          aria-hidden
          tabIndex={-1}
          onPress={() => dismiss()}
          style={{ flex: 1, backgroundColor: colors.scrim }}
        />
      </MotiView>
      <MotiView
        role="dialog"
        aria-modal
        aria-label={title}
        onAccessibilityEscape={dismiss}
        from={{ translateY: 60 }}
        animate={{ translateY: 0 }}
        transition={ENTRANCE}
        style={[
          styles.sheet,
          {
            backgroundColor: colors.ground,
            borderColor: colors.line,
            paddingBottom,
          },
        ]}
      >
        <Row justify="space-between" style={styles.header}>
          <Text role="heading" variant="heading">
            {title}
          </Text>
          <IconButton glyph={X} label={t('common.close')} onPress={dismiss} />
        </Row>
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
          {children}
          {!isFooterFixed && footer}
        </ScrollView>
        {isFooterFixed && footer ? <View style={styles.footer}>{footer}</View> : null}
      </MotiView>
      <ToastOutlet position={{ top: insets.top + space.lg }} />
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  window: { flex: 1, justifyContent: 'flex-end', overflow: 'hidden' },
  sheet: {
    flexShrink: 1,
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    alignSelf: 'center',
    borderTopWidth: 1,
    borderTopLeftRadius: 28,
    borderTopRightRadius: 28,
  },
  header: { paddingLeft: space.lg, padding: space.sm, paddingTop: space.md },
  content: { paddingHorizontal: space.lg, paddingBottom: space.xs, gap: space.md },
  footer: { paddingHorizontal: space.lg, paddingTop: space.md, gap: space.sm },
});
