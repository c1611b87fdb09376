import { useRef, type ReactElement } from 'react';

import Download from 'lucide-react-native/icons/download';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';

import type { VoiceContent } from '@diwan/contract';

import {
  Column,
  IconButton,
  Pressable,
  Row,
  showErrorToast,
  showToast,
  Text,
} from '../../../components';
import { formatDuration, useTranslation } from '../../../locale';
import { useTheme } from '../../../theme';
import { loadAttachment } from '../attachmentStore';
import {
  seekVoicePlayback,
  setVoicePlaybackPaused,
  startVoicePlayback,
  stopVoicePlayback,
  useVoicePlayback,
} from '../voice/voicePlayback';
import { Waveform } from '../voice/Waveform';
import type { AttachmentViewProps } from './AttachmentViewProps';
import { useStyles } from './Bubble.styles';
import { MessageStamp } from './MessageStamp';

const STATUS_ICONS = { loading: Download, playing: Pause, paused: Play };

export function VoiceContentView({
  content,
  attachment,
  label,
  stamp,
  tone,
  onLongPress,
}: AttachmentViewProps<VoiceContent>): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const theme = useTheme();
  const playback = useVoicePlayback(attachment.messageId);
  const status = playback?.status ?? 'paused';
  const track = useRef({ width: 1, touchX: 0 });

  async function playMessage(): Promise<void> {
    const isIntact = await startVoicePlayback(attachment.messageId, async () => {
      const bytes = await loadAttachment(attachment);
      return bytes && { bytes, mimeType: content.mimeType };
    });
    if (!isIntact) showToast(t('chats.cannotDecrypt'), { isError: true });
  }

  function togglePlayback(): void {
    if (!playback) playMessage().catch(showErrorToast);
    else if (status === 'loading') stopVoicePlayback();
    else setVoicePlaybackPaused(status === 'playing');
  }

  function seekToTouch(): void {
    const fraction = Math.min(1, Math.max(0, track.current.touchX / track.current.width));
    void seekVoicePlayback((theme.isRtl ? 1 - fraction : fraction) * content.durationMs);
  }

  return (
    <Row gap="xs" style={styles.voice}>
      <IconButton
        icon={STATUS_ICONS[status]}
        isFilled={status !== 'loading'}
        color={tone.fill}
        label={t(status === 'paused' ? 'chats.voice.play' : 'chats.voice.pause')}
        aria-busy={status === 'loading'}
        onPress={togglePlayback}
        style={{ backgroundColor: theme.color[tone.control] }}
      />
      <Pressable
        label={label}
        onLayout={({ nativeEvent }) => (track.current.width = nativeEvent.layout.width)}
        onPressIn={({ nativeEvent }) => (track.current.touchX = nativeEvent.locationX ?? 0)}
        onPress={playback ? seekToTouch : togglePlayback}
        onLongPress={onLongPress}
        style={styles.voiceTrack}
      >
        <Column style={styles.voiceTrackContent}>
          <Row style={styles.voiceWaveform}>
            <Waveform
              levels={content.waveform}
              color={tone.control}
              playedFraction={playback ? playback.positionMs / content.durationMs : 1}
            />
          </Row>
          <Row justify="space-between">
            <Text variant="caption" weight="bold" color={tone.detail}>
              {formatDuration(
                playback ? playback.positionMs / 1000 : Math.round(content.durationMs / 1000),
              )}
            </Text>
            <MessageStamp stamp={stamp} color={tone.detail} />
          </Row>
        </Column>
      </Pressable>
    </Row>
  );
}
