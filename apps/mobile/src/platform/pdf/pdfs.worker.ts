import { answerWith } from '../web-worker';
import { pdfTools } from './pdf-tools';

answerWith(([name, input]: [keyof typeof pdfTools, never]) => pdfTools[name](input));
