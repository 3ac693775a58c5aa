import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { Children, isValidElement, type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from './Card';
import { Icon } from './Icon';
import { Stack } from './Stack';
import { Text } from './Text';
import { space, useTheme, type ColorName } from './theme';
import { Touchable } from './Touchable';

export function Divider() {
  return <View style={{ height: 1, backgroundColor: useTheme().colors.line }} />;
}

export function SectionTitle({ children }: { children: string }) {
  return (
    <Text role="heading" variant="subheading" style={styles.sectionTitle}>
      {children}
    </Text>
  );
}

/** A card of rows with lines between them. */
export function List({ title, children }: PropsWithChildren<{ title?: string }>) {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <>
      {title !== undefined && <SectionTitle>{title}</SectionTitle>}
      <Card style={styles.list}>
        {rows.map((row, index) => (
          <View key={row.key}>
            {index > 0 && <Divider />}
            {row}
          </View>
        ))}
      </Card>
    </>
  );
}

interface RowProps extends PropsWithChildren {
  title: string;
  titleColor?: ColorName;
  detail?: string;
  /** A symbol with a meaning of its own. It stays at any text size. */
  leading?: ReactNode;
  /** A decorative icon. It is omitted when the text is large and needs the width. */
  badge?: ReactNode;
  /** A value or a status. It moves below the title when the text is large. */
  trailing?: ReactNode;
  onPress?: () => void;
}

export function ListRow({
  title,
  titleColor,
  detail,
  leading,
  badge,
  trailing,
  onPress,
  children,
}: RowProps) {
  const { isLargeText } = useTheme();
  const aside = typeof trailing === 'string' ? <Text color="muted">{trailing}</Text> : trailing;
  const content = (
    <>
      {leading}
      {!isLargeText && badge}
      <Stack fill>
        <Text variant="label" color={titleColor}>
          {title}
        </Text>
        {detail !== undefined && (
          <Text variant="note" color="muted">
            {detail}
          </Text>
        )}
        {children}
        {isLargeText && <Stack align="flex-start">{aside}</Stack>}
      </Stack>
      {!isLargeText && aside}
      {onPress && <Icon glyph={ChevronRight} size={18} color="muted" />}
    </>
  );
  return onPress ? (
    <Touchable onPress={() => onPress()} style={styles.row}>
      {content}
    </Touchable>
  ) : (
    <View style={styles.row}>{content}</View>
  );
}

const styles = StyleSheet.create({
  sectionTitle: { marginTop: space.md, marginHorizontal: space.xs },
  list: { paddingVertical: space.xs, gap: 0 },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: 56,
    paddingVertical: space.gap,
  },
});
