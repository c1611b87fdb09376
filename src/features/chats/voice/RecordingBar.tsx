import type { ReactElement } from 'react';

import ChevronsLeft from 'lucide-react-native/icons/chevrons-left';
import Circle from 'lucide-react-native/icons/circle';
import Square from 'lucide-react-native/icons/square';
import Trash from 'lucide-react-native/icons/trash';

import { Icon, IconButton, Row, Text } from '../../../components';
import { formatDuration, useTranslation } from '../../../locale';
import { useStyles } from './RecordingBar.styles';
import type { VoiceRecordingControls } from './useVoiceRecording';
import { Waveform } from './Waveform';

export function RecordingBar({ recording }: { recording: VoiceRecordingControls }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { durationMs, recentLevels, isStopped } = recording.progress;
  const isHandsFree = recording.mode === 'handsFree';

  return (
    <Row gap="xs" style={styles.bar}>
      {isHandsFree && (
        <IconButton
          icon={Trash}
          color="danger"
          label={t('chats.voice.discard')}
          onPress={() => recording.finish('discard')}
        />
      )}
      <Row gap="xs" isFlexible style={styles.status}>
        <Icon
          icon={isStopped ? Square : Circle}
          size={10}
          color={isStopped ? 'textMuted' : 'live'}
          isFilled
        />
        <Text role="timer" variant="label" weight="bold" style={styles.duration}>
          {formatDuration(durationMs / 1000)}
        </Text>
        {isHandsFree ? (
          <Waveform levels={recentLevels} color={isStopped ? 'textMuted' : 'accent'} />
        ) : (
          <Row gap="xxs" justify="flex-end" isFlexible>
            <Icon icon={ChevronsLeft} size={16} color="textMuted" isDirectional />
            <Text variant="label" color="textMuted" numberOfLines={1} style={styles.hint}>
              {t('chats.voice.slideToCancel')}
            </Text>
          </Row>
        )}
      </Row>
    </Row>
  );
}
