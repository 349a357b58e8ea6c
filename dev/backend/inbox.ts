import type { AddressInfo } from 'node:net';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import { object, string } from 'yup';
import { route, type Route } from '../../backend/src/http/route';

export interface Letter {
  to: string;
  subject: string;
  text: string;
  html?: string;
}

export interface Inbox {
  smtpUrl: string;
  add(letter: Letter): void;
  /** Newest first: one address's letters, or everyone's. */
  read(to?: string): Letter[];
  close(): Promise<void>;
}

/** A real SMTP server on loopback that keeps what it is sent. */
export const openInbox = async (): Promise<Inbox> => {
  const letters: Letter[] = [];
  const add = (letter: Letter): void => {
    letters.unshift(letter);
  };
  const smtp = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onData(stream, { envelope }, done) {
      simpleParser(stream).then(({ subject = '', text = '', html }) => {
        for (const { address } of envelope.rcptTo) {
          add({ to: address, subject, text, html: html || undefined });
        }
        done();
      }, done);
    },
  });
  await new Promise<void>(resolve => smtp.listen(0, '127.0.0.1', resolve));

  return {
    smtpUrl: `smtp://127.0.0.1:${(smtp.server.address() as AddressInfo).port}`,
    add,
    read: to => letters.filter(letter => !to || letter.to === to),
    close: () => new Promise(resolve => smtp.close(resolve)),
  };
};

export const inboxRoutes = (inbox: Inbox): Route[] => [
  route({
    method: 'get',
    path: '/dev/inbox',
    access: 'public',
    query: object({ to: string().trim().lowercase() }),
    handle: ({ query }) => ({ items: inbox.read(query.to) }),
  }),
];
