import type { SignInRequest } from '@abt/core';
import type { Settings } from '../settings';
import { html, type Html } from './html';
import { PRIVACY_NOTICE } from './privacyNotice';
import { TEXTS, type Texts } from './texts';

export type Problem = keyof Texts['problems'];

export interface EmailForm {
  email: string;
  consent: boolean;
  age: boolean;
}

const hiddenFields = (fields: Record<string, string>) =>
  Object.entries(fields).map(
    ([name, value]) => html`<input type="hidden" name="${name}" value="${value}" />`,
  );

/** The pages need no script and set no cookie: each form carries what the next step needs. */
export function pagesIn(language: SignInRequest['language'], settings: Settings) {
  const t = TEXTS[language];
  const base = `${settings.PUBLIC_URL.replace(/\/$/, '')}/sign-in`;

  const page = (title: string, content: Html) =>
    html`<!doctype html>
      <html lang="${language}">
        <head>
          <meta charset="utf-8" />
          <meta name="viewport" content="width=device-width, initial-scale=1" />
          <title>${title} · ${t.appName}</title>
          <link rel="icon" href="${base}/companion.svg" />
          <link rel="stylesheet" href="${base}/page.css" />
        </head>
        <body>
          <main>
            <header>
              <img src="${base}/companion.svg" alt="" width="88" height="88" />
              <p>${t.appName}</p>
              <h1>${title}</h1>
            </header>
            ${content}
          </main>
        </body>
      </html>`.markup;

  const alert = (problem: Problem) =>
    html`<p class="problem" id="${problem}-problem" role="alert">${t.problems[problem]}</p>`;
  const marked = (problem: Problem) =>
    html`aria-invalid="true" aria-describedby="${problem}-problem"`;

  function privacyNotice() {
    const { OPERATOR_NAME, OPERATOR_ADDRESS, OPERATOR_EMAIL } = settings;
    const notice = PRIVACY_NOTICE[language](
      `${OPERATOR_NAME}, ${OPERATOR_ADDRESS}, ${OPERATOR_EMAIL}`,
    );
    const sections = Object.entries(notice).map(
      ([heading, text]) =>
        html`<h2>${heading}</h2>
          <p>${text}</p>`,
    );
    return html`<details>
      <summary>${t.privacy}</summary>
      ${sections}
    </details>`;
  }

  function email(request: SignInRequest, form: EmailForm, problems: Problem[]) {
    const has = (problem: Problem) => problems.includes(problem);
    const checkbox = (name: 'consent' | 'age') =>
      html`<label class="check">
          <input
            type="checkbox"
            name="${name}"
            ${form[name] && html`checked`}
            ${has(name) && marked(name)}
          />
          <span>${t[name]}</span>
        </label>
        ${has(name) && alert(name)}`;

    return page(
      t.title[request.purpose],
      html`<p class="intro">${t.intro[request.purpose]}</p>
        <form method="post" action="${base}" novalidate>
          ${has('expiredCode') && alert('expiredCode')} ${hiddenFields(request)}
          <label for="email">${t.email}</label>
          <input
            id="email"
            name="email"
            type="email"
            autocomplete="email"
            maxlength="254"
            value="${form.email}"
            ${has('email') && marked('email')}
          />
          ${has('email') && alert('email')}
          ${request.purpose === 'sync' && [checkbox('consent'), checkbox('age')]}
          <button>${t.sendCode}</button>
        </form>
        ${privacyNotice()}`,
    );
  }

  const code = (
    request: SignInRequest,
    sent: { email: string; ticket: string },
    isWrong: boolean,
  ) =>
    page(
      t.codeTitle,
      html`<p class="intro">${t.sentTo(sent.email)}</p>
        <form method="post" action="${base}/code">
          ${hiddenFields({ ...request, ...sent })}
          <label for="code">${t.code}</label>
          <input
            id="code"
            name="code"
            inputmode="numeric"
            autocomplete="one-time-code"
            maxlength="20"
            required
            autofocus
            ${isWrong && marked('wrongCode')}
          />
          ${isWrong && alert('wrongCode')}
          <button class="${request.purpose}">${t.submit[request.purpose]}</button>
        </form>
        <p class="intro">${t.noMail}</p>
        <a href="${base}?${new URLSearchParams(request).toString()}">${t.startAgain}</a>`,
    );

  const failure = (name: keyof Texts['failures']) =>
    page(t.failureTitle, html`<p class="intro" role="alert">${t.failures[name]}</p>`);

  return { email, code, failure };
}
