import { object, string } from 'yup';
import type { SignInAdapters } from '../../backend/src/auth/adapters';
import { route, type Route } from '../../backend/src/http/route';
import { createHttpTexter } from '../../backend/src/mail/texter';
import type { Inbox } from './inbox';
import { createLocalProviders } from './localSignInProviders';

interface LocalSignIn {
  adapters: SignInAdapters;
  routes: Route[];
}

/** The real adapters, pointed at an SMS gateway and two providers on the dev backend itself. */
export const createLocalSignIn = (inbox: Inbox, url: string): LocalSignIn => {
  const { providers, routes } = createLocalProviders(url);
  return {
    adapters: { providers, texter: createHttpTexter(`${url}/dev/sms`) },
    routes: [
      ...routes,
      route({
        method: 'post',
        path: '/dev/sms',
        access: 'public',
        body: object({ to: string().required(), text: string().required() }),
        handle: ({ body }) => inbox.add({ ...body, subject: body.text }),
      }),
    ],
  };
};
