import { setTimeout as sleep } from 'node:timers/promises';
import { type Network, OFFLINE } from '../test-device';
import { EDITS, type Step, takeOneOf } from './edits';

const syncWell: Step = async (world, device) => {
  if (device.session.state.status === 'must-sign-in') await world.signIn(device);
  await world.connected(device, world.online);
};

const loseRequest: Step = (world, device) => world.connected(device, OFFLINE);

const loseReply: Step = (world, device) => world.connected(device, world.losingReplies);

/** The device gives up, and the request arrives later all the same. */
const timeOut: Step = (world, device) =>
  world.connected(device, async (request) => {
    world.strays.push(await world.capture(request));
    throw new DOMException('The request took too long.', 'AbortError');
  });

const repeatLater: Step = (world, device) =>
  world.connected(device, async (request) => {
    const send = await world.capture(request);
    world.strays.push(send);
    return send();
  });

const deliverStray: Step = async ({ strays, chance }) => {
  if (strays.length === 0) return;
  const response = await chance
    .pick(strays)()
    .catch(() => undefined);
  await response?.arrayBuffer();
};

/** From a proxy, before or after the server did the work. */
const answer5xx: Step = (world, device) =>
  world.connected(device, async (request) => {
    if (world.chance.happens(50)) await (await (await world.capture(request))()).arrayBuffer();
    return new Response('<h1>Bad gateway</h1>', { status: 502 });
  });

const revokeToken: Step = async (_, device) => {
  await device.user?.api.POST('/auth/logout').catch(() => undefined);
};

/** She goes on working, on any device, between a request and its reply. */
const editDuringSync: Step = async (world, device) => {
  let isFirst = true;
  const network: Network = async (request) => {
    const response = await (await world.capture(request))();
    if (!isFirst || !request.url.endsWith('/sync')) return response;
    isFirst = false;
    const other = world.chance.pick(world.devices);
    await takeOneOf(EDITS, world, other);
    if (other !== device) await syncWell(world, other);
    return response;
  };
  await world.connected(device, network);
};

const killDuringSync: Step = async (world, device) => {
  device.sqlite.commitsLeft = world.chance.between(0, 2);
  await world.connected(device, world.online);
  await restartApp(world, device);
};

const restartApp: Step = async (_, device) => {
  await device.restart();
  await device.sync();
};

const syncAllAtOnce: Step = async (world) => {
  const disruption =
    world.chance.happens(10) && sleep(world.chance.between(0, 10)).then(world.servers.disrupt);
  await Promise.all([disruption, ...world.devices.map((device) => world.connected(device, world.online))]);
};

const backUpOrRestore: Step = async (world) => {
  const { goBackToBackup } = world;
  world.goBackToBackup = goBackToBackup ? undefined : await world.servers.backUp?.();
  await goBackToBackup?.();
  world.wasRestored ||= goBackToBackup !== undefined;
};

export const FAULTS: typeof EDITS = [
  [syncWell, 18],
  [loseRequest, 1],
  [loseReply, 4],
  [timeOut, 2],
  [repeatLater, 2],
  [deliverStray, 3],
  [answer5xx, 2],
  [revokeToken, 1],
  [editDuringSync, 4],
  [killDuringSync, 2],
  [restartApp, 1],
  [syncAllAtOnce, 2],
  [backUpOrRestore, 1],
];
