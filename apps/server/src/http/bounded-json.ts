import type { App } from './app';
import { defineProblem, type Problem, ProblemError } from './problem';

export const MAX_JSON_DEPTH = 32;
export const MAX_JSON_VALUES = 250_000;

const TOO_DEEP = defineProblem(413, 'nesting-too-deep', {
  nl: `Het verzoek is dieper genest dan de limiet van ${MAX_JSON_DEPTH} niveaus.`,
  en: `The request is nested deeper than the limit of ${MAX_JSON_DEPTH} levels.`,
});

const TOO_MANY_VALUES = defineProblem(413, 'too-many-values', {
  nl: `Het verzoek bevat meer dan de limiet van ${MAX_JSON_VALUES} waarden.`,
  en: `The request holds more than the limit of ${MAX_JSON_VALUES} values.`,
});

/** Counts without parsing: a few megabytes of brackets would take hundreds to hold as objects. */
export function findExcess(json: string): Problem | undefined {
  let depth = 0;
  let values = 0;
  let isInString = false;
  for (let index = 0; index < json.length; index++) {
    const character = json[index];
    if (isInString) {
      if (character === '\\') index++;
      else if (character === '"') isInString = false;
    } else if (character === '"') isInString = true;
    else if (character === ']' || character === '}') depth--;
    else if (character === ',' || character === '[' || character === '{') {
      if (character !== ',' && ++depth > MAX_JSON_DEPTH) return TOO_DEEP;
      if (++values > MAX_JSON_VALUES) return TOO_MANY_VALUES;
    }
  }
  return undefined;
}

export function parseBoundedJson(app: App): void {
  const parseJson = app.getDefaultJsonParser('error', 'error');
  app.addContentTypeParser<string>('application/json', { parseAs: 'string' }, (request, json, done) => {
    // Many clients send this content type with every POST, also with one that has no body.
    if (json === '') return done(null, undefined);
    const excess = findExcess(json);
    if (excess) return done(new ProblemError(excess, { field: 'body' }));
    return parseJson(request, json, done);
  });
}
