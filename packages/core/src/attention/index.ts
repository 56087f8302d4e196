export { type AttentionItem, attentionItems } from './items';
export { type Answer, type Question, questionFor } from './question';
