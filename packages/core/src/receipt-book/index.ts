export * from './numbering';
export * from './photo-budget';
export * from './receipt-index';
