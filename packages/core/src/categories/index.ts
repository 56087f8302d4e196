export * from './categories';
export * from './category';
export * from './system-categories';
