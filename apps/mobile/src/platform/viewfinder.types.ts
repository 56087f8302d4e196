export type CameraState =
  | { readonly status: 'ready'; readonly takePhoto: () => Promise<Uint8Array> }
  | { readonly status: 'denied' | 'unavailable' };

export interface ViewfinderProps {
  /** Must keep its identity: the camera starts again when it changes. */
  readonly onState: (state: CameraState) => void;
}

/** Undefined where an app cannot open the settings for her. */
export type OpenSettings = (() => Promise<void>) | undefined;
