import { createTransport } from 'nodemailer';
import type { Mailer } from './mailer';

/** Short, so that she hears of a failure before the app gives up on the request. */
const TIMEOUT_MS = 8000;

export function smtpMailer(url: string, from: string): Mailer {
  const transport = createTransport({
    url,
    connectionTimeout: TIMEOUT_MS,
    greetingTimeout: TIMEOUT_MS,
    socketTimeout: TIMEOUT_MS,
  });
  return {
    async send(mail): Promise<void> {
      await transport.sendMail({ from, ...mail }).catch((error: Error) => {
        // A refusal quotes her address, and goes to the log.
        throw new Error(error.message.replaceAll(mail.to, 'RECIPIENT'));
      });
    },
  };
}
