import { useEffect, useState, type ReactElement } from 'react';

import Timer from 'lucide-react-native/icons/timer';

import { ROOM_MESSAGE_MAX_LENGTH, SLOW_MODE_INTERVAL_MS } from '@diwan/contract';

import { ApiError, useIdempotencyKey, useIsConnected } from '../../api';
import { Icon, MessageComposer, Row, Text } from '../../components';
import { useTranslation } from '../../locale';
import { sendMessage } from './messageQueries';
import { useStyles } from './RegionalRoomScreen.styles';

const SECOND_MS = 1000;

/** Counts whole seconds down to zero from the duration that the returned function is given. */
function useCountdown(): [remainingSeconds: number, start: (durationMs: number) => void] {
  const [remainingMs, setRemainingMs] = useState(0);
  useEffect(() => {
    if (remainingMs <= 0) return undefined;
    const stepMs = remainingMs % SECOND_MS || SECOND_MS;
    const timer = setTimeout(() => setRemainingMs(remainingMs - stepMs), stepMs);
    return () => clearTimeout(timer);
  }, [remainingMs]);
  return [Math.ceil(remainingMs / SECOND_MS), setRemainingMs];
}

interface SlowModeComposerProps {
  roomId: string;
  onSent: () => void;
}

export function SlowModeComposer({ roomId, onSent }: SlowModeComposerProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const isConnected = useIsConnected();
  const [remainingSeconds, startCountdown] = useCountdown();
  const [isSending, setIsSending] = useState(false);
  const sendOnce = useIdempotencyKey();
  const isWaiting = remainingSeconds > 0;

  async function sendText(text: string): Promise<void> {
    setIsSending(true);
    try {
      await sendOnce(text, idempotencyKey => sendMessage(roomId, text, idempotencyKey));
      startCountdown(SLOW_MODE_INTERVAL_MS);
      onSent();
    } catch (error) {
      if (error instanceof ApiError && error.retryAfterMs) startCountdown(error.retryAfterMs);
      throw error;
    } finally {
      setIsSending(false);
    }
  }

  return (
    <>
      <Row role="timer" gap="xxs" justify="center" style={styles.slowMode}>
        <Icon icon={Timer} size={14} color={isWaiting ? 'accent' : 'textMuted'} />
        <Text
          variant="caption"
          weight={isWaiting ? 'bold' : 'regular'}
          color={isWaiting ? 'accent' : 'textMuted'}
          numberOfLines={1}
        >
          {isWaiting
            ? t('regionalRooms.slowModeCountdown', { value: remainingSeconds })
            : t('regionalRooms.slowMode', { value: SLOW_MODE_INTERVAL_MS / SECOND_MS })}
        </Text>
      </Row>
      <MessageComposer
        placeholder={t('regionalRooms.placeholder')}
        characterLimit={ROOM_MESSAGE_MAX_LENGTH}
        isSendDisabled={!isConnected || isSending || isWaiting}
        onSend={sendText}
      />
    </>
  );
}
