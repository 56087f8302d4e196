// What Node has, and Hermes V1 with React Native and Expo lacks. Taking it away makes a test fail where a phone
// would crash, and sends libraries down the fallback that they take there. Buffer and process have to stay,
// since the stand-ins need them.
const MISSING: [owner: object, names: string[]][] = [
  [
    globalThis,
    [
      'Atomics',
      'BroadcastChannel',
      'CompressionStream',
      'crypto',
      'DecompressionStream',
      'FinalizationRegistry',
      'Iterator',
      'MessageChannel',
      'SharedArrayBuffer',
      'WebAssembly',
    ],
  ],
  [
    Intl,
    [
      'DisplayNames',
      'ListFormat',
      'Locale',
      'PluralRules',
      'RelativeTimeFormat',
      'Segmenter',
      'supportedValuesOf',
    ],
  ],
  [Array, ['fromAsync']],
  [Array.prototype, ['toSorted']],
  [
    Object.getPrototypeOf(Object.getPrototypeOf([].values())),
    ['map', 'filter', 'flatMap', 'reduce', 'some', 'every', 'find', 'forEach', 'take', 'drop', 'toArray'],
  ],
];

export function becomeLikeHermes() {
  for (const [owner, names] of MISSING) for (const name of names) Reflect.deleteProperty(owner, name);
}

/** For a library that picks its code for the engine while it loads. */
export function loadAsOnHermes(name: string) {
  const { Buffer } = globalThis;
  Object.assign(globalThis, { Buffer: undefined, HermesInternal: {} });
  try {
    return jest.requireActual(name);
  } finally {
    Object.assign(globalThis, { Buffer, HermesInternal: undefined });
  }
}
