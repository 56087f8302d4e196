export { overviewReport } from './overview-report';
export { overviewText, taxHeading } from './overview-text';
