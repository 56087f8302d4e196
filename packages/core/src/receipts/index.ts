export * from './cut-short';
export * from './file-problem-text';
export * from './files';
export * from './links';
export * from './proposal';
export * from './receipt-form';
