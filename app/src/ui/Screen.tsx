import { TabBarLayoutContext } from '@react-navigation/bottom-tabs';
import { useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { use, useState, type PropsWithChildren, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from './Button';
import { useIsCovered } from './overlay/Layer';
import { ToastOutlet } from './overlay/Toast';
import { Row, Stack } from './Stack';
import { Text } from './Text';
import { MAX_CONTENT_WIDTH, space, useTheme } from './theme';
import { TopInSightContext } from './topInSight';

const FIRST_CARD_HEIGHT = 220;

interface Props extends PropsWithChildren {
  title: string;
  /** A small line above the title. */
  overline?: string;
  /** Icon buttons beside the title. */
  actions?: ReactNode;
  /** The main action. It stays within reach of the thumb and above the keyboard. */
  footer?: ReactNode;
  /** The first screen of a stack has no back arrow. */
  isRoot?: boolean;
  /** Off for a child that scrolls by itself. */
  scroll?: boolean;
}

export function Screen({
  title,
  overline,
  actions,
  footer,
  isRoot = false,
  scroll = true,
  children,
}: Props) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const isTab = use(TabBarLayoutContext) !== undefined;
  const hasBack = !isTab && !isRoot;
  const [isTopInSight, setTopInSight] = useState(true);
  const bottomInset = isTab ? 0 : insets.bottom;
  const footerPadding = Math.max(bottomInset, space.lg);
  const isCovered = useIsCovered();

  return (
    <KeyboardAvoidingView
      behavior="padding"
      // A sheet's keyboard must not move the screen behind it.
      enabled={!isCovered}
      // The keyboard covers the bottom inset, so the footer need not clear both.
      keyboardVerticalOffset={space.lg - footerPadding}
      style={[
        styles.fill,
        { backgroundColor: colors.ground, paddingLeft: insets.left, paddingRight: insets.right },
      ]}
    >
      <View style={[styles.column, { paddingTop: Math.max(insets.top, space.md) + space.sm }]}>
        <Row
          gap="xs"
          align={isTab ? 'flex-end' : 'center'}
          style={[styles.header, hasBack && styles.headerWithBack]}
        >
          {hasBack && (
            <IconButton
              glyph={ChevronLeft}
              label={t('common.back')}
              onPress={() => navigation.goBack()}
            />
          )}
          <Stack fill style={hasBack && !actions && styles.titleWithoutActions}>
            {overline !== undefined && (
              <Text variant="note" color="muted">
                {overline}
              </Text>
            )}
            <Text role="heading" variant={isTab ? 'title' : 'heading'}>
              {title}
            </Text>
          </Stack>
          {actions}
        </Row>
        <View style={styles.fill}>
          {scroll ? (
            <ScrollView
              tabIndex={0}
              scrollEventThrottle={100}
              onScroll={({ nativeEvent }) =>
                setTopInSight(nativeEvent.contentOffset.y < FIRST_CARD_HEIGHT)
              }
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={[
                styles.content,
                { paddingBottom: space.lg + (footer ? 0 : bottomInset) },
              ]}
            >
              <TopInSightContext value={isTopInSight}>{children}</TopInSightContext>
            </ScrollView>
          ) : (
            children
          )}
          <ToastOutlet position={{ bottom: footer ? 0 : footerPadding }} />
        </View>
        {footer ? (
          <View style={[styles.footer, { paddingBottom: footerPadding }]}>{footer}</View>
        ) : null}
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  column: { flex: 1, width: '100%', maxWidth: MAX_CONTENT_WIDTH, alignSelf: 'center' },
  header: { minHeight: 52, paddingHorizontal: space.lg, paddingBottom: space.sm },
  headerWithBack: { paddingHorizontal: space.xs },
  titleWithoutActions: { paddingRight: space.lg - space.xs },
  content: { flexGrow: 1, paddingHorizontal: space.lg, gap: space.gap },
  footer: { paddingHorizontal: space.lg, paddingTop: space.sm, gap: space.gap },
});
