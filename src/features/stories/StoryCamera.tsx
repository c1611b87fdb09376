import { useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { CameraView, type CameraType } from 'expo-camera';
import SwitchCamera from 'lucide-react-native/icons/switch-camera';
import X from 'lucide-react-native/icons/x';

import {
  IconButton,
  playTapHaptic,
  Pressable,
  Row,
  showToast,
  useAsyncAction,
} from '../../components';
import { useTranslation } from '../../locale';
import { getPlatform } from '../../platform';
import type { LocalPhoto } from '../../platform/photoPicker';
import { useStyles } from './StoryComposerScreen.styles';

interface StoryCameraProps {
  onCapture: (photo: LocalPhoto) => void;
  onClose: () => void;
}

/** Mount it only once the camera permission is granted. */
export function StoryCamera({ onCapture, onClose }: StoryCameraProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const cameraRef = useRef<CameraView>(null);
  const [facing, setFacing] = useState<CameraType>('back');
  const [isReady, setIsReady] = useState(false);
  const [takePhoto, isCapturing] = useAsyncAction(async () => {
    playTapHaptic();
    const picture = await cameraRef.current?.takePictureAsync();
    if (!picture) return;
    const { photoPicker, files } = getPlatform();
    onCapture(await photoPicker.preparePhoto(picture.uri));
    await files.deleteFile(picture.uri);
  });

  function handleMountError(): void {
    showToast(t('stories.camera.unavailable'), { isError: true });
    onClose();
  }

  return (
    <>
      <CameraView
        ref={cameraRef}
        facing={facing}
        mirror={facing === 'front'}
        onCameraReady={() => setIsReady(true)}
        onMountError={handleMountError}
        style={StyleSheet.absoluteFill}
      />
      <Row justify="space-around" style={styles.cameraControls}>
        <IconButton icon={X} tone="scrim" label={t('common.cancel')} onPress={onClose} />
        <Pressable
          label={t('stories.camera.shutter')}
          disabled={!isReady || isCapturing}
          onPress={takePhoto}
          style={styles.shutter}
        >
          <View style={styles.shutterCore} />
        </Pressable>
        <IconButton
          icon={SwitchCamera}
          tone="scrim"
          label={t('stories.camera.flip')}
          onPress={() => setFacing(facing === 'back' ? 'front' : 'back')}
        />
      </Row>
    </>
  );
}
