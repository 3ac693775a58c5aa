import type { Preferences } from '@abt/engine';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useMemo, useSyncExternalStore, type PropsWithChildren } from 'react';
import { I18nextProvider } from 'react-i18next';
import { useColorScheme, View } from 'react-native';
import { createI18n } from '../i18n/createI18n';
import { resolveLanguage } from '../i18n/language';
import { useShell } from '../shell';
import { createTheme, ThemeContext } from '../ui/theme';

const LEAST_TEXT_SCALE = { system: 0, large: 1.4, largest: 2 };

/** Theme and language: the user's choice, or else the phone's. */
export function Appearance({
  language: languageChoice = 'system',
  theme: themeChoice = 'system',
  textSize = 'system',
  children,
}: PropsWithChildren<Partial<Preferences>>) {
  const shell = useShell();
  const phoneScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = themeChoice === 'system' ? phoneScheme : themeChoice;
  const fontScale = useSyncExternalStore(shell.onFontScaleChange, shell.getFontScale);
  const textScale = Math.max(fontScale, LEAST_TEXT_SCALE[textSize]);
  const theme = useMemo(() => createTheme(scheme, textScale), [scheme, textScale]);

  const { language } = resolveLanguage(languageChoice, shell.locale());
  const i18n = useMemo(() => createI18n(language), [language]);

  useEffect(() => shell.setColorScheme(themeChoice), [shell, themeChoice]);
  useEffect(() => shell.hideSplash(), [shell]);

  return (
    <I18nextProvider i18n={i18n}>
      <ThemeContext value={theme}>
        <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
        <View style={{ flex: 1, backgroundColor: theme.colors.ground }}>{children}</View>
      </ThemeContext>
    </I18nextProvider>
  );
}
