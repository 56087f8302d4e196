import type { App } from '../http/app';
import type { Services } from '../services';

export function uploadRoutes(_app: App, _services: Services): void {}
