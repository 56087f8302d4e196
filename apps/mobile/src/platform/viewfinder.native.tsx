import { Camera, CameraView } from 'expo-camera';
import { File } from 'expo-file-system';
import { type ReactNode, useEffect, useRef, useState } from 'react';
import { Linking, StyleSheet } from 'react-native';
import type { OpenSettings, ViewfinderProps } from './viewfinder.types';

export const openSettings: OpenSettings = () => Linking.openSettings();

/** Asks for the camera, and fills its parent with what the back camera sees. */
export function Viewfinder({ onState }: ViewfinderProps): ReactNode {
  const camera = useRef<CameraView>(null);
  const [isAllowed, setAllowed] = useState(false);

  useEffect(() => {
    Camera.requestCameraPermissionsAsync().then(
      ({ granted }) => (granted ? setAllowed(true) : onState({ status: 'denied' })),
      () => onState({ status: 'unavailable' }),
    );
  }, [onState]);

  async function takePhoto(): Promise<Uint8Array> {
    const picture = await camera.current?.takePictureAsync({ quality: 0.9, shutterSound: false });
    if (!picture) throw new Error('The camera has closed.');
    const file = new File(picture.uri);
    return file.bytes().finally(() => file.delete());
  }

  return (
    isAllowed && (
      <CameraView
        ref={camera}
        facing="back"
        style={StyleSheet.absoluteFill}
        onCameraReady={() => onState({ status: 'ready', takePhoto })}
        onMountError={() => onState({ status: 'unavailable' })}
      />
    )
  );
}
