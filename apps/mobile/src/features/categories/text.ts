import { defineText } from '@childminder/core/language';

export const categoriesText = defineText({
  nl: {
    title: 'Categorieën',
    category: 'Categorie',
    add: 'Categorie toevoegen',
    sides: { income: 'Inkomsten', expense: 'Kosten' },
    deductibility: { full: 'Helemaal aftrekbaar', limited: '80% aftrekbaar', none: 'Niet aftrekbaar' },
    hidden: 'Verborgen',
    name: 'Naam',
    side: 'Inkomsten of kosten?',
    countsAs: 'Is het aftrekbaar?',
    appliesToAllYears: 'Dit geldt voor alle kosten in deze categorie, ook in eerdere jaren.',
    offered: 'Tonen in formulieren',
    offeredHint: 'Wat je al hebt geboekt blijft altijd meetellen.',
    saved: 'Categorie opgeslagen',
    problems: {
      'name-taken': 'Deze categorie bestaat al.',
      'used-in-closed-year':
        'Dit zou een afgesloten jaar veranderen. Maak voor je nieuwe kosten een eigen categorie.',
    },
  },
  en: {
    title: 'Categories',
    category: 'Category',
    add: 'Add category',
    sides: { income: 'Income', expense: 'Expenses' },
    deductibility: { full: 'Fully deductible', limited: '80% deductible', none: 'Not deductible' },
    hidden: 'Hidden',
    name: 'Name',
    side: 'Income or expenses?',
    countsAs: 'Is it deductible?',
    appliesToAllYears: 'This applies to all expenses in this category, in earlier years too.',
    offered: 'Show in forms',
    offeredHint: 'What you have already booked always keeps counting.',
    saved: 'Category saved',
    problems: {
      'name-taken': 'This category already exists.',
      'used-in-closed-year':
        'This would alter a closed year. Make a category of your own for your new expenses.',
    },
  },
});
