export * from './archive-format';
export * from './readable-files';
export * from './restore';
