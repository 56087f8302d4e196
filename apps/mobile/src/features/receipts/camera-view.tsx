import Camera from 'lucide-react-native/icons/camera';
import { type ReactNode, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Viewfinder } from '@/platform/viewfinder';
import type { CameraState } from '@/platform/viewfinder.types';
import { Button, useText } from '@/ui';
import { FullScreen } from './full-screen';
import { receiptsText } from './text';

export type CameraProblem = Exclude<CameraState['status'], 'ready'>;

interface CameraViewProps {
  readonly onPhoto: (bytes: Uint8Array) => void;
  readonly onProblem: (problem: CameraProblem) => void;
  readonly onClose: () => void;
}

export function CameraView({ onPhoto, onProblem, onClose }: CameraViewProps): ReactNode {
  const t = useText(receiptsText).capture;
  const [camera, setCamera] = useState<CameraState>();
  const takePhoto = camera?.status === 'ready' ? camera.takePhoto : undefined;

  useEffect(() => {
    if (camera && camera.status !== 'ready') onProblem(camera.status);
  }, [camera, onProblem]);

  const shutter = (
    <Button
      icon={Camera}
      label={t.shutter}
      disabled={!takePhoto}
      onPress={() => takePhoto?.().then(onPhoto, () => onProblem('unavailable'))}
    />
  );
  return (
    <FullScreen title={t.camera} onClose={onClose} footer={shutter}>
      <View style={styles.view}>
        <Viewfinder onState={setCamera} />
      </View>
    </FullScreen>
  );
}

const styles = StyleSheet.create({ view: { flex: 1, backgroundColor: 'black' } });
