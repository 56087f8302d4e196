export * from './progress';
export * from './work-log';
