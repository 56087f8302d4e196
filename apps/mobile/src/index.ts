import { registerRootComponent } from 'expo';
import { appUpdate } from '@/platform/app-update';
import { launch } from '@/platform/launch';
import { splash } from '@/platform/splash';
import { App } from './shell/app';

launch(() => {
  appUpdate.install();
  splash.hold();
  registerRootComponent(App);
});
