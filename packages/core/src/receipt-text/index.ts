export { Ballot, readReceiptText } from './readings';
