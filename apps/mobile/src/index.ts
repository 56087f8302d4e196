import { registerRootComponent } from 'expo';
import * as z from 'zod';
import { appUpdate } from '@/platform/app-update';
import { splash } from '@/platform/splash';
import { App } from './shell/app';

// Zod would compile schemas with `new Function`, which the web app's content security policy forbids.
z.config({ jitless: true });
appUpdate.install();
splash.hold();
registerRootComponent(App);
