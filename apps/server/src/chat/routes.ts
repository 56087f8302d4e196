import type { App } from '../http/app';
import type { Services } from '../services';

export function chatRoutes(_app: App, _services: Services): void {}
