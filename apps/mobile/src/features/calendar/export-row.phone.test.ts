import { shareAsync } from 'expo-sharing';
import { phoneFiles } from '../../../../../e2e/support/phone/files';
import { scenario } from '../../../../../e2e/support/phone/scenario';
import { eventOn } from '../../../../../packages/core/src/calendar/testing/events';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn(async () => {}) }));

scenario(
  'the year goes to the share sheet as an .ics file',
  { records: [eventOn('2026-06-20', { title: 'Crèche' })] },
  async (app) => {
    await app.tap('Agenda', 'Zet 2026 in een andere agenda');
    await app.until(() => jest.mocked(shareAsync).mock.calls.length === 1, 'the share sheet');

    const [uri, options] = jest.mocked(shareAsync).mock.calls[0];
    expect(options).toEqual({ mimeType: 'text/calendar' });
    expect(Buffer.from(phoneFiles.read(uri)).toString()).toContain(
      'DTEND;VALUE=DATE:20260621\r\nSUMMARY:Crèche',
    );
  },
);
