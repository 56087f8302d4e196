export * from './asset-form';
export * from './booking';
export * from './booking-forms';
export * from './party';
export * from './recurring-costs';
