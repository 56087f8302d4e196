export { type InvoiceDetails, invoiceForm, invoiceFormValues } from './invoice-form';
export { invoiceReport, yearInvoicesReport } from './invoice-report';
export { hasTakenNumber, invoiceNumber, invoicesFor, issueInvoice, unbookedPartOf } from './invoices';
export { type PaymentState, paymentStateOf, type Statement, statementsOf } from './statement';
export { statementReport, statementText } from './statement-report';
