import { expect, scenario } from '../support/scenario';

scenario(
  'check 11: a message sent offline is pending, and goes out once on reconnecting',
  {},
  async (app) => {
    await app.tap('Meer', 'Chat met de helpdesk');
    await app.setOnline(false);
    for (const text of ['Is een box aftrekbaar?', 'En een traphekje?']) {
      await app.fill('Je bericht', text);
      await app.tap('Versturen');
      await app.see(`${text} Wacht op versturen`);
    }
    expect(await app.valueOf('Je bericht')).toBe('');

    await app.setOnline(true);
    await app.see(/Is een box aftrekbaar\? .*Verstuurd En een traphekje\? .*Verstuurd/);
    await app.seeNo('Wacht op versturen');
    expect((await app.text()).match(/Verstuurd/g)).toHaveLength(2);
  },
);
