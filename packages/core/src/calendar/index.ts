export * from './agenda';
export * from './event-form';
export * from './month-grid';
export * from './titles';
