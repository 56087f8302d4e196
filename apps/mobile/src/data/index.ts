export { answerTo, type Failure } from './connection';
export { type DeviceValue, deviceValue } from './device-values';
export * from './hooks/device-hooks';
export * from './hooks/record-hooks';
export { SessionProvider, useApi, useJobContext, useSession, useStore } from './hooks/session-provider';
export * from './hooks/sync-hooks';
export {
  type DataExtension,
  defineJob,
  type Job,
  type JobContext,
  type JobOutcome,
  type JobType,
} from './queue/job';
export type { SessionState } from './session/session-state';
export type { Store } from './store';
