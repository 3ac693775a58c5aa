import * as Haptics from 'expo-haptics';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import * as Localization from 'expo-localization';
import * as SplashScreen from 'expo-splash-screen';
import { openBrowserAsync } from 'expo-web-browser';
import { Appearance, Dimensions, Linking } from 'react-native';
import type { Shell } from '../shell';
import { readLocale } from './locale';
import { sharePdf } from './report';

void SplashScreen.preventAutoHideAsync();

const HAPTICS = {
  tap: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light),
  success: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
  warning: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Warning),
};

export const shell: Shell = {
  locale: () => readLocale(Localization),
  getFontScale: () => Dimensions.get('window').fontScale,
  onFontScaleChange(listener) {
    const subscription = Dimensions.addEventListener('change', listener);
    return () => subscription.remove();
  },
  haptic: (kind) => void HAPTICS[kind](),
  openWebPage: (url) => openBrowserAsync(url),
  dial: (phoneNumber) => Linking.openURL(`tel:${phoneNumber}`),
  openSettings: () => Linking.openSettings(),
  sharePdf,
  keepAwake() {
    void activateKeepAwakeAsync();
    return () => void deactivateKeepAwake();
  },
  setColorScheme: (theme) => Appearance.setColorScheme(theme === 'system' ? 'unspecified' : theme),
  hideSplash: SplashScreen.hide,
};
