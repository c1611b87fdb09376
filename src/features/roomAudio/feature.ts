import { useEffect } from 'react';

import type { AppFeature } from '../../navigation/AppFeature';
import { scheduleSync } from './syncAudioSession';

/** With iOS's initial session, the ring switch would silence voice messages. */
function AudioSessionSetup(): null {
  useEffect(scheduleSync, []);
  return null;
}

export const roomAudioFeature: AppFeature = { Runtime: AudioSessionSetup };
