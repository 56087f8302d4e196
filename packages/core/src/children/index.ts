export * from './child-form';
export * from './contract-form';
export * from './roster';
export * from './terms';
