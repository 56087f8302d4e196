export * from './cells';
export * from './day-cells';
export * from './file-problem';
export * from './problem-text';
export * from './table';
