import Camera from 'lucide-react-native/icons/camera';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import { type ReactNode, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Viewfinder } from '@/platform/viewfinder';
import type { CameraState } from '@/platform/viewfinder.types';
import { Button, Stack, Text, useText } from '@/ui';
import { FullScreen } from './full-screen';
import { receiptsText } from './text';

export type CameraProblem = Exclude<CameraState['status'], 'ready'>;

interface CameraViewProps {
  readonly onPhoto: (bytes: Uint8Array) => void;
  readonly onProblem: (problem: CameraProblem) => void;
  readonly onChooseFile: () => unknown;
  readonly onClose: () => void;
}

export function CameraView({ onPhoto, onProblem, onChooseFile, onClose }: CameraViewProps): ReactNode {
  const t = useText(receiptsText).capture;
  const [camera, setCamera] = useState<CameraState>();
  const takePhoto = camera?.status === 'ready' ? camera.takePhoto : undefined;

  useEffect(() => {
    if (camera && camera.status !== 'ready') onProblem(camera.status);
  }, [camera, onProblem]);

  const footer = (
    <Stack gap="sm">
      <Text variant="small" color="quiet" align="center">
        {t.cameraHint}
      </Text>
      <Button look="plain" icon={FolderOpen} label={t.file} onPress={onChooseFile} />
      <Button
        icon={Camera}
        label={t.shutter}
        disabled={!takePhoto}
        onPress={() => takePhoto?.().then(onPhoto, () => onProblem('unavailable'))}
      />
    </Stack>
  );
  return (
    <FullScreen title={t.camera} onClose={onClose} footer={footer}>
      <View style={styles.view}>
        <Viewfinder onState={setCamera} />
      </View>
    </FullScreen>
  );
}

const styles = StyleSheet.create({ view: { flex: 1, backgroundColor: 'black' } });
