import { defineProblem } from '../http/problem';

export const MAX_MESSAGES_PER_HOUR = 120;

export const TOO_MANY_MESSAGES = defineProblem(429, 'too-many-messages', {
  nl: `Je kunt hooguit ${MAX_MESSAGES_PER_HOUR} berichten per uur sturen. Probeer het later opnieuw.`,
  en: `You can send at most ${MAX_MESSAGES_PER_HOUR} messages an hour. Try again later.`,
});

export const ATTACHMENT_INVALID = defineProblem(422, 'attachment-invalid', {
  nl: 'De bijlage is niet geüpload of is geen foto.',
  en: 'The attachment has not been uploaded, or is not an image.',
});

export const THREAD_NOT_FOUND = defineProblem(404, 'thread-not-found', {
  nl: 'Dit gesprek bestaat niet meer.',
  en: 'This thread no longer exists.',
});

export const IMAGE_NOT_FOUND = defineProblem(404, 'image-not-found', {
  nl: 'Bij dit bericht hoort geen foto.',
  en: 'This message has no image.',
});
