export { answerTo, type Failure } from './connection';
export { deviceValue } from './device-values';
export * from './hooks/device-hooks';
export { InSight } from './hooks/in-sight';
export * from './hooks/record-hooks';
export { SessionProvider, useApi, useJobContext, useSession, useStore } from './hooks/session-provider';
export * from './hooks/sync-hooks';
export { WhenLoaded } from './hooks/when-loaded';
export type {
  DataExtension,
  Job,
  JobContext,
  JobOutcome,
} from './queue/job';
export type { Store } from './store';
