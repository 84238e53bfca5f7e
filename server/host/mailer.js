import nodemailer from 'nodemailer';

// Under the app's 20 s limit, so that the person hears why no code came.
const TIMEOUT_MS = 8000;

/** Null when mail is not set up. `send` never throws: it says whether the mail server took the message. */
export function createMailer({ smtpUrl, mailFrom }, log) {
  if (!smtpUrl) return null;
  const url = new URL(smtpUrl);
  const isLocal = ['localhost', '127.0.0.1', '[::1]'].includes(url.hostname);
  const defaults = {
    // Mail holds sign-in codes, so it leaves this machine only encrypted.
    [isLocal ? 'ignoreTLS' : 'requireTLS']: true,
    connectionTimeout: TIMEOUT_MS,
    greetingTimeout: TIMEOUT_MS,
    socketTimeout: TIMEOUT_MS,
  };
  for (const [name, value] of Object.entries(defaults)) {
    if (!url.searchParams.has(name)) url.searchParams.set(name, value);
  }
  const transport = nodemailer.createTransport(url.href, { from: mailFrom });

  return {
    async send(message) {
      try {
        await transport.sendMail(message);
        return true;
      } catch (error) {
        log.error({ err: error }, 'Mail could not be sent');
        return false;
      }
    },
  };
}
