import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useIsOnboarded } from '../data/profile';
import { activityRoutes } from '../features/activity/routes';
import { bodyRoutes } from '../features/body/routes';
import { companionRoutes } from '../features/companion/routes';
import { devicesRoutes } from '../features/devices/routes';
import { habitsRoutes } from '../features/habits/routes';
import { healthStoreRoutes } from '../features/health-store/routes';
import { heartRoutes } from '../features/heart/routes';
import { measuringWeekRoutes } from '../features/measuring-week/routes';
import { progressRoutes } from '../features/progress/routes';
import { remindersRoutes } from '../features/reminders/routes';
import { sleepRoutes } from '../features/sleep/routes';
import { transferRoutes } from '../features/transfer/routes';
import { AboutYouScreen } from '../features/onboarding/AboutYouScreen';
import { WelcomeScreen } from '../features/onboarding/WelcomeScreen';
import { AboutScreen } from '../features/settings/AboutScreen';
import { Overlays } from './Overlays';
import { screenLayout } from './screenLayout';
import { Tabs } from './Tabs';

const useIsNew = () => !useIsOnboarded();

export const RootStack = createNativeStackNavigator({
  layout: ({ children }) => <Overlays>{children}</Overlays>,
  screenLayout,
  // iOS 26 goes back on a swipe from anywhere, and so would on a finger that reads a chart.
  screenOptions: { headerShown: false, fullScreenGestureEnabled: false },
  groups: {
    New: { if: useIsNew, screens: { Welcome: WelcomeScreen, AboutYou: AboutYouScreen } },
    Onboarded: {
      if: useIsOnboarded,
      screens: {
        Tabs,
        ...activityRoutes,
        ...bodyRoutes,
        ...companionRoutes,
        ...devicesRoutes,
        ...habitsRoutes,
        ...healthStoreRoutes,
        ...heartRoutes,
        ...measuringWeekRoutes,
        ...progressRoutes,
        ...remindersRoutes,
        ...sleepRoutes,
      },
    },
    Anyone: { screens: { About: AboutScreen, ...transferRoutes } },
  },
});

type RootStackType = typeof RootStack;

declare module '@react-navigation/core' {
  // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- merges into the library's
  interface RootNavigator extends RootStackType {}
}
