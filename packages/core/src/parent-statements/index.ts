export * from './invoice-form';
export * from './invoice-report';
export * from './invoices';
export * from './statement';
export * from './statement-report';
