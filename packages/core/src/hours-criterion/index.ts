export * from './log-report';
export * from './other-work';
export * from './progress';
export * from './work-log';
