import type { Command } from 'commander';
import { printJson, readInputFile } from '../cli/terminal';

export function addInspectBankCommand(inspect: Command): void {
  inspect
    .command('bank')
    .description('list the transactions in a bank file')
    .argument('<file>', "a bank's CSV, TAB, XLSX, MT940 or CAMT.053 file, or a ZIP of them")
    .action(async (file: string) => {
      const { describeBankWarning, readBankFile } = await import('@childminder/core/bank');
      const { describeFileProblem, MAX_IMPORT_BYTES } = await import('@childminder/core/import-tables');
      const read = await readBankFile(await readInputFile(file, MAX_IMPORT_BYTES));
      if (!read.ok) throw new Error(describeFileProblem(read.problem, 'en'));
      printJson({
        transactions: read.value.transactions.map(({ account: _account, ...transaction }) => transaction),
        warnings: read.value.warnings.map((warning) => describeBankWarning(warning, 'en')),
      });
    });
}
