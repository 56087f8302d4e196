export * from './audit-file';
