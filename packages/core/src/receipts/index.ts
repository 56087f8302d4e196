export * from './files';
export * from './links';
