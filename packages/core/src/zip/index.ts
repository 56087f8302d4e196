export * from './read-zip';
export * from './write-zip';
