import { cleanText, dayReader, readCents, refuseFile, sideNamedBy } from '../import-tables';
import { type Details, splitDetails } from './details';
import { accountKey, emptyStatement, isEuro, type Statement } from './transaction';
import { readXmlRecords, type XmlRecord } from './xml-records';

const NOT_BOOKED = ['PDNG', 'INFO', 'FUTR'];

export function isCamt053(text: string): boolean {
  return /<(?:\w+:)?BkToCstmrStmt\b/.test(text.slice(0, 5000));
}

/** The texts at the first of the paths that has any. */
function texts(record: XmlRecord, ...paths: string[]): readonly string[] {
  return record.get(paths.find((path) => record.has(path)) ?? '') ?? [];
}

const first = (record: XmlRecord, ...paths: string[]): string => texts(record, ...paths)[0] ?? '';

function signedCentsOf(record: XmlRecord, entryNumber: number): number {
  const mark = first(record, 'CdtDbtInd');
  const side = sideNamedBy(mark) ?? refuseFile('side-unknown', entryNumber, mark);
  // The schema allows five decimals, always after a point.
  const cents = readCents(first(record, 'Amt').replace(/(\.\d\d)0{1,3}$/, '$1'), entryNumber);
  return side === 'income' ? cents : 0 - cents;
}

/** A batch counts once, with the names and messages of all its payments. */
function detailsOf(entry: XmlRecord, amountCents: number): Details {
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

export function readCamt053(text: string): Statement {
  const statement = emptyStatement('camt053');
  const readDay = dayReader('day-first');
  const balances = new Map<string, number>();
  let account = '';
  let entryNumber = 0;
  let sumCents = 0;

  readXmlRecords(text.slice(text.indexOf('<'), text.lastIndexOf('>') + 1), {
    Acct(record) {
      account = accountKey(first(record, 'Id/IBAN', 'Id/Othr/Id'));
    },
    Bal(balance) {
      if (isEuro(first(balance, 'Amt@Ccy')))
        balances.set(first(balance, 'Tp/CdOrPrtry/Cd'), signedCentsOf(balance, 0));
    },
    Ntry(entry) {
      entryNumber += 1;
      const currency = first(entry, 'Amt@Ccy');
      if (NOT_BOOKED.includes(first(entry, 'Sts/Cd', 'Sts'))) statement.notCompleted += 1;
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
    },
    Stmt() {
      const openingCents = balances.get('OPBD') ?? balances.get('PRCD');
      const closingCents = balances.get('CLBD');
      if (openingCents !== undefined && closingCents !== undefined) {
        statement.balancesAgree &&= openingCents + sumCents === closingCents;
      }
      balances.clear();
      sumCents = 0;
    },
  });
  return statement;
}
