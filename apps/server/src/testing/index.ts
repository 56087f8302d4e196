export * from './http';
export * from './outbox';
export * from './records';
export * from './server-process';
export * from './sign-in';
export * from './test-place';
export * from './test-server';
