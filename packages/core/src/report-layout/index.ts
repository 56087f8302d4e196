export * from './blocks';
export * from './file-name';
export type { Html } from './html';
export * from './report';
export * from './report-style';
