import type { Preferences } from '@abt/engine';
import { requiredContext } from './ui/requiredContext';

export interface PhoneLocale {
  /** The user's languages, such as `de-AT`, the most preferred first. */
  languageTags: string[];
  regionCode: string | null;
  uses24HourClock: boolean;
}

type Haptic = 'tap' | 'success' | 'warning';

/** The phone services that only screens need. The engine has its own ports. */
export interface Shell {
  locale: () => PhoneLocale;
  /** The system's text size, as a multiple of the normal one. */
  getFontScale: () => number;
  /** Returns the function that unsubscribes `listener`. */
  onFontScaleChange: (listener: () => void) => () => void;
  haptic: (kind: Haptic) => void;
  openWebPage: (url: string) => Promise<unknown>;
  dial: (phoneNumber: string) => Promise<unknown>;
  /** Opens this app's page in the phone's settings. */
  openSettings: () => Promise<unknown>;
  /** Offers an HTML document as an A4 PDF through the share sheet. */
  sharePdf: (document: { html: string; fileName: string }) => Promise<unknown>;
  /** Keeps the screen on until the returned function is called. */
  keepAwake: () => () => void;
  /** Themes what the system draws inside the app: scroll bars, text menus and share sheets. */
  setColorScheme: (theme: Preferences['theme']) => void;
  hideSplash: () => void;
}

export const [ShellContext, useShell] = requiredContext<Shell>('Shell');
