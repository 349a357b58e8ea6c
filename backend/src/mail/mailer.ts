import { createTransport } from 'nodemailer';
import pTimeout from 'p-timeout';

// Well inside the 15 s that the app waits for an answer.
const DEADLINE_MS = 8000;

export interface Mail {
  to: string;
  subject: string;
  text: string;
  html: string;
}

export interface Mailer {
  send(mail: Mail): Promise<void>;
}

export const createSmtpMailer = (url: string, from: string): Mailer => {
  const transport = createTransport(url, { from });
  return {
    async send(mail) {
      await pTimeout(transport.sendMail(mail), { milliseconds: DEADLINE_MS });
    },
  };
};

interface SmtpError extends Error {
  command?: string;
  responseCode?: number;
}

/** The server turned the address down for good, so trying again is no use. */
export const isAddressRefused = ({
  command,
  responseCode = 0,
}: SmtpError): boolean => command === 'RCPT TO' && responseCode >= 500;
