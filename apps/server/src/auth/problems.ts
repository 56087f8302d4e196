import { defineProblem } from '../http/problem';

export const CODE_INVALID = defineProblem(401, 'code-invalid', {
  nl: 'Code ongeldig of verlopen.',
  en: 'Code invalid or expired.',
});

export const NOT_AN_AGENT = defineProblem(403, 'not-an-agent', {
  nl: 'Dit e-mailadres heeft geen toegang tot de helpdesk.',
  en: 'This e-mail address has no access to the support console.',
});

export const MAIL_FAILED = defineProblem(503, 'mail-failed', {
  nl: 'We konden de e-mail niet versturen. Probeer het straks opnieuw.',
  en: 'We could not send the e-mail. Try again in a while.',
});

export const TOO_MANY_CODES = defineProblem(429, 'too-many-codes', {
  nl: 'Er zijn te veel codes aangevraagd. Gebruik de laatste, of probeer het over een uur opnieuw.',
  en: 'Too many codes were requested. Use the last one, or try again in an hour.',
});

export const TOO_MANY_GUESSES = defineProblem(429, 'too-many-guesses', {
  nl: 'Er zijn te veel verkeerde codes ingevuld. Probeer het later opnieuw.',
  en: 'Too many wrong codes were entered. Try again later.',
});

export const DEVICE_NOT_FOUND = defineProblem(404, 'device-not-found', {
  nl: 'Dit apparaat is niet ingelogd.',
  en: 'This device is not signed in.',
});
