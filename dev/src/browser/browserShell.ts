import { readLocale } from '@abt/app/src/platform/locale';
import type { Shell } from '@abt/app/src/shell';
import { createListeners } from '@abt/engine';
import * as Localization from 'expo-localization';
import { printDocument } from './printDocument';

const DEFAULT_FONT_SIZE_PX = 16;

/** What a browser cannot do is told to the panel instead. */
export function createBrowserShell() {
  const listeners = createListeners<(request: string) => void>();
  const tell = (request: string) => {
    for (const listener of listeners.all()) listener(request);
    return Promise.resolve();
  };
  // In a browser, expo-localization does not know the kind of clock.
  const { hour12 } = new Intl.DateTimeFormat(navigator.language, {
    hour: 'numeric',
  }).resolvedOptions();
  const shell: Shell = {
    locale: () => ({ ...readLocale(Localization), uses24HourClock: !hour12 }),
    getFontScale: () =>
      parseFloat(getComputedStyle(document.documentElement).fontSize) / DEFAULT_FONT_SIZE_PX,
    onFontScaleChange(listener) {
      window.addEventListener('resize', listener);
      return () => window.removeEventListener('resize', listener);
    },
    haptic: (kind) => void tell(`Haptic: ${kind}`),
    openWebPage: (url) => Promise.resolve(window.open(url, '_blank', 'noopener')),
    dial: (phoneNumber) => tell(`Dial ${phoneNumber}`),
    openSettings: () => tell('Open the phone’s settings'),
    sharePdf: printDocument,
    keepAwake() {
      void tell('Keep the screen on');
      return () => void tell('Let the screen sleep');
    },
    setColorScheme: (theme) => void tell(`Use the ${theme} theme`),
    hideSplash: () => void tell('Hide the splash screen'),
  };
  return { shell, onShellRequest: listeners.add };
}
