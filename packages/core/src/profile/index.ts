export * from './forms';
export * from './years';
