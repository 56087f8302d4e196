import type { PushedRecord, ServerRecord, SyncReply } from './protocol';
import { afterReceiving, afterRefusal, type Replica } from './replica';
import { fromWire } from './version';

export function idsInReply({ accepted, refused, conflicts, changes }: SyncReply): string[] {
  const answered = [...accepted, ...refused].map(({ id }) => id);
  const received = [...conflicts, ...changes].map(({ record }) => record.id);
  return [...new Set([...answered, ...received])];
}

/** The copies that a reply changes. `stored` may hold edits that she made while the request was under way. */
export function afterReply(
  stored: ReadonlyMap<string, Replica>,
  reply: SyncReply,
  push: readonly PushedRecord[],
): Replica[] {
  const pushedById = new Map(push.map((pushed) => [pushed.record.id, pushed]));
  const changed = new Map<string, Replica>();
  const latest = (id: string): Replica | undefined => changed.get(id) ?? stored.get(id);
  const keep = (replica: Replica): void => {
    if (replica !== latest(replica.record.id)) changed.set(replica.record.id, replica);
  };
  const receive = (received: ServerRecord): void =>
    keep(afterReceiving(latest(received.record.id), received));

  for (const { id, field, problem } of reply.refused) {
    const [replica, pushed] = [latest(id), pushedById.get(id)];
    if (replica && pushed) keep(afterRefusal(replica, fromWire(pushed), { field, problem }));
  }
  for (const { id, revision } of reply.accepted) {
    const pushed = pushedById.get(id);
    if (pushed) receive({ record: pushed.record, deleted: pushed.deleted, revision });
  }
  reply.conflicts.forEach(receive);
  reply.changes.forEach(receive);
  return [...changed.values()];
}
