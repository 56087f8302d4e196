export { auditFile } from './audit-file';
