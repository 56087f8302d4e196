export type { Findable, FindableKind } from './findables';
export { buildSearchIndex, type SearchIndex, search } from './search';
