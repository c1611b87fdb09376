import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { getPlatform } from '../../platform';
import { useOwnProfile } from '../../store';
import { useMediaStore } from './mediaStore';

interface ParticipantVideoProps {
  userId: string;
  style?: StyleProp<ViewStyle>;
}

/** A speaker's camera, or the member's own. Renders nothing until the track exists. */
export function ParticipantVideo({ userId, style }: ParticipantVideoProps): ReactNode {
  const isOwn = useOwnProfile().id === userId;
  const track = useMediaStore(state =>
    isOwn ? state.cameraTrack : state.remoteVideoTracks[userId],
  );
  const isMirrored = useMediaStore(state => isOwn && state.cameraFacing === 'front');
  const { VideoView } = getPlatform().webrtc;

  return track ? <VideoView track={track} isMirrored={isMirrored} style={style} /> : null;
}
