export { MAX_PULL_RECORDS, MAX_PUSH_RECORDS, NO_YEAR, SYNC_PROTOCOL_VERSION } from './limits';
export {
  livingRecord,
  type Plan,
  planChange,
  planChoice,
  planPuttingBack,
  planTogether,
  planUndo,
  recordWithRival,
  type Step,
  type Steps,
} from './local-edit';
export {
  type PushedRecord,
  type ServerRecord,
  type SyncCheckpoint,
  type SyncReply,
  type SyncRequest,
  syncReply,
  syncRequest,
  type WireRecord,
} from './protocol';
export { isReadable } from './readable';
export {
  afterEdit,
  afterServerRestore,
  type Refusal,
  type Replica,
  toPushed,
} from './replica';
export { afterReply, idsInReply } from './reply';
export { type Content, contentOf } from './version';
