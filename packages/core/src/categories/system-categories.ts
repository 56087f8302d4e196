import type { Category, Side } from './category';

type Definition = Pick<Category, 'id' | 'name' | 'hint'> &
  Partial<Pick<Category, 'deductibility' | 'returnGroup'>>;

const INCOME = [
  {
    id: 'care',
    name: { nl: 'Opvang', en: 'Childcare' },
    hint: {
      nl: 'Wat het gastouderbureau of de ouders je voor de opvang betalen.',
      en: 'What the agency or the parents pay you for childcare.',
    },
  },
  {
    id: 'allowance',
    name: { nl: 'Vergoedingen', en: 'Allowances' },
    hint: {
      nl: 'Wat ouders bijbetalen voor eten, luiers of uitstapjes.',
      en: 'What parents add for meals, nappies or outings.',
    },
  },
  {
    id: 'other',
    name: { nl: 'Overige inkomsten', en: 'Other income' },
    hint: {
      nl: 'Ander geld uit je opvang, zoals verkocht speelgoed.',
      en: 'Other money from your childcare, such as toys you sold.',
    },
  },
] as const satisfies Definition[];

// In the order of the form: the everyday ones first, those that do not count last.
const EXPENSE = [
  {
    id: 'toys',
    name: { nl: 'Speelgoed en knutselen', en: 'Toys and crafts' },
    hint: {
      nl: 'Speelgoed, boekjes en knutselspullen voor de opvangkinderen.',
      en: 'Toys, books and craft materials for the children you mind.',
    },
  },
  {
    id: 'meals',
    name: { nl: 'Eten en drinken, in je tarief', en: 'Food and drink, in your rate' },
    hint: {
      nl: 'Voor de opvangkinderen, als je de maaltijden doorberekent.',
      en: 'For the children you mind, when you charge for their meals.',
    },
  },
  {
    id: 'snacks',
    name: { nl: 'Eten en drinken, niet in je tarief', en: 'Food and drink, not in your rate' },
    hint: {
      nl: 'Bereken je het eten niet door, dan is 80% de veilige keuze.',
      en: 'When you do not charge for meals, 80% is the cautious choice.',
    },
    deductibility: 'limited',
  },
  {
    id: 'nappies',
    name: { nl: 'Luiers en doekjes', en: 'Nappies and wipes' },
    hint: {
      nl: 'Alleen als jij ze betaalt. Meestal doen de ouders dat.',
      en: 'Only if you bear the cost. Usually the parents do.',
    },
  },
  {
    id: 'reimbursed',
    name: { nl: 'Voorgeschoten voor ouders', en: 'Paid on behalf of parents' },
    hint: {
      nl: 'Alleen als je boekt wat de ouders terugbetalen, bij Vergoedingen.',
      en: 'Only if you book what the parents pay back, under Allowances.',
    },
  },
  {
    id: 'outdoor-play',
    name: { nl: 'Buitenspeelgoed', en: 'Outdoor play equipment' },
    hint: {
      nl: 'Meestal aftrekbaar, al denkt niet elke inspecteur er zo over.',
      en: 'Usually deductible, though some inspectors disagree.',
    },
  },
  {
    id: 'safety',
    name: { nl: 'Veiligheid', en: 'Safety' },
    hint: {
      nl: 'EHBO-doos, traphekjes, rookmelders. Wat vastzit kan worden geweigerd.',
      en: 'First-aid kit, stair gates, smoke alarms. Fixtures may be refused.',
    },
  },
  {
    id: 'cleaning',
    name: { nl: 'Schoonmaakmiddelen', en: 'Cleaning materials' },
    hint: {
      nl: 'Vaak opgevoerd, maar een rechter wees schoonmaak van de kamers af.',
      en: 'Often claimed, but a court refused the cleaning of rooms.',
    },
  },
  {
    id: 'training',
    name: { nl: 'Opleiding en registratie', en: 'Training and registration' },
    hint: {
      nl: 'Registratie, VOG, EHBO-cursus, bijscholing en vakbladen.',
      en: 'Registration, conduct certificate, first aid, courses and literature.',
    },
  },
  {
    id: 'insurance',
    name: { nl: 'Verzekeringen', en: 'Insurance' },
    hint: {
      nl: 'Verzekeringen voor je opvang, zoals aansprakelijkheid.',
      en: 'Insurance for your childcare, such as liability.',
    },
  },
  {
    id: 'administration',
    name: { nl: 'Administratie en bank', en: 'Bookkeeping and bank' },
    hint: {
      nl: 'Boekhouder, software, kantoorspullen en bankkosten.',
      en: 'Accountant, software, stationery and bank charges.',
    },
  },
  {
    id: 'bureau-fees',
    name: { nl: 'Gastouderbureau', en: 'Agency fees' },
    hint: {
      nl: 'Alleen de bureaukosten die je zelf betaalt.',
      en: 'Only the agency fees that you pay yourself.',
    },
  },
  {
    id: 'advertising',
    name: { nl: 'Reclame', en: 'Advertising' },
    hint: {
      nl: 'Folders, advertenties en je website.',
      en: 'Leaflets, adverts and your website.',
    },
  },
  {
    id: 'phone',
    name: { nl: 'Telefoon en internet', en: 'Phone and internet' },
    hint: {
      nl: 'Alleen het zakelijke deel, en niet je vaste lijn thuis.',
      en: 'Only the business share, and not your home landline.',
    },
    returnGroup: 'phone-internet',
  },
  {
    id: 'public-transport',
    name: { nl: 'Openbaar vervoer', en: 'Public transport' },
    hint: {
      nl: 'Bus, tram, trein of taxi voor je werk.',
      en: 'Bus, tram, train or taxi for your work.',
    },
    returnGroup: 'public-transport',
  },
  {
    id: 'workwear',
    name: { nl: 'Werkkleding', en: 'Workwear' },
    hint: {
      nl: 'Alleen echte werkkleding, of met een logo van minstens 70 cm².',
      en: 'Only true workwear, or with a logo of at least 70 cm².',
    },
  },
  {
    id: 'entertaining',
    name: { nl: 'Representatie', en: 'Entertaining' },
    hint: {
      nl: 'Zakelijke etentjes, relatiegeschenken en congressen.',
      en: 'Business meals, gifts and conferences.',
    },
    deductibility: 'limited',
  },
  {
    id: 'other-costs',
    name: { nl: 'Overige kosten', en: 'Other expenses' },
    hint: {
      nl: 'Andere kosten die je alleen voor de opvang maakt.',
      en: 'Other expenses that are only for your childcare.',
    },
  },
  {
    id: 'housing',
    name: { nl: 'Huur en energie', en: 'Rent and energy' },
    hint: {
      nl: 'Alleen aftrekbaar bij een zelfstandige werkruimte, en dat is zeldzaam.',
      en: 'Only deductible for a self-contained workspace, which is rare.',
    },
    deductibility: 'none',
  },
  {
    id: 'furniture',
    name: { nl: 'Meubels', en: 'Furniture' },
    hint: {
      nl: 'Een bank, box of kinderstoel geldt meestal als inrichting van je huis.',
      en: 'A sofa, playpen or high chair generally counts as furnishing your home.',
    },
    deductibility: 'none',
  },
  {
    id: 'fuel-parking',
    name: { nl: 'Brandstof en parkeren', en: 'Fuel and parking' },
    hint: {
      nl: 'Zit al in het bedrag per kilometer. Noteer de rit.',
      en: 'Already covered by the rate per kilometre. Log the trip.',
    },
    deductibility: 'none',
    returnGroup: 'own-transport',
  },
  {
    id: 'computer',
    name: { nl: 'Eigen computer en audio', en: 'Own computer and audio' },
    hint: {
      nl: 'Apparatuur die van jou privé is, telt niet mee.',
      en: 'Equipment that you own privately does not count.',
    },
    deductibility: 'none',
  },
  {
    id: 'personal',
    name: { nl: 'Privé, boetes en belasting', en: 'Personal, fines and tax' },
    hint: {
      nl: 'Verzorging, boetes, inkomstenbelasting en Zvw zijn geen kosten.',
      en: 'Personal care, fines, income tax and Zvw are not costs.',
    },
    deductibility: 'none',
  },
  {
    id: 'own-premiums',
    name: { nl: 'AOV en lijfrente', en: 'Disability and annuity premiums' },
    hint: {
      nl: 'Geen bedrijfskosten. Je trekt ze ergens anders in je aangifte af.',
      en: 'Not a business cost. You claim them elsewhere in your return.',
    },
    deductibility: 'none',
  },
] as const satisfies Definition[];

export type SystemCategoryId = (typeof INCOME | typeof EXPENSE)[number]['id'];

export const CARE_CATEGORY_ID = 'care' satisfies SystemCategoryId;

export const OTHER_CATEGORY_ID = { income: 'other', expense: 'other-costs' } as const satisfies Record<
  Side,
  SystemCategoryId
>;

function systemCategory(side: Side, definition: Definition): Category {
  return { side, deductibility: 'full', returnGroup: 'other', system: true, archived: false, ...definition };
}

export const SYSTEM_CATEGORIES: readonly Category[] = [
  ...INCOME.map((definition) => systemCategory('income', definition)),
  ...EXPENSE.map((definition) => systemCategory('expense', definition)),
];
