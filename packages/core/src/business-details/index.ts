export { businessProblemText, formatIban, typedChamberNumber, typedIban, typedTaxNumber } from './numbers';
