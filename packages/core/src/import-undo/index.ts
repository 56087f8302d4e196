export { type ImportTrace, takeBack, traceOf } from './import-trace';
