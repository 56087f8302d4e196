/** Set when the app is built; `npm run phone` points it at the development server. */
export function serverAddress(): string {
  const address = process.env.EXPO_PUBLIC_SERVER_URL;
  if (!address) throw new Error('EXPO_PUBLIC_SERVER_URL was not set when this app was built.');
  if (!__DEV__ && !address.startsWith('https://'))
    throw new Error('A release build needs an https:// address in EXPO_PUBLIC_SERVER_URL.');
  return address;
}
