import type { AuthBrowser } from '@abt/engine';
import type { AccountSetup } from '../stand-ins/account';

const CLOSED_CHECK_MS = 300;

/** `npm run dev` builds the addresses in. Those in `localStorage` point any build at another server. */
export const backend: { serverUrl?: string; mailboxUrl?: string } = {
  serverUrl: localStorage.getItem('serverUrl') ?? process.env.EXPO_PUBLIC_SERVER_URL,
  mailboxUrl: localStorage.getItem('mailboxUrl') ?? process.env.EXPO_PUBLIC_MAILBOX_URL,
};

/** A small window stands in for the phone's browser. Its last page reports the redirect. */
const popup: AuthBrowser = {
  redirectUri: new URL('signed-in.html', location.origin).href,
  open: (url) =>
    new Promise((resolve) => {
      const opened = window.open(url, 'sign-in', 'width=400,height=820');
      if (!opened) throw new Error('The browser blocked the sign-in window');

      const end = (redirect: string | null) => {
        clearInterval(watch);
        removeEventListener('message', hear);
        opened.close();
        resolve(redirect);
      };
      const hear = ({ source, origin, data }: MessageEvent<string>) => {
        if (source === opened && origin === location.origin) end(data);
      };
      const watch = setInterval(() => {
        if (opened.closed) end(null);
      }, CLOSED_CHECK_MS);
      addEventListener('message', hear);
    }),
  onRedirect: () => undefined,
};

export const accountSetup: AccountSetup = { serverUrl: backend.serverUrl, authBrowser: popup };
