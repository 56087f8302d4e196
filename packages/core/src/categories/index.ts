export * from './categories';
export * from './category';
export * from './category-form';
export * from './system-categories';
