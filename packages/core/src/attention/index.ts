export * from './items';
export * from './question';
