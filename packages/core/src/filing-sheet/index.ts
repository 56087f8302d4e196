export * from './filing-sheet';
export * from './text';
