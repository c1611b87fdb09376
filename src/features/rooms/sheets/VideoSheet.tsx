import { useEffect, type ReactElement } from 'react';
import { View } from 'react-native';

import SwitchCamera from 'lucide-react-native/icons/switch-camera';

import { findSeatOfUser } from '@diwan/contract';

import { BottomSheet, Button, IconButton } from '../../../components';
import { useTranslation } from '../../../locale';
import { useAccount } from '../../../store';
import { flipCamera, ParticipantVideo } from '../../roomMedia';
import { useSnapshot } from '../session/useSnapshot';
import {
  closeRoomSheet,
  openParticipantSheet,
  useRoomSheet,
  useRoomSheetStore,
} from './roomSheetStore';
import { useStyles } from './VideoFrame.styles';

/** A seat's video, enlarged. */
export function VideoSheet(): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles();
  const sheet = useRoomSheet('video');
  const user = useRoomSheetStore(state => state.user);
  const isSelf = useAccount().id === user?.id;
  const isCameraOn = useSnapshot(
    ({ seats }) => findSeatOfUser(seats, user?.id ?? '')?.speaker?.isCameraOn,
  );

  useEffect(() => {
    if (sheet.isOpen && !isCameraOn) closeRoomSheet();
  }, [sheet.isOpen, isCameraOn]);

  if (!user) return null;
  return (
    <BottomSheet {...sheet} title={user.displayName}>
      <View style={styles.frame}>
        <ParticipantVideo userId={user.id} style={styles.video} />
        {isSelf && (
          <IconButton
            icon={SwitchCamera}
            tone="scrim"
            label={t('rooms.camera.flip')}
            onPress={flipCamera}
            style={styles.flip}
          />
        )}
      </View>
      <Button
        tone="secondary"
        label={t('rooms.camera.profile')}
        onPress={() => openParticipantSheet(user)}
      />
    </BottomSheet>
  );
}
