export * from './year-files';
