export { answerTo, type Failure } from './connection';
export { deviceValue } from './device-values';
export { useDeviceValue, useJobs } from './hooks/device-hooks';
export { InSight, useWithoutRedraw } from './hooks/in-sight';
export {
  useBooks,
  useEditing,
  useKinds,
  useOptionalProfile,
  useProfile,
  useRecord,
  useRecords,
  useYear,
} from './hooks/record-hooks';
export { SessionProvider, useApi, useJobContext, useSession, useStore } from './hooks/session-provider';
export { type SyncStatus, useAttention, useSyncStatus } from './hooks/sync-hooks';
export { WhenLoaded } from './hooks/when-loaded';
export type {
  DataExtension,
  Job,
  JobContext,
  JobOutcome,
} from './queue/job';
export type { Store } from './store';
