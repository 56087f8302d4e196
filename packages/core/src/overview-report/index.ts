export * from './overview-report';
export * from './overview-text';
