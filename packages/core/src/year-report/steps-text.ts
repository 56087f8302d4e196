import { defineText } from '../language';

type Term = readonly [label: string, hint?: string];

const terms = <Code extends string>(byCode: Record<Code, Term>): Record<Code, Term> => byCode;

export const stepsText = defineText({
  nl: {
    terms: terms({
      income: ['Inkomsten'],
      costs: ['Aftrekbare kosten'],
      mileage: ['Kilometers'],
      depreciation: ['Afschrijving', 'Het deel van je grote aankopen dat bij dit jaar hoort.'],
      disposal: ['Verkochte bedrijfsmiddelen', 'De opbrengst min de boekwaarde.'],
      KIA: ['Investeringsaftrek', 'Extra aftrek voor de grote aankopen van dit jaar.'],
      profit: ['Winst'],
      SELF: ['Zelfstandigenaftrek', 'Voor ondernemers die 1.225 uur per jaar werken.'],
      STARTER: ['Startersaftrek', 'Extra aftrek in je eerste jaren als ondernemer.'],
      SME: [
        'MKB-winstvrijstelling',
        'Een vast deel van je winst of verlies telt niet mee. In je aangifte gebeurt dit altijd.',
      ],
      'other-income': ['Loon, pensioen of uitkering'],
      'unused-loss': ['Verlies dat dit jaar niet meetelt', 'Je inkomen komt niet onder nul.'],
      'taxable-income': ['Belastbaar inkomen', 'Hierover wordt de belasting berekend.'],
      brackets: ['Belasting vóór kortingen'],
      general: ['Algemene heffingskorting', 'Korting voor iedereen, lager bij een hoger inkomen.'],
      labour: ['Arbeidskorting', 'Korting omdat je werkt.'],
      combination: ['Combinatiekorting', 'Korting omdat je werkt en een kind onder de 12 hebt.'],
      elderly: ['Ouderenkorting', 'Korting vanaf de AOW-leeftijd.'],
      'unused-credits': ['Korting die vervalt', 'Je krijgt niet meer korting dan je belasting betaalt.'],
      'income-tax': ['Inkomstenbelasting'],
      zvw: ['Bijdrage Zvw', 'Voor de zorgverzekering. Hiervoor krijg je een aparte aanslag.'],
      'owed-anyway': ['Belasting over je andere inkomen', 'Die wordt al voor je ingehouden.'],
      extra: ['Geschatte belasting'],
    }),
    standing: {
      enacted: (): string => 'Dit is indicatief.',
      provisional: (year: number): string => `Dit is indicatief; de tarieven van ${year} zijn voorlopig.`,
      assumed: (year: number, tableYear: number): string =>
        `Dit is indicatief, met aangenomen tarieven: voor ${year} is er geen tabel, dus rekenen we met die van ${tableYear}.`,
    },
  },
  en: {
    terms: terms({
      income: ['Income'],
      costs: ['Deductible expenses'],
      mileage: ['Mileage'],
      depreciation: ['Depreciation', 'The part of your large purchases that belongs to this year.'],
      disposal: ['Assets sold', 'The proceeds less the book value.'],
      KIA: ['Investment allowance', 'An extra deduction for this year’s large purchases.'],
      profit: ['Profit'],
      SELF: [
        'Self-employed deduction',
        'Zelfstandigenaftrek: for entrepreneurs who work 1,225 hours a year.',
      ],
      STARTER: ['Starter’s deduction', 'Startersaftrek: extra in your first years as an entrepreneur.'],
      SME: [
        'Small business exemption',
        'MKB-winstvrijstelling: a fixed part of your profit or loss does not count. Your return always applies it.',
      ],
      'other-income': ['Wages, pension or benefits'],
      'unused-loss': ['Loss that does not count this year', 'Your income does not go below zero.'],
      'taxable-income': ['Taxable income', 'The tax is worked out on this.'],
      brackets: ['Tax before credits'],
      general: ['General tax credit', 'For everyone, and lower on a higher income.'],
      labour: ['Labour tax credit', 'Because you work.'],
      combination: ['Combination credit', 'Because you work and have a child under 12.'],
      elderly: ['Elderly person’s credit', 'From state pension age.'],
      'unused-credits': ['Credit that lapses', 'You get no more credit than you owe in tax.'],
      'income-tax': ['Income tax'],
      zvw: ['Zvw contribution', 'For health insurance. It comes as a separate assessment.'],
      'owed-anyway': ['Tax on your other income', 'This is already withheld for you.'],
      extra: ['Estimated tax'],
    }),
    standing: {
      enacted: (): string => 'This is indicative.',
      provisional: (year: number): string => `This is indicative; the rates for ${year} are provisional.`,
      assumed: (year: number, tableYear: number): string =>
        `This is indicative, with assumed rates: there is no table for ${year}, so we use that of ${tableYear}.`,
    },
  },
});
