export * from './apply-review';
export * from './choice';
export type { BankRow } from './rows';
export * from './start-review';
