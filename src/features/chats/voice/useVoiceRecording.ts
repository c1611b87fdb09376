import { useEffect, useRef, useState } from 'react';

import { useIsFocused } from '@react-navigation/native';

import {
  playTapHaptic,
  showErrorToast,
  showToast,
  useIsAppActive,
  usePermission,
} from '../../../components';
import { useTranslation } from '../../../locale';
import { RecordingSession, type RecordedVoice, type RecordingProgress } from './RecordingSession';
import { stopVoicePlayback } from './voicePlayback';

const MIN_DURATION_MS = 500;
const INITIAL_PROGRESS: RecordingProgress = { durationMs: 0, recentLevels: [], isStopped: false };

/** `hold` lasts while the finger is down. `handsFree` starts with a tap, and ends with a button. */
export type RecordingMode = 'hold' | 'handsFree';

interface RecordingAttempt {
  /** Set once the microphone is open. */
  session?: RecordingSession;
  isFinished: boolean;
}

export interface VoiceRecordingControls {
  /** Null while idle. */
  mode: RecordingMode | null;
  progress: RecordingProgress;
  start(mode: RecordingMode): Promise<void>;
  finish(outcome: 'send' | 'discard'): Promise<void>;
  /** For a hold that the system interrupted: keeps what is recorded, for the member to decide. */
  switchToHandsFree(): void;
}

export function useVoiceRecording(
  onRecorded: (voice: RecordedVoice) => Promise<void>,
): VoiceRecordingControls {
  const { t } = useTranslation();
  const requestPermission = usePermission();
  const isFocused = useIsFocused();
  const isVisible = useIsAppActive() && isFocused;
  const [mode, setMode] = useState<RecordingMode | null>(null);
  const [progress, setProgress] = useState(INITIAL_PROGRESS);
  /** Set from `start` until the microphone is free again. */
  const attemptRef = useRef<RecordingAttempt | null>(null);

  useEffect(() => {
    if (!isVisible) attemptRef.current?.session?.releaseMicrophone();
  }, [isVisible]);
  useEffect(
    () => () => {
      if (attemptRef.current) attemptRef.current.isFinished = true;
      attemptRef.current?.session?.releaseMicrophone();
    },
    [],
  );

  async function start(initialMode: RecordingMode): Promise<void> {
    if (attemptRef.current) return;
    const attempt: RecordingAttempt = { isFinished: false };
    attemptRef.current = attempt;
    try {
      // The finger can lift during the permission dialog, or while the microphone opens.
      if (!(await requestPermission('microphone')) || attempt.isFinished) return;
      stopVoicePlayback();
      const session = await RecordingSession.start(setProgress);
      if (attempt.isFinished) return void (await session.stop());
      attempt.session = session;
      playTapHaptic();
      setProgress(INITIAL_PROGRESS);
      setMode(initialMode);
    } catch {
      showToast(t('chats.voice.microphoneFailed'), { isError: true });
    } finally {
      if (!attempt.session) attemptRef.current = null;
    }
  }

  async function finish(outcome: 'send' | 'discard'): Promise<void> {
    const attempt = attemptRef.current;
    if (!attempt || attempt.isFinished) return;
    attempt.isFinished = true;
    if (!attempt.session) return;

    setMode(null);
    // Android rejects the stop of a recording that holds no audio yet.
    const voice = await attempt.session.stop().catch(() => null);
    attemptRef.current = null;
    if (outcome === 'discard') return;
    if (!voice) showToast(t('chats.voice.microphoneFailed'), { isError: true });
    else if (voice.durationMs < MIN_DURATION_MS) showToast(t('chats.voice.tooShort'));
    else await onRecorded(voice).catch(showErrorToast);
  }

  function switchToHandsFree(): void {
    if (attemptRef.current?.session) setMode(current => current && 'handsFree');
    else void finish('discard');
  }

  return { mode, progress, start, finish, switchToHandsFree };
}
