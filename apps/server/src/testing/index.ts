export * from './outbox';
export * from './sign-in';
export * from './test-server';
