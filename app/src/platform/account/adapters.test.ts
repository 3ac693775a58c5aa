import { APP_REDIRECT_URI } from '@abt/core';
import { expect, test, vi } from 'vitest';
import { createAuthBrowser } from './authBrowser';
import { createKeychain } from './keychain';
import { createNetwork } from './network';
import { secureServerUrl } from './serverUrl';

const REDIRECT = `${APP_REDIRECT_URI}?code=c&state=s`;

/** As in expo-linking on Android, every link replaces `linkingUrl`, with or without a `url` event. */
function setUpBrowser(runAuthSession, linkingUrl = null) {
  const redirects = [];
  let urlListener;
  let appStateListener;

  function sendLink(url, { emitsEvent = true } = {}) {
    linkingUrl = url;
    if (emitsEvent) urlListener({ url });
    appStateListener(true);
  }

  const browser = createAuthBrowser(
    { openAuthSessionAsync: async (...call) => runAuthSession(sendLink, call) },
    {
      getLinkingURL: () => linkingUrl,
      clearInitialURL: () => (linkingUrl = null),
      addEventListener: (_, listener) => (urlListener = listener),
    },
    { onChange: (listener) => (appStateListener = listener) },
  );
  browser.onRedirect((url) => redirects.push(url));
  return { open: () => browser.open('https://example.org/sign-in'), redirects, sendLink };
}

test('only an HTTPS server is accepted', () => {
  expect(secureServerUrl('https://sync.example.org')).toBe('https://sync.example.org');
  for (const setting of [
    'http://sync.example.org',
    'http://localhost',
    'example.org',
    '',
    undefined,
  ]) {
    expect(secureServerUrl(setting)).toBeNull();
  }
});

test('the session is stored so that a locked iPhone can read it and no other phone gets it', async () => {
  const items = new Map();
  const keychain = createKeychain({
    AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 1,
    setItemAsync: async (key, value, options) => void items.set(key, { value, ...options }),
    getItemAsync: async (key) => items.get(key)?.value ?? null,
    deleteItemAsync: async (key) => void items.delete(key),
  });

  await keychain.write('tokens');
  expect([...items.values()]).toEqual([{ value: await keychain.read(), keychainAccessible: 1 }]);
  await keychain.remove();
  expect(await keychain.read()).toBeNull();
});

test('the page gives its redirect once, although Android also sends it as a link', async () => {
  const { open, redirects } = setUpBrowser((sendLink, [, redirectUrl, options]) => {
    expect([redirectUrl, options]).toEqual([APP_REDIRECT_URI, { preferEphemeralSession: true }]);
    sendLink(REDIRECT);
    return { type: 'success', url: REDIRECT };
  });

  expect(await open()).toBe(REDIRECT);
  expect(redirects).toEqual([]);
});

test('a link counts even if the library then reports the page as closed', async () => {
  const { open } = setUpBrowser((sendLink) => {
    sendLink(REDIRECT);
    return { type: 'dismiss' };
  });

  expect(await open()).toBe(REDIRECT);
});

test.for(['cancel', 'dismiss'])('after %s, a late redirect is passed on once', async (type) => {
  const { open, redirects, sendLink } = setUpBrowser(() => ({ type }));

  expect(await open()).toBeNull();
  sendLink('de.activitybodytracker.app://elsewhere');
  sendLink(REDIRECT);

  expect(redirects).toEqual([REDIRECT]);
});

test('a redirect that restarted the process is passed on', () => {
  const { redirects } = setUpBrowser(vi.fn(), REDIRECT);

  expect(redirects).toEqual([REDIRECT]);
});

test('a redirect that creates a new activity in a running process is passed on', () => {
  const { redirects, sendLink } = setUpBrowser(vi.fn());

  sendLink(REDIRECT, { emitsEvent: false });

  expect(redirects).toEqual([REDIRECT]);
});

test('only going offline or online is a change of network, and an unknown state counts as online', async () => {
  const listeners = new Set();
  const network = createNetwork({
    getNetworkStateAsync: () => Promise.reject(new Error('Unable to access network information')),
    addNetworkStateListener(listener) {
      listeners.add(listener);
      return { remove: () => listeners.delete(listener) };
    },
  });
  let changes = 0;
  const stop = network.onChange(() => changes++);

  for (const isInternetReachable of [false, false, true, true]) {
    for (const listener of listeners) listener({ isConnected: true, isInternetReachable });
  }
  stop();

  expect([changes, listeners.size, await network.isOnline()]).toEqual([2, 0, true]);
});
