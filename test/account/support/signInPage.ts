import { randomInt } from 'node:crypto';

/** A fetch from an address of its own, as the proxy in front of the server reports it. */
export function newClient(address = `10.${randomInt(256)}.${randomInt(256)}.${randomInt(256)}`) {
  return (url, request = {}) =>
    fetch(url, { ...request, headers: { ...request.headers, 'x-forwarded-for': address } });
}

/** Reads a page as a browser without scripts would. `submit` sends its form. */
export async function visit(client, url, request = {}) {
  const response = await client(url, { ...request, redirect: 'manual' });
  const html = await response.text();
  const hidden = [...html.matchAll(/type="hidden" name="(\w+)" value="([^"]*)"/g)];
  return {
    html,
    status: response.status,
    headers: response.headers,
    redirect: response.headers.get('location'),
    submit: (fields, { from = client, origin = new URL(url).origin } = {}) =>
      visit(from, origin + new URL(/action="([^"]+)"/.exec(html)[1]).pathname, {
        method: 'POST',
        body: new URLSearchParams({
          ...Object.fromEntries(hidden.map((match) => match.slice(1))),
          ...fields,
        }),
      }),
  };
}

export const CONSENT = { consent: 'on', age: 'on' };

/** Goes through both pages with the mailed code. Returns the redirect to the app. */
export async function passSignInPage({ client, mail, email }, url) {
  const codePage = await (await visit(client, url)).submit({ email, ...CONSENT });
  return (await codePage.submit({ code: mail.sentTo(email).at(-1).code })).redirect;
}
