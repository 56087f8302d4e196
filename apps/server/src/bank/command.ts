import type { Command } from 'commander';

export function addInspectBankCommand(_inspect: Command): void {}
