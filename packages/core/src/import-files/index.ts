export * from './csv';
export * from './open-file';
export * from './read-tables';
