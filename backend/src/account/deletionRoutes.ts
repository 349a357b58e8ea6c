import { ERRORS } from '@remanso/core/errors/codes';
import { codeSchema, emailSchema } from '@remanso/core/validation/signIn';
import type { Request, Response } from 'express';
import { object, string, type InferType } from 'yup';
import { redeemCode } from '../auth/codes/codes';
import { emailCode } from '../auth/codes/emailCode';
import type { Context } from '../context';
import { parse } from '../http/parse';
import { pageLanguage, sendPublicPage } from '../http/publicPage';
import { Refusal } from '../http/Refusal';
import { route, type Route } from '../http/route';
import { deleteAccount } from './deletion';
import { deletionPage, type DeletionStep } from './deletionPage';
import { findUser } from './queries';

// Loose, so that a slip comes back on the page and not as JSON.
const formSchema = object({ email: string().default(''), code: string() });
type Form = InferType<typeof formSchema>;

const advance = async (
  context: Context,
  req: Request,
  form: Form,
): Promise<DeletionStep> => {
  const { email } = parse(emailSchema, form);
  if (form.code === undefined) {
    const language = pageLanguage(req);
    await emailCode(context, 'deletion', { email, language }, req.ip);
    return { name: 'code', email };
  }
  await redeemCode(
    context,
    { purpose: 'deletion', address: email, ip: req.ip },
    parse(codeSchema, form).code,
  );
  const user = await findUser(context.db, email);
  if (user) {
    await deleteAccount(context, user.id);
  }
  return { name: 'done' };
};

const stepAfter = (thrown: unknown, { email, code }: Form): DeletionStep => {
  if (!(thrown instanceof Refusal)) {
    throw thrown;
  }
  const hasCode = code !== undefined || thrown.code === 'code_already_sent';
  return { name: hasCode ? 'code' : 'address', email, error: thrown.code };
};

const show = (res: Response, step: DeletionStep): void => {
  const language = pageLanguage(res.req);
  if (step.name !== 'done' && step.error) {
    res.status(ERRORS[step.error][0]);
  }
  sendPublicPage(res, { language, ...deletionPage(language, step) });
};

export const deletionRoutes = (context: Context): Route[] => [
  route({
    method: 'delete',
    path: '/me',
    access: 'account',
    handle: ({ userId }) => deleteAccount(context, userId),
  }),
  route({
    method: 'get',
    path: '/delete-account',
    access: 'public',
    handle: ({ res }) => show(res, { name: 'address', email: '' }),
  }),
  route({
    method: 'post',
    path: '/delete-account',
    access: 'public',
    bodyFormat: 'form',
    body: formSchema,
    handle: async ({ req, res, body }) =>
      show(
        res,
        await advance(context, req, body).catch(thrown =>
          stepAfter(thrown, body),
        ),
      ),
  }),
];
