export type { Findable, FindableKind } from './findables';
export * from './search';
