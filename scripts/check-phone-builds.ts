import { expo } from './expo';

// Bundling for Hermes catches imports and syntax that only a browser accepts. It needs no phone SDK.
await expo(['export', '--platform', 'android', '--platform', 'ios', '--output-dir', 'dist/phones'], {
  EXPO_PUBLIC_SERVER_URL: 'https://childminder.example',
});
