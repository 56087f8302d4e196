import { type ReactNode, useEffect, useRef } from 'react';
import type { OpenSettings, ViewfinderProps } from './viewfinder.types';

// expo-camera cannot ask a browser for more than its default of 640×480, at which a receipt is illegible.
const BACK_CAMERA = { video: { facingMode: 'environment', width: { ideal: 2560 }, height: { ideal: 1920 } } };

export const openSettings: OpenSettings = undefined;

async function takePhoto(video: HTMLVideoElement): Promise<Uint8Array> {
  const canvas = new OffscreenCanvas(video.videoWidth, video.videoHeight);
  canvas.getContext('2d')?.drawImage(video, 0, 0);
  const jpeg = await canvas.convertToBlob({ type: 'image/jpeg', quality: 0.95 });
  return new Uint8Array(await jpeg.arrayBuffer());
}

/** Asks for the camera, and fills its parent with what the back camera sees. */
export function Viewfinder({ onState }: ViewfinderProps): ReactNode {
  const video = useRef<HTMLVideoElement>(null);

  useEffect(() => {
    const element = video.current;
    // Without HTTPS there are no media devices, which then rejects like any other failure.
    const opening = Promise.resolve().then(() => navigator.mediaDevices.getUserMedia(BACK_CAMERA));
    opening.then(
      (stream) => {
        if (element) element.srcObject = stream;
      },
      (error: Error) => onState({ status: error.name === 'NotAllowedError' ? 'denied' : 'unavailable' }),
    );
    return () => {
      void opening.then(
        (stream) => stream.getTracks()[0]?.stop(),
        () => undefined,
      );
    };
  }, [onState]);

  return (
    <video
      ref={video}
      autoPlay
      muted
      playsInline
      style={{ position: 'absolute', width: '100%', height: '100%', objectFit: 'contain' }}
      onPlaying={({ currentTarget }) =>
        onState({ status: 'ready', takePhoto: () => takePhoto(currentTarget) })
      }
    />
  );
}
