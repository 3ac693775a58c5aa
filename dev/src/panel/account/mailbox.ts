interface CaughtMail {
  to: { address: string }[];
  text: string;
}

/** The sign-in codes that the mail catcher holds, the newest first. */
export async function mailedCodes(mailboxUrl: string) {
  const response = await fetch(new URL('email', mailboxUrl));
  const mails = (await response.json()) as CaughtMail[];
  return mails
    .map(({ to, text }) => ({ to: to[0]?.address, code: /\d{8}/.exec(text)?.[0] }))
    .reverse();
}
