import type { NotificationRequestInput } from 'expo-notifications';
import { expect, scenario } from '../../../../../e2e/support/phone/scenario';
import { aChild, aSchedule } from '../../../../../packages/core/src/hours/testing/care-records';

const mockPhone = { allowed: true, scheduled: [] as NotificationRequestInput[] };

jest.mock('expo-notifications', () => ({
  ...jest.requireActual('expo-notifications/build/Notifications.types'),
  ...jest.requireActual('expo-notifications/build/NotificationChannelManager.types'),
  setNotificationChannelAsync: async () => null,
  requestPermissionsAsync: async () => ({ granted: mockPhone.allowed }),
  cancelAllScheduledNotificationsAsync: async () => mockPhone.scheduled.splice(0),
  scheduleNotificationAsync: async (request: NotificationRequestInput) => mockPhone.scheduled.push(request),
}));

const twoMondays = aChild({ schedules: [aSchedule('2026-06-15', [1])], endDate: '2026-06-22' });

scenario(
  'the reminder is set for each day that she still has to confirm',
  { records: [twoMondays] },
  async (app) => {
    mockPhone.allowed = false;
    await app.tap('Uren', 'Meer over uren', 'Herinnering', 'Herinner mij aan mijn uren', 'Opslaan');
    await app.see('Instellingen openen', 'De app mag geen meldingen sturen');
    expect(mockPhone.scheduled).toEqual([]);

    mockPhone.allowed = true;
    await app.tap('Opslaan');
    await app.until(() => mockPhone.scheduled.length === 2, 'a reminder on both Mondays');

    await app.tap('Bevestig 1 opvangmoment');
    await app.until(() => mockPhone.scheduled.length === 1, 'today’s reminder to go');
    expect(mockPhone.scheduled[0]?.trigger).toMatchObject({
      type: 'date',
      date: Date.parse('2026-06-22T18:30+02:00'),
    });

    await app.tap('Meer over uren');
    await app.see('Herinnering Om 18:30');
    await app.tap('Herinnering', 'Herinner mij aan mijn uren', 'Opslaan');
    await app.until(() => mockPhone.scheduled.length === 0, 'all reminders to go');
  },
);
