export type { Findable, FindableKind } from './findables';
export { buildSearchIndex, type SearchIndex, searchFor } from './search';
