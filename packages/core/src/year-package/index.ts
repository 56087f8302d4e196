export * from './export-jobs';
export * from './overview-text';
export * from './year-files';
