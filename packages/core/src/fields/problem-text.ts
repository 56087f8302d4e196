import { defineText } from '../language';
import { FIRST_YEAR, LAST_YEAR, MAX_LINE_LENGTH, MAX_NOTE_LENGTH } from './limits';

/** The words for the problem codes that all forms share. */
export const fieldProblemText = defineText({
  nl: {
    invalid: 'Dit klopt niet. Kijk het nog even na.',
    required: 'Vul dit in.',
    'line-too-long': `Gebruik hooguit ${MAX_LINE_LENGTH} tekens.`,
    'note-too-long': `Gebruik hooguit ${MAX_NOTE_LENGTH} tekens.`,
    'email-invalid': 'Dit is geen e-mailadres. Schrijf het als naam@voorbeeld.nl.',
    'number-invalid': 'Vul een getal in, zoals 7,50.',
    'number-too-precise':
      'Er staan te veel cijfers achter de komma of punt. Schrijf duizendtallen zonder punt, zoals 1250.',
    'amount-too-large': 'Een bedrag mag hooguit €\u00a01.000.000 zijn.',
    'amount-negative': 'Dit bedrag mag niet onder nul zijn.',
    'amount-not-positive': 'Vul een bedrag boven nul in.',
    'hourly-rate-too-high': 'Een uurtarief mag hooguit €\u00a0100 zijn. Mist er een komma?',
    'mileage-rate-too-high': 'Vul het bedrag in euro’s in, zoals 0,25.',
    'percentage-invalid': 'Vul een heel getal van 0 tot en met 100 in.',
    'year-invalid': `Kies een jaar van ${FIRST_YEAR} tot en met ${LAST_YEAR}.`,
    'date-invalid': 'Deze datum bestaat niet. Schrijf dag-maand-jaar, zoals 31-01-2027.',
    'time-invalid': 'Vul een tijd in, zoals 8:30.',
    'end-before-start': 'Het einde moet na het begin liggen.',
    'km-out-of-range': 'Vul een afstand van 0,1 tot en met 2.000 km in.',
  },
  en: {
    invalid: 'This is not right. Please check it.',
    required: 'Fill this in.',
    'line-too-long': `Use at most ${MAX_LINE_LENGTH} characters.`,
    'note-too-long': `Use at most ${MAX_NOTE_LENGTH} characters.`,
    'email-invalid': 'This is not an e-mail address. Write it as name@example.com.',
    'number-invalid': 'Enter a number, such as 7.50.',
    'number-too-precise':
      'There are too many digits after the point or comma. Write thousands without a separator, such as 1250.',
    'amount-too-large': 'An amount can be at most €1,000,000.',
    'amount-negative': 'This amount cannot be below zero.',
    'amount-not-positive': 'Enter an amount above zero.',
    'hourly-rate-too-high': 'An hourly rate can be at most €100. Is a decimal point missing?',
    'mileage-rate-too-high': 'Enter the amount in euros, such as 0.25.',
    'percentage-invalid': 'Enter a whole number from 0 to 100.',
    'year-invalid': `Choose a year from ${FIRST_YEAR} to ${LAST_YEAR}.`,
    'date-invalid': 'This date does not exist. Write day-month-year, such as 31-01-2027.',
    'time-invalid': 'Enter a time, such as 8:30.',
    'end-before-start': 'The end must come after the start.',
    'km-out-of-range': 'Enter a distance from 0.1 to 2,000 km.',
  },
});
