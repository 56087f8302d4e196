import { hide, preventAutoHideAsync } from 'expo-splash-screen';
import type { Splash } from './splash.types';

export const splash: Splash = { hold: () => void preventAutoHideAsync(), hide };
