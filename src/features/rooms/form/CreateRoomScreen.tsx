import type { ReactElement } from 'react';

import AudioLines from 'lucide-react-native/icons/audio-lines';

import { roomRoutes, type RoomSettings } from '@diwan/contract';

import { callApi, useIdempotencyKey } from '../../../api';
import { REGION_SCENES } from '../../../components';
import { useTranslation } from '../../../locale';
import type { ScreenProps } from '../../../navigation/AppFeature';
import { useOwnProfile } from '../../../store';
import { enterRoom } from '../session/roomConnection';
import { useConfirmLeave } from '../session/useConfirmLeave';
import { RoomForm } from './RoomForm';

export function CreateRoomScreen({ navigation }: ScreenProps<'CreateRoom'>): ReactElement {
  const { t } = useTranslation();
  const { region } = useOwnProfile();
  const confirmLeave = useConfirmLeave();
  const sendOnce = useIdempotencyKey();

  async function createRoom(settings: RoomSettings): Promise<void> {
    if (!(await confirmLeave())) return;
    const { id } = await sendOnce(settings, idempotencyKey =>
      callApi(roomRoutes.create, { body: { ...settings, idempotencyKey } }),
    );
    enterRoom(id);
    navigation.replace('VoiceRoom', { roomId: id });
  }

  return (
    <RoomForm
      title={t('rooms.create')}
      submitLabel={t('rooms.goLive')}
      submitIcon={AudioLines}
      initialSettings={{
        title: '',
        background: REGION_SCENES[region],
        access: 'open',
        cameraAllowed: false,
        audioMode: 'speech',
      }}
      onSubmit={createRoom}
    />
  );
}
