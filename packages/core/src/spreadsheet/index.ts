export * from './guess-layout';
export * from './plan-import';
export * from './sheet-layout';
