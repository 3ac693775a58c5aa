import { APP_REDIRECT_URI } from '@abt/core';
import type { AuthBrowser } from '@abt/engine';
import type * as WebBrowser from 'expo-web-browser';

interface Linking {
  getInitialURL: () => Promise<string | null | undefined>;
  addEventListener: (type: 'url', listener: (event: { url: string }) => void) => unknown;
}

/**
 * On Android the redirect is a link into the app, and the library may report the page as closed
 * just before or after that link arrives. If the system has ended the app, the link launches it.
 */
export function createAuthBrowser(
  browser: Pick<typeof WebBrowser, 'openAuthSessionAsync'>,
  linking: Linking,
): AuthBrowser {
  let heardWhileOpen: string[] | null = null;

  return {
    redirectUri: APP_REDIRECT_URI,

    async open(url) {
      heardWhileOpen = [];
      try {
        const result = await browser.openAuthSessionAsync(url, APP_REDIRECT_URI, {
          preferEphemeralSession: true,
        });
        return result.type === 'success' ? result.url : (heardWhileOpen.at(-1) ?? null);
      } finally {
        heardWhileOpen = null;
      }
    },

    onRedirect(listener) {
      function hear(url: string | null | undefined) {
        if (!url?.startsWith(APP_REDIRECT_URI)) return;
        if (heardWhileOpen) heardWhileOpen.push(url);
        else listener(url);
      }
      linking.addEventListener('url', ({ url }) => hear(url));
      void linking.getInitialURL().then(hear);
    },
  };
}
