import { addNetworkStateListener } from 'expo-network';
import { AppState } from 'react-native';
import type { WatchPresence } from './presence.types';

export const watchPresence: WatchPresence = (listener) => {
  const network = addNetworkStateListener(({ isConnected }) => {
    if (isConnected) listener('reconnected');
  });
  const appState = AppState.addEventListener('change', (state) => {
    if (state === 'active') listener('foreground');
    if (state === 'background') listener('background');
  });
  return () => {
    network.remove();
    appState.remove();
  };
};
