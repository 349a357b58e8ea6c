import { createTransport } from 'nodemailer';
import pTimeout from 'p-timeout';

// Below the app's 15 s request timeout.
const SEND_TIMEOUT_MS = 8000;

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
  // `pTimeout` only rejects the promise. These timeouts close a stalled connection.
  const transport = createTransport(
    {
      url,
      connectionTimeout: SEND_TIMEOUT_MS,
      greetingTimeout: SEND_TIMEOUT_MS,
      socketTimeout: SEND_TIMEOUT_MS,
    },
    { from },
  );
  return {
    async send(mail) {
      await pTimeout(transport.sendMail(mail), {
        milliseconds: SEND_TIMEOUT_MS,
      });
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
