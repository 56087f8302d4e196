import type { Command } from 'commander';
import { printJson, readInputFile } from '../cli/terminal';

const MAX_FILE_BYTES = 50 * 1024 * 1024;

export function addInspectTaxCommand(inspect: Command): void {
  inspect
    .command('tax')
    .description('work out the tax of each case in a file')
    .argument('<file>', 'JSON of the form {"cases": [{"input": …}]}')
    .action(async (file: string) => {
      const { inspectTax } = await import('@childminder/core/tax');
      const outputs = inspectTax(parseJson(await readInputFile(file, MAX_FILE_BYTES), file));
      if (!outputs.ok) throw new Error(outputs.problem);
      printJson(outputs.value);
    });
}

function parseJson(bytes: Uint8Array, file: string): unknown {
  try {
    return JSON.parse(new TextDecoder().decode(bytes));
  } catch (error) {
    throw new Error(`${file} is not JSON: ${(error as Error).message}`);
  }
}
