import { XMLParser, XMLValidator } from 'fast-xml-parser';
import { cleanText, dayReader, readCents, refuseFile, sideNamedBy } from '../tables';
import { type Details, splitDetails } from './details';
import { accountKey, emptyStatement, isEuro, type Statement } from './transaction';

const parser = new XMLParser({
  removeNSPrefix: true,
  parseTagValue: false,
  ignoreAttributes: false,
  htmlEntities: true,
});

export function isCamt053(text: string): boolean {
  return /<(?:\w+:)?BkToCstmrStmt\b/.test(text.slice(0, 5000));
}

/** Every element at the end of a path such as `NtryDtls/TxDtls`, whether a step occurs once or often. */
function all(node: unknown, path: string): unknown[] {
  let nodes = [node];
  for (const name of path.split('/')) {
    nodes = nodes.flatMap((parent) => (parent as Record<string, unknown> | undefined)?.[name] ?? []);
  }
  return nodes;
}

function textOf(node: unknown): string {
  const text = typeof node === 'string' ? node : all(node, '#text')[0];
  return typeof text === 'string' ? text.trim() : '';
}

/** The texts at the first of the paths that has any. */
function texts(node: unknown, ...paths: string[]): string[] {
  for (const path of paths) {
    const found = all(node, path).map(textOf).filter(Boolean);
    if (found.length > 0) return found;
  }
  return [];
}

const first = (node: unknown, ...paths: string[]): string => texts(node, ...paths)[0] ?? '';

function signedCentsOf(node: unknown, entryNumber: number): number {
  const mark = first(node, 'CdtDbtInd');
  const side = sideNamedBy(mark) ?? refuseFile('side-unknown', entryNumber, mark);
  // The schema allows five decimals, always after a point.
  const cents = readCents(first(node, 'Amt').replace(/(\.\d\d)0{1,3}$/, '$1'), entryNumber);
  return side === 'income' ? cents : 0 - cents;
}

/** A batch counts once, with the names and messages of all its payments. */
function detailsOf(entry: unknown, amountCents: number): Details {
  // A reversal keeps the parties of the payment that it undoes.
  const role = amountCents > 0 !== (first(entry, 'RvslInd') === 'true') ? 'Dbtr' : 'Cdtr';
  const party = `NtryDtls/TxDtls/RltdPties/${role}`;
  const names = texts(entry, `${party}/Nm`, `${party}/Pty/Nm`);
  const messages = texts(entry, 'NtryDtls/TxDtls/RmtInf/Ustrd', 'NtryDtls/TxDtls/RmtInf/Strd/CdtrRefInf/Ref');
  const packed = splitDetails(first(entry, 'AddtlNtryInf', 'NtryDtls/TxDtls/AddtlTxInf'));
  return {
    counterparty: cleanText([...new Set(names)].join(', ')) || packed.counterparty,
    description: cleanText(messages.join(' ')) || packed.description,
  };
}

function balanceCentsOf(report: unknown, codes: readonly string[]): number | undefined {
  const balance = all(report, 'Bal').find(
    (node) => codes.includes(first(node, 'Tp/CdOrPrtry/Cd')) && isEuro(first(node, 'Amt/@_Ccy')),
  );
  return balance === undefined ? undefined : signedCentsOf(balance, 0);
}

function parse(text: string): unknown {
  const xml = text.slice(text.indexOf('<'), text.lastIndexOf('>') + 1);
  const verdict = XMLValidator.validate(xml);
  if (verdict !== true) refuseFile('file-damaged', verdict.err.line);
  // No bank defines entities, and they are how a small file unfolds into a huge one.
  if (xml.includes('<!ENTITY')) refuseFile('file-damaged');
  try {
    return parser.parse(xml);
  } catch {
    return refuseFile('file-damaged');
  }
}

export function readCamt053(text: string): Statement {
  const statement = emptyStatement();
  const readDay = dayReader('day-first');
  const reports = all(parse(text), 'Document/BkToCstmrStmt/Stmt');
  if (reports.length === 0) refuseFile('file-damaged');

  let entryNumber = 0;
  for (const report of reports) {
    const account = accountKey(first(report, 'Acct/Id/IBAN', 'Acct/Id/Othr/Id'));
    let sumCents = 0;
    for (const entry of all(report, 'Ntry')) {
      entryNumber += 1;
      const currency = first(entry, 'Amt/@_Ccy');
      if (['PDNG', 'INFO', 'FUTR'].includes(first(entry, 'Sts/Cd', 'Sts'))) statement.notCompleted += 1;
      else if (!isEuro(currency)) statement.otherCurrencies.push(currency);
      else {
        const date = readDay(
          first(entry, 'BookgDt/Dt', 'BookgDt/DtTm', 'ValDt/Dt', 'ValDt/DtTm'),
          entryNumber,
        );
        const amountCents = signedCentsOf(entry, entryNumber);
        statement.transactions.push({ date, amountCents, ...detailsOf(entry, amountCents), account });
        sumCents += amountCents;
      }
    }
    const openingCents = balanceCentsOf(report, ['OPBD', 'PRCD']);
    const closingCents = balanceCentsOf(report, ['CLBD']);
    if (openingCents === undefined || closingCents === undefined) continue;
    statement.balancesAgree &&= openingCents + sumCents === closingCents;
  }
  return statement;
}
