export {
  livingRecord,
  type Plan,
  planChange,
  planChoice,
  planPuttingBack,
  planUndo,
  recordWithRival,
  type Step,
  type Steps,
} from './local-edit';
export {
  MAX_PULL_RECORDS,
  MAX_PUSH_RECORDS,
  type PushedRecord,
  type ServerRecord,
  SYNC_PROTOCOL_VERSION,
  type SyncCheckpoint,
  type SyncReply,
  type SyncRequest,
  syncReply,
  syncRequest,
} from './protocol';
export {
  afterEdit,
  afterReceiving,
  afterRefusal,
  afterServerRestore,
  type Refusal,
  type Replica,
  toPushed,
} from './replica';
export { afterReply, idsInReply } from './reply';
export { type Content, contentOf } from './version';
