import { APP_REDIRECT_URI } from '@abt/core';
import type { AppState, AuthBrowser } from '@abt/engine';
import type * as Linking from 'expo-linking';
import type * as WebBrowser from 'expo-web-browser';

/**
 * On Android the redirect is a deep link, and the library may report the page as closed just before
 * or after it arrives. A link that restarts the process or creates the activity emits no `url`
 * event, and React Native's `getInitialURL` can miss it. `getLinkingURL` returns it in both cases.
 */
export function createAuthBrowser(
  browser: Pick<typeof WebBrowser, 'openAuthSessionAsync'>,
  linking: Pick<typeof Linking, 'addEventListener' | 'getLinkingURL' | 'clearInitialURL'>,
  appState: Pick<AppState, 'onChange'>,
): AuthBrowser {
  let redirectsWhileOpen: string[] | null = null;

  return {
    redirectUri: APP_REDIRECT_URI,

    async open(url) {
      redirectsWhileOpen = [];
      try {
        const result = await browser.openAuthSessionAsync(url, APP_REDIRECT_URI, {
          preferEphemeralSession: true,
        });
        return result.type === 'success' ? result.url : (redirectsWhileOpen.at(-1) ?? null);
      } finally {
        redirectsWhileOpen = null;
      }
    },

    onRedirect(listener) {
      function handleUrl(url: string | null) {
        if (!url?.startsWith(APP_REDIRECT_URI)) return;
        linking.clearInitialURL();
        if (redirectsWhileOpen) redirectsWhileOpen.push(url);
        else listener(url);
      }
      linking.addEventListener('url', ({ url }) => handleUrl(url));
      appState.onChange(() => handleUrl(linking.getLinkingURL()));
      handleUrl(linking.getLinkingURL());
    },
  };
}
