import { device } from './device';

// On a phone `fetch` is Expo's, and what it is handed is React Native's. All of that runs here as it is; only
// the native module behind it is Node's, after expo/ios/Fetch.

const { SharedObject } = globalThis.expo;

class NativeResponse extends SharedObject {
  received?: Response;

  get _rawHeaders() {
    return [...this.received.headers];
  }
  get status() {
    return this.received.status;
  }
  get statusText() {
    return this.received.statusText;
  }
  get url() {
    return this.received.url;
  }
  get redirected() {
    return this.received.redirected;
  }
  /** The module gives all at once when the body has already arrived. */
  async startStreaming() {
    return new Uint8Array(await this.received.arrayBuffer());
  }
  async cancelStreaming() {
    await this.received.body?.cancel();
  }
  arrayBuffer() {
    return this.received.arrayBuffer();
  }
  text() {
    return this.received.text();
  }
}

const NodeAbortController = AbortController;

class NativeRequest extends SharedObject {
  private readonly transfer = new NodeAbortController();

  constructor(private readonly response: NativeResponse) {
    super();
  }
  async start(url: string, { method, headers }: RequestInit, body: Uint8Array | null) {
    if (!device.isOnline) throw new Error('The Internet connection appears to be offline.');
    const { signal } = this.transfer;
    this.response.received = await globalThis.testHost.fetch(url, { method, headers, body, signal });
  }
  async cancel() {
    this.transfer.abort();
  }
}

export const fetchModule = { ExpoFetchModule: { NativeRequest, NativeResponse } };

/** As React Native's setUpXHR and then Expo's runtime do when the app starts. */
export function installPhoneNetwork() {
  const { installFormDataPatch } = jest.requireActual('expo/src/winter/FormData');
  const { installAbortSignalPatch } = require('expo/src/winter/AbortSignal');
  const { AbortController, AbortSignal } = require('abort-controller/dist/abort-controller');
  Object.assign(globalThis, {
    AbortController,
    AbortSignal: installAbortSignalPatch(AbortSignal),
    Blob: require('react-native/Libraries/Blob/Blob').default,
    File: require('react-native/Libraries/Blob/File').default,
    FormData: installFormDataPatch(require('react-native/Libraries/Network/FormData').default),
  });
  const { Headers, Request, Response } = require('whatwg-fetch');
  Object.assign(globalThis, { Headers, Request, Response, fetch: require('expo/src/winter/fetch').fetch });
}
