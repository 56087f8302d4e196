import { counted, defineText } from '@childminder/core/language';

export const overviewScreenText = defineText({
  nl: {
    title: 'Jaaroverzicht',
    profit: (year: number): string => `Winst ${year}`,
    emptyTitle: (year: number): string => `Nog niets in ${year}`,
    emptyText: 'Zodra je uren, inkomsten of kosten invult, staat hier je jaar.',
    costsAndMileage: 'Kosten en kilometers',
    inAndOut: (income: string, costs: string): string => `${income} in, ${costs} uit`,
    paid: (amount: string): string => `van ${amount} betaald`,
    trips: (count: number): string => counted(count, 'rit', 'ritten'),
    unbooked: (amount: string): string =>
      `${amount} aan uren is nog niet als inkomsten geboekt en telt hier niet mee.`,
    book: 'Uren als inkomsten boeken',
    workings: 'Bekijk de berekening',
  },
  en: {
    title: 'Annual overview',
    profit: (year) => `Profit ${year}`,
    emptyTitle: (year) => `Nothing in ${year} yet`,
    emptyText: 'Once you enter hours, income or expenses, your year shows here.',
    costsAndMileage: 'Expenses and mileage',
    inAndOut: (income, costs) => `${income} in, ${costs} out`,
    paid: (amount) => `of ${amount} paid`,
    trips: (count) => counted(count, 'trip', 'trips'),
    unbooked: (amount) => `Hours worth ${amount} are not booked as income yet, so they do not count here.`,
    book: 'Create income from hours',
    workings: 'See the calculation',
  },
});
