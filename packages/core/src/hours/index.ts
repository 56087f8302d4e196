export * from './care-ids';
export * from './copy-week';
export * from './double-counting';
export * from './entries';
export * from './hour-form';
export * from './income-from-hours';
export { invoicedIncomeIds } from './locks';
export * from './price';
export * from './time-span';
