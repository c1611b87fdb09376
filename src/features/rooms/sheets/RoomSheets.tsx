import { useEffect, type ReactElement } from 'react';

import { AudioRouteSheet } from '../../roomAudio';
import { WatchLinkSheet } from '../../watch';
import { BansSheet } from './BansSheet';
import { CameraSheet } from './CameraSheet';
import { EffectsSheet } from './EffectsSheet';
import { EmptySeatSheet } from './EmptySeatSheet';
import { InviteSheet } from './InviteSheet';
import { ListenersSheet } from './ListenersSheet';
import { NoticeSheet } from './NoticeSheet';
import { ParticipantSheet } from './ParticipantSheet';
import { RoomMenuSheet } from './RoomMenuSheet';
import { closeRoomSheet, useRoomSheet } from './roomSheetStore';
import { SeatInvitationSheet } from './SeatInvitationSheet';
import { SeatRequestsSheet } from './SeatRequestsSheet';
import { VideoSheet } from './VideoSheet';

export function RoomSheets({ roomId }: { roomId: string }): ReactElement {
  useEffect(() => closeRoomSheet, []);
  return (
    <>
      <ParticipantSheet />
      <EmptySeatSheet />
      <RoomMenuSheet />
      <ListenersSheet />
      <SeatRequestsSheet />
      <BansSheet />
      <InviteSheet />
      <NoticeSheet />
      <EffectsSheet />
      <CameraSheet />
      <VideoSheet />
      <SeatInvitationSheet />
      <WatchLinkSheet roomId={roomId} {...useRoomSheet('watch')} />
      <AudioRouteSheet {...useRoomSheet('audioRoute')} />
    </>
  );
}
