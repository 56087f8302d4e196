import * as z from 'zod';
import { ROLES } from '../accounts/tables';
import { emailAddress, findOrCreateUser, findUserId } from '../accounts/users';
import type { App } from '../http/app';
import { languageOf } from '../http/language';
import { ProblemError } from '../http/problem';
import { refund, spend } from '../rate-limits/counters';
import type { Services } from '../services';
import { codeMail } from './code-mail';
import { CODE_LIFETIME_MINUTES, issueCode, redeemCode } from './codes';
import { describeDevice } from './device-name';
import { CODE_INVALID, MAIL_FAILED, NOT_AN_AGENT, TOO_MANY_CODES, TOO_MANY_GUESSES } from './problems';
import { openSession } from './sessions';
import { guessAllowances, mailAllowances } from './sign-in-limits';

const startSchema = {
  summary: 'Mail a sign-in code. The answer is the same whether or not the address has an account.',
  body: z.object({ email: emailAddress }),
  response: { 200: z.object({ validForMinutes: z.int() }) },
};

const verifySchema = {
  summary: "Trade a code for a session. A childminder's first sign-in makes her account.",
  body: z.object({
    email: emailAddress,
    // A code copied from a mail often brings spaces along.
    code: z
      .string()
      .max(20)
      .overwrite((code) => code.replace(/\s/g, '')),
    role: z.enum(ROLES).default('childminder'),
  }),
  response: { 200: z.object({ token: z.string(), userId: z.string() }) },
};

export function signInRoutes(app: App, { db, mailer, settings, nowMs }: Services): void {
  app.post('/auth/start', { config: { access: 'public' }, schema: startSchema }, async (request) => {
    const { email } = request.body;
    const spent = await spend(db, mailAllowances(request, settings), nowMs());
    if (!spent.ok) throw new ProblemError(TOO_MANY_CODES, spent.problem);

    const code = await issueCode(db, email, nowMs());
    await mailer.send(codeMail(email, code, languageOf(request))).catch((cause: unknown) => {
      throw new ProblemError(MAIL_FAILED, { cause });
    });
    return { validForMinutes: CODE_LIFETIME_MINUTES };
  });

  app.post('/auth/verify', { config: { access: 'public' }, schema: verifySchema }, async (request) => {
    const { body } = request;
    const allowances = guessAllowances(request, settings);
    const spent = await spend(db, allowances, nowMs());
    if (!spent.ok) throw new ProblemError(TOO_MANY_GUESSES, spent.problem);
    if (!(await redeemCode(db, body, nowMs()))) throw new ProblemError(CODE_INVALID, { field: 'code' });
    await refund(db, allowances);

    const userId = await (body.role === 'agent' ? findUserId(db, body) : findOrCreateUser(db, body, nowMs()));
    if (!userId) throw new ProblemError(NOT_AN_AGENT, { field: 'email' });
    const deviceName = describeDevice(request.headers['user-agent'] ?? '');
    return { token: await openSession(db, { userId, deviceName }, nowMs()), userId };
  });
}
