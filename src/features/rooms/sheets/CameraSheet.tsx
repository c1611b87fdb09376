import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { CameraView, type CameraType } from 'expo-camera';
import EyeOff from 'lucide-react-native/icons/eye-off';
import SwitchCamera from 'lucide-react-native/icons/switch-camera';
import Video from 'lucide-react-native/icons/video';

import { BottomSheet, Button, IconButton, Pill, Text } from '../../../components';
import { useTranslation } from '../../../locale';
import { setCameraFacing } from '../../roomMedia';
import { startCamera } from '../session/roomActions';
import { closeRoomSheet, useRoomSheet } from './roomSheetStore';
import { useStyles } from './VideoFrame.styles';

/** A private preview. Nothing is sent until the member confirms. */
export function CameraSheet(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const sheet = useRoomSheet('camera');
  const [facing, setFacing] = useState<CameraType>('front');
  // A preview that closes while its camera is still opening does not release that camera.
  const [isPreviewReady, setIsPreviewReady] = useState(false);
  if (!sheet.isOpen && isPreviewReady) setIsPreviewReady(false);

  function publishCamera(): void {
    closeRoomSheet();
    setCameraFacing(facing);
    void startCamera();
  }

  return (
    <BottomSheet {...sheet} title={t('rooms.camera.title')}>
      <View style={styles.frame}>
        {/* The preview releases the camera as soon as the sheet closes, so that the room can open it. */}
        {sheet.isOpen && (
          <CameraView
            facing={facing}
            onCameraReady={() => setIsPreviewReady(true)}
            style={styles.video}
          />
        )}
        <Pill tone="scrim" icon={EyeOff} label={t('rooms.camera.private')} style={styles.badge} />
        <IconButton
          icon={SwitchCamera}
          tone="scrim"
          label={t('rooms.camera.flip')}
          onPress={() => setFacing(facing === 'front' ? 'back' : 'front')}
          style={styles.flip}
        />
      </View>
      <Text variant="label" color="textMuted">
        {t('rooms.camera.hint')}
      </Text>
      <Button
        icon={Video}
        label={t('rooms.camera.publish')}
        disabled={!isPreviewReady}
        onPress={publishCamera}
      />
    </BottomSheet>
  );
}
