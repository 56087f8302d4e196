// Node has much that Hermes lacks. Taking it away makes a test fail where a phone would crash.
export function becomeLikeHermes() {
  for (const name of ['crypto', 'WebAssembly', 'BroadcastChannel', 'FinalizationRegistry'])
    Reflect.deleteProperty(globalThis, name);
  for (const name of [
    'PluralRules',
    'RelativeTimeFormat',
    'ListFormat',
    'DisplayNames',
    'Locale',
    'Segmenter',
  ])
    Reflect.deleteProperty(Intl, name);
  Reflect.deleteProperty(Array.prototype, 'toSorted');
}
