import type { ReactElement } from 'react';
import { View } from 'react-native';

import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Mic from 'lucide-react-native/icons/mic';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { IconButton } from '../../../components';
import { useTranslation } from '../../../locale';
import type { VoiceRecordingControls } from './useVoiceRecording';

const HOLD_DELAY_MS = 200;
const CANCEL_DISTANCE = 90;

/** Hold to record and release to send, or slide away to cancel. A tap records hands-free. */
export function RecordButton({ recording }: { recording: VoiceRecordingControls }): ReactElement {
  const { t } = useTranslation();
  const isHandsFree = recording.mode === 'handsFree';

  const holdGesture = Gesture.Pan()
    .runOnJS(true)
    .enabled(!isHandsFree)
    .activateAfterLongPress(HOLD_DELAY_MS)
    .onStart(() => void recording.start('hold'))
    .onUpdate(({ translationX }) => {
      if (Math.abs(translationX) > CANCEL_DISTANCE) void recording.finish('discard');
    })
    .onEnd((_event, isReleased) => {
      if (isReleased) void recording.finish('send');
      else recording.switchToHandsFree();
    });

  return (
    <GestureDetector gesture={holdGesture}>
      <View collapsable={false}>
        <IconButton
          icon={isHandsFree ? ArrowUp : Mic}
          tone={recording.mode === 'hold' ? 'live' : 'primary'}
          label={t(isHandsFree ? 'chats.voice.send' : 'chats.voice.record')}
          onPress={() => (isHandsFree ? recording.finish('send') : recording.start('handsFree'))}
        />
      </View>
    </GestureDetector>
  );
}
