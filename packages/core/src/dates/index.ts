export * from './days';
export * from './format';
export * from './parse';
export * from './times';
