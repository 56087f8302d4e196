export * from './planned-care';
