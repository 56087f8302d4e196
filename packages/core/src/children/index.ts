export * from './roster';
export * from './terms';
