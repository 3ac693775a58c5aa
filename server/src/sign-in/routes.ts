import { APP_REDIRECT_URI, signInRequestSchema } from '@abt/core';
import formbody from '@fastify/formbody';
import helmet from '@fastify/helmet';
import type { FastifyError, FastifyReply } from 'fastify';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { readFile } from 'node:fs/promises';
import { domainToASCII } from 'node:url';
import { z } from 'zod';
import { assetPath } from '../assets';
import { clientOf, limit, mailboxOf } from '../limits/rateLimits';
import { logFailure } from '../logging';
import type { Services } from '../services';
import { pagesIn, type EmailForm, type Problem } from './pages';
import { checkCode, sendCode } from './signIns';

const FILE_TYPES = {
  'page.css': 'text/css',
  'companion.svg': 'image/svg+xml',
  'Figtree_400Regular.ttf': 'font/ttf',
  'Figtree_700Bold.ttf': 'font/ttf',
};

const BLANK_FORM: EmailForm = { email: '', consent: false, age: false };

const checkboxSchema = z.stringbool().default(false);
const emailSchema = z.email().max(254);
const languageSchema = signInRequestSchema.pick({ language: true }).catch({ language: 'en' });

/** Not every browser does this to an address such as kim@müller.de. */
const withAsciiDomain = (email: string) =>
  email.replace(/(?<=@)[\p{L}\p{M}\d.-]+$/u, (domain) => domainToASCII(domain) || domain);

const sendPage = (reply: FastifyReply, status: number, page: string) =>
  reply.code(status).type('text/html; charset=utf-8').send(page);

export const signInRoutes: FastifyPluginAsyncZod<Services> = async (server, services) => {
  const { settings } = services;
  const webRedirects = settings.WEB_REDIRECT_URI ? [settings.WEB_REDIRECT_URI] : [];

  const requestSchema = signInRequestSchema.extend({
    redirect_uri: z.literal([APP_REDIRECT_URI, ...webRedirects]),
  });
  const emailFormSchema = requestSchema.extend({
    email: z.string().trim().toLowerCase().transform(withAsciiDomain),
    consent: checkboxSchema,
    age: checkboxSchema,
  });
  const codeFormSchema = requestSchema.extend({
    email: emailSchema,
    ticket: z.string(),
    code: z.string().transform((typed) => typed.replace(/\D/g, '')),
  });

  await server.register(formbody);
  await server.register(helmet, {
    contentSecurityPolicy: {
      useDefaults: false,
      directives: {
        defaultSrc: ["'self'"],
        scriptSrc: ["'none'"],
        baseUri: ["'none'"],
        frameAncestors: ["'none'"],
        // Browsers hold the redirect after a form to this list too.
        formAction: ["'self'", new URL(APP_REDIRECT_URI).protocol, ...webRedirects],
      },
    },
    // It would cut a browser build off from the window that it opened.
    crossOriginOpenerPolicy: webRedirects.length === 0,
  });

  server.setErrorHandler<FastifyError>((error, request, reply) => {
    const status = logFailure(request, error);
    const { failure } = pagesIn(
      languageSchema.parse(request.body ?? request.query).language,
      settings,
    );
    if (status >= 500) return sendPage(reply, status, failure('unavailable'));
    return sendPage(reply, status, failure(status === 429 ? 'tooMany' : 'malformed'));
  });

  for (const [name, type] of Object.entries(FILE_TYPES)) {
    const file = await readFile(assetPath(`sign-in/${name}`));
    server.get(`/sign-in/${name}`, (_, reply) =>
      reply.type(type).header('cache-control', 'max-age=3600').send(file),
    );
  }

  server.get('/sign-in', { schema: { querystring: requestSchema } }, ({ query }, reply) =>
    sendPage(reply, 200, pagesIn(query.language, settings).email(query, BLANK_FORM, [])),
  );

  server.post('/sign-in', { schema: { body: emailFormSchema } }, async (request, reply) => {
    const { email, consent, age, ...signIn } = request.body;
    const pages = pagesIn(signIn.language, settings);

    const problems: Problem[] = emailSchema.safeParse(email).success ? [] : ['email'];
    if (signIn.purpose === 'sync' && !consent) problems.push('consent');
    if (signIn.purpose === 'sync' && !age) problems.push('age');
    if (problems.length > 0)
      return sendPage(reply, 400, pages.email(signIn, request.body, problems));

    await limit(services, 'codesPerClient', clientOf(request));
    await limit(services, 'codesPerMailbox', mailboxOf(email));
    const ticket = await sendCode(services, email, signIn);
    return sendPage(reply, 200, pages.code(signIn, { email, ticket }, false));
  });

  server.post('/sign-in/code', { schema: { body: codeFormSchema } }, async (request, reply) => {
    const { email, ticket, code, ...signIn } = request.body;
    const pages = pagesIn(signIn.language, settings);

    await limit(services, 'guessesPerClient', clientOf(request));
    const outcome = await checkCode(services, ticket, code);
    if (outcome instanceof URL) return reply.redirect(outcome.href, 303);
    return sendPage(
      reply,
      400,
      outcome === 'wrongCode'
        ? pages.code(signIn, { email, ticket }, true)
        : pages.email(signIn, { ...BLANK_FORM, email }, [outcome]),
    );
  });
};
