import type { Command } from 'commander';

export function addInspectReceiptCommand(_inspect: Command): void {}
