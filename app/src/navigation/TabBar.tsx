import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Settings from 'lucide-react-native/icons/settings';
import Sun from 'lucide-react-native/icons/sun';
import Watch from 'lucide-react-native/icons/watch';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Icon } from '../ui/Icon';
import { Row } from '../ui/Stack';
import { Text } from '../ui/Text';
import { MAX_CONTENT_WIDTH, space, useTheme } from '../ui/theme';
import { Touchable } from '../ui/Touchable';

const GLYPHS = { Today: Sun, Habits: CircleCheck, Devices: Watch, Settings };

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <Row
      role="tablist"
      justify="center"
      style={{
        backgroundColor: colors.card,
        paddingBottom: insets.bottom,
        paddingLeft: insets.left,
        paddingRight: insets.right,
      }}
    >
      {state.routes.map((route, index) => {
        const name = route.name as keyof typeof GLYPHS;
        const color = index === state.index ? 'accent' : 'muted';
        return (
          <Touchable
            key={name}
            role="tab"
            aria-selected={index === state.index}
            onPress={() => navigation.navigate(name)}
            style={styles.tab}
          >
            <Icon glyph={GLYPHS[name]} color={color} size={24} />
            <Text variant="tab" color={color}>
              {t(`common.tabs.${name}`)}
            </Text>
          </Touchable>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  tab: {
    flexGrow: 1,
    paddingHorizontal: space.sm,
    maxWidth: MAX_CONTENT_WIDTH / 4,
    alignItems: 'center',
    gap: 2,
    paddingVertical: space.gap,
  },
});
