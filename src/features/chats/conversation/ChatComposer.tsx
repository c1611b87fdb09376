import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useNavigation } from '@react-navigation/native';
import ImageIcon from 'lucide-react-native/icons/image';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';

import { DIRECT_MESSAGE_MAX_LENGTH, type ConversationPeer } from '@diwan/contract';

import { IconButton, MessageComposer, useAsyncAction } from '../../../components';
import { useTranslation } from '../../../locale';
import { useOwnProfile } from '../../../store';
import { PromptCard } from '../../keys';
import { hasKeyChanged, useKeyPin } from '../keyPins';
import { acceptPeerKey, queueAttachment, queueMessage } from '../messageOutbox';
import { RecordButton } from '../voice/RecordButton';
import { RecordingBar } from '../voice/RecordingBar';
import { useVoiceRecording } from '../voice/useVoiceRecording';
import { PhotoConfirmSheet } from './PhotoConfirmSheet';
import { usePhotoSelection } from './usePhotoSelection';

export function ChatComposer({
  peer,
  peerName,
}: {
  peer: ConversationPeer;
  peerName: string;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const profile = useOwnProfile();
  const isKeyChanged = hasKeyChanged(useKeyPin(peer), peer);
  const [acceptKey] = useAsyncAction(() => acceptPeerKey(profile.id, peer, { isVerified: false }));

  const photoSelection = usePhotoSelection(({ bytes, width, height }) =>
    queueAttachment(profile, peer, bytes, secret => ({ kind: 'photo', secret, width, height })),
  );
  const recording = useVoiceRecording(({ bytes, ...details }) =>
    queueAttachment(profile, peer, bytes, secret => ({ kind: 'voice', secret, ...details })),
  );

  return (
    <>
      {isKeyChanged && (
        <PromptCard
          icon={ShieldAlert}
          title={t('chats.keyChange.title')}
          message={t('chats.keyChange.message', { name: peerName })}
          primaryAction={{ label: t('chats.keyChange.accept'), onPress: () => acceptKey() }}
          secondaryAction={{
            label: t('chats.keyChange.compare'),
            onPress: () => navigation.navigate('SafetyNumber', { userId: peer.id }),
          }}
        />
      )}
      <View>
        <MessageComposer
          placeholder={t('chats.placeholder')}
          characterLimit={DIRECT_MESSAGE_MAX_LENGTH}
          isSendDisabled={isKeyChanged}
          onSend={text => queueMessage(profile, peer, { kind: 'text', text })}
          leadingActions={
            <IconButton
              icon={ImageIcon}
              label={t('chats.addPhoto')}
              disabled={isKeyChanged || recording.mode !== null}
              onPress={photoSelection.pickPhotos}
            />
          }
          idleActions={
            (!isKeyChanged || recording.mode !== null) && <RecordButton recording={recording} />
          }
        />
        {recording.mode && <RecordingBar recording={recording} />}
      </View>
      <PhotoConfirmSheet selection={photoSelection} peerName={peerName} />
    </>
  );
}
