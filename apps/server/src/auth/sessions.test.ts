import { DAY_MS, HOUR_MS } from '@childminder/core/dates';
import { expect, test } from 'vitest';
import { serverForTest } from '../testing/test-scope';
import { describeDevice } from './device-name';

test('signing out ends that session and no other', async () => {
  const server = await serverForTest();
  const phone = await server.signIn();
  const laptop = await server.signIn(phone.email);
  await phone.api.POST('/auth/logout');
  expect((await phone.api.GET('/auth/devices')).error?.code).toBe('signed-out');
  expect((await laptop.api.GET('/auth/devices')).data?.devices).toMatchObject([{ isCurrent: true }]);
});

test('a session lasts while it is used, and ends after ninety idle days', async () => {
  const server = await serverForTest();
  const { api } = await server.signIn();
  for (const [days, status] of [
    [89, 200],
    [89, 200],
    [91, 401],
  ] as const) {
    server.advanceClock(days * DAY_MS);
    expect((await api.GET('/auth/devices')).response.status).toBe(status);
  }
});

test("an agent's session ends after twelve idle hours", async () => {
  const server = await serverForTest();
  const { api } = await server.signInAgent();
  server.advanceClock(13 * HOUR_MS);
  expect((await api.POST('/auth/logout')).error?.code).toBe('signed-out');
});

test('she can sign another device out, and nobody else can', async () => {
  const server = await serverForTest();
  const phone = await server.signIn();
  const laptop = await server.signIn(phone.email);
  const stranger = await server.signIn();
  const listed = (await laptop.api.GET('/auth/devices')).data?.devices ?? [];
  const params = { path: { deviceId: String(listed.find(({ isCurrent }) => !isCurrent)?.id) } };

  expect((await stranger.api.DELETE('/auth/devices/{deviceId}', { params })).response.status).toBe(404);
  expect((await phone.api.GET('/auth/devices')).response.status).toBe(200);
  await laptop.api.DELETE('/auth/devices/{deviceId}', { params });
  expect((await phone.api.GET('/auth/devices')).response.status).toBe(401);
});

test.each([
  [
    'Mozilla/5.0 (Windows NT 10.0; Win64; x64) AppleWebKit/537.36 (KHTML, like Gecko) Chrome/140.0.0.0 Safari/537.36',
    'Chrome · Windows',
  ],
  ['ChildminderAdmin/1 CFNetwork/1568.100.1 Darwin/24.0.0', 'App · iOS'],
  ['okhttp/4.12.0', 'App · Android'],
  ['', ''],
])('the device %s is called "%s"', (userAgent, name) => {
  expect(describeDevice(userAgent)).toBe(name);
});
