import { registerRootComponent } from 'expo';
import { appUpdate } from '@/platform/app-update';
import { launch } from '@/platform/launch';
import { splash } from '@/platform/splash';
import { App } from './shell/app';

// Zod would compile schemas with `new Function`, which the web app's content security policy forbids.
// This is its way to be told so before it has loaded; the dashboard does not need it.
Object.assign(globalThis, { __zod_globalConfig: { jitless: true } });

launch(() => {
  appUpdate.install();
  splash.hold();
  registerRootComponent(App);
});
