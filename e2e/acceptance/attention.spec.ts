import { aChild, anEntry, bookAll, booksWith } from '../../packages/core/src/hours/testing/care-records';
import { scenario } from '../support/scenario';

const sameMorning = ['phone', 'laptop'].map((id) => anEntry('2026-03-02 08:00-13:30', aChild(), { id }));
const incomes = sameMorning.flatMap((entry) => bookAll(booksWith(aChild(), entry)));

scenario(
  'a morning that two devices each entered and booked counts once, and two taps settle it',
  { records: [aChild(), ...sameMorning, ...incomes] },
  async (app) => {
    await app.see('Inkomsten € 41');
    await app.tap('Aandacht nodig');
    await app.see('Dezelfde uren zijn twee keer als inkomsten geboekt');
    await app.tap('Deze houden: Andere versie');
    await app.see('op hetzelfde moment twee keer uren', 'Al als inkomsten geboekt');
    await app.tap('Deze houden: Al als inkomsten geboekt');
    await app.see('Alles is opgeslagen');
    await app.tap('Terug');
    await app.see('Inkomsten € 41');
  },
);

const [stays, moved] = [anEntry('2026-03-02 08:00-13:30'), anEntry('2026-03-03 08:00-12:00')];
const trace = { id: 'trace', kind: 'movedEntry', entryId: moved.id, date: moved.date } as const;

scenario(
  'hours that one device booked while another moved them to another year leave the income',
  { records: [aChild(), stays, trace, ...bookAll(booksWith(aChild(), stays, moved))] },
  async (app) => {
    await app.see('Inkomsten € 41');
    await app.tap('Aandacht nodig');
    await app.see('naar een ander jaar verplaatst', 'Bedrag € 71,25');
    await app.tap('Deze houden: Telt nu mee');
    await app.see('Alles is opgeslagen');
    await app.tap('Terug');
    await app.see('Inkomsten € 41');
  },
);
