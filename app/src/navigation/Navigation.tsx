import { createStaticNavigation, DefaultTheme } from '@react-navigation/native';
import { useIsOnboarded } from '../data/profile';
import { useTheme } from '../ui/theme';
import { RootStack } from './RootStack';

const Container = createStaticNavigation(RootStack);

export function Navigation() {
  const { colors, scheme } = useTheme();
  const theme = {
    ...DefaultTheme,
    dark: scheme === 'dark',
    colors: {
      primary: colors.accent,
      background: colors.ground,
      card: colors.card,
      text: colors.ink,
      border: colors.line,
      notification: colors.danger,
    },
  };
  // After onboarding and after a wipe, no earlier screen or sheet may stay open.
  const phase = useIsOnboarded() ? 'onboarded' : 'new';
  return <Container key={phase} theme={theme} documentTitle={{ enabled: false }} />;
}
