import { Component, createElement } from 'react';
import { phoneFiles } from './files';

/** What she would answer, photograph and pick. A test sets it before she taps. */
export const hand = {
  allowsCamera: true,
  photographs: undefined as Uint8Array | undefined,
  /** Undefined closes the picker. */
  picks: undefined as { name: string; bytes: Uint8Array } | undefined,

  reset() {
    Object.assign(this, { allowsCamera: true, photographs: undefined, picks: undefined });
  },
};

class CameraView extends Component<{ onCameraReady(): void }> {
  override componentDidMount() {
    if (!hand.allowsCamera) throw new Error('The camera was opened without permission.');
    setTimeout(this.props.onCameraReady);
  }
  async takePictureAsync() {
    if (!hand.photographs) throw new Error('Failed to capture image');
    return { uri: phoneFiles.addToCache(hand.photographs) };
  }
  override render() {
    return createElement('CameraView');
  }
}

export const camera = {
  CameraView,
  Camera: { requestCameraPermissionsAsync: async () => ({ granted: hand.allowsCamera }) },
};

export const documentPicker = {
  async getDocumentAsync() {
    if (!hand.picks) return { canceled: true, assets: null };
    const { name, bytes } = hand.picks;
    return { canceled: false, assets: [{ name, size: bytes.length, uri: phoneFiles.addToCache(bytes) }] };
  },
};

/** sharp does the phone's drawing. Like the module, it turns a picture upright on loading. */
export const imageManipulator = {
  SaveFormat: { JPEG: 'jpeg' },
  ImageManipulator: {
    manipulate(uri: string) {
      const image = require('sharp')(Buffer.from(phoneFiles.read(uri))).autoOrient();
      const context = {
        release() {},
        resize(size: { width: number; height: number }) {
          image.resize({ ...size, fit: 'fill' });
          return context;
        },
        async renderAsync() {
          const { width, height } = (await image.clone().raw().toBuffer({ resolveWithObject: true })).info;
          const saveAsync = async ({ format, compress }) => {
            const saved = await image.toFormat(format, { quality: Math.round(compress * 100) }).toBuffer();
            return { uri: phoneFiles.addToCache(saved), width, height };
          };
          return { width, height, saveAsync, release() {} };
        },
      };
      return context;
    },
  },
};
