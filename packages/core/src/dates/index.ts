export * from './days';
export * from './durations';
export * from './format';
export * from './parse';
export * from './times';
