import { useSyncExternalStore } from 'react';
import type { DeviceValue } from '../device-values';
import type { Job, JobType } from '../queue/job';
import { useStore } from './session-provider';

/** Change it with `store.device.set`. An object as fallback must be the same one at each call. */
export function useDeviceValue<Value>(key: DeviceValue<Value>): Value {
  const { device } = useStore();
  return useSyncExternalStore(device.changed.subscribe, () => device.get(key));
}

/** The jobs of this type that are not done, oldest first. */
export function useJobs<Payload>(jobType: JobType<Payload>): readonly Job<Payload>[] {
  const { queue } = useStore();
  return useSyncExternalStore(queue.changed.subscribe, () => queue.jobs(jobType));
}
