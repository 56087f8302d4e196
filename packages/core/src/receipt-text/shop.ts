import { capitalize } from '../dates';
import { type Vote, winner } from './tally';

/** Where childminders often buy. A chain's logo is seldom legible, so its name counts anywhere near the top. */
const CHAINS =
  `Action, Albert Heijn, Aldi, Amazon, Babypark, Blokker, Bol.com, Bruna, Coolblue, Coop, Decathlon,
  DekaMarkt, Dirk, Ekoplaza, Etos, Gamma, HEMA, Heutink, Hoogvliet, Hornbach, IKEA, Intertoys, Intratuin, Jumbo,
  Karwei, Kruidvat, Kwantum, Lidl, Lobbes, Makro, MediaMarkt, Nettorama, Picnic, Pipoos, PLUS, Poiesz, Praxis,
  Prénatal, Primera, Sligro, Spar, Trekpleister, Vomar, Wehkamp, Wibra, Xenos, Zeeman`.split(/,\s+/);

const HEAD_LINES = 6;
const HEADING_LINES = 3;
const GREETING = /bedankt|welkom|thank|welcome|wishes|wenst|dank|www/i;
const COMPANY = /^(\p{L}[\p{L}&'’. -]{1,40}?),? (?:B\.?V|N\.?V|V\.?O\.?F|GmbH|AG|Ltd)\b/u;
const WEB_ADDRESS = /(?:w{2,3}\. ?|@)([a-z][a-z-]{2,30})\. ?[a-z]{2}/i;
/** What OCR makes of the paper's edge, at either end of a line. */
const SPECKS = /^(?:[^\p{L}\d]|\p{Ll} ){1,8}|(?: (?:[^\p{L}\d\s]{1,3}|\p{Ll}))+$/gu;
const NAME = /^\p{Lu}[\p{L}&'’. -]{2,40}$/u;
const NOT_A_NAME =
  /factuur|invoice|rechnung|bon\b|receipt|welkom|welcome|bedankt|kopie|order|number|nummer|klant|pagina|datum|tafel|straat|\b(?:mevr(?:ouw)?|dhr|de heer|t\.a\.v)\b|www|gmail|hotmail|outlook/i;

const wordsOf = (text: string): string =>
  ` ${text
    .toLowerCase()
    .replace('é', 'e')
    .replace(/[^a-z]+/g, ' ')} `;

function tidy(name: string): string {
  const chain = CHAINS.find((known) => wordsOf(name).startsWith(wordsOf(known)));
  return chain ?? name.trim().replace(/\p{Lu}{4,}/gu, (word) => capitalize(word.toLowerCase()));
}

function votesOnLine(line: string, inHead: boolean): Vote<string>[] {
  const company = COMPANY.exec(line)?.[1];
  const site = WEB_ADDRESS.exec(line)?.[1];
  const chain =
    inHead && !/\d[.,]\d\d/.test(line) && CHAINS.find((known) => wordsOf(line).includes(wordsOf(known)));
  return [
    ...(chain ? [{ value: chain, weight: 6 }] : []),
    ...(company ? [{ value: tidy(company), weight: inHead ? 4 : 2.5 }] : []),
    ...(site && !NOT_A_NAME.test(site) ? [{ value: tidy(capitalize(site.toLowerCase())), weight: 1.5 }] : []),
  ];
}

/** A till receipt opens with the shop's name. What OCR makes of a logo has no proper word in it. */
function headingVotes(head: readonly string[]): Vote<string>[] {
  const heading = head.find((line) => NAME.test(line) && /\p{L}{5}/u.test(line) && !NOT_A_NAME.test(line));
  return heading ? [{ value: tidy(heading), weight: 2 }] : [];
}

/** A short name in capitals at the top, such as NS or C&A, which comes back in the thanks or the web address. */
function initialsVotes(cells: readonly string[]): Vote<string>[] {
  const greetings = cells.filter((cell) => GREETING.test(cell)).join(' ');
  const initials =
    cells
      .slice(0, HEAD_LINES)
      .join(' ')
      .match(/\b[A-Z][A-Z&]{1,3}\b/g) ?? [];
  const name = initials.find(
    (word) => wordsOf(greetings).includes(wordsOf(word)) && !/^(WWW|NL|DE|EN|UW|JE|TOT|BON)$/.test(word),
  );
  return name ? [{ value: name, weight: 3 }] : [];
}

export function findShop(lines: readonly string[]): Vote<string> | undefined {
  const cells = lines
    .flatMap((line) => line.split('\t'))
    .map((cell) => cell.replace(SPECKS, ''))
    .filter((cell) => /\w{2}/.test(cell));
  const votes = cells.flatMap((cell, index) => votesOnLine(cell, index < HEAD_LINES));
  return winner([...votes, ...initialsVotes(cells), ...headingVotes(cells.slice(0, HEADING_LINES))], 0.5);
}
