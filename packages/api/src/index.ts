export * from './client';
export type { paths } from './schema.generated';
