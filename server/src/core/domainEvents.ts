import type Emittery from 'emittery';

/**
 * Lets a feature react to one that must not import it. `emit` runs on the emitting node only, after
 * the commit, and resolves when every listener has finished.
 */
export type DomainEvents = Emittery<{
  /** Name, avatar, frame, badge, status or a private setting changed. */
  accountChanged: { userId: string };
  blockChanged: { blockerId: string; blockedId: string; isBlocked: boolean };
  userSuspended: { userId: string };
  /** The account is marked deleted. Its rows still exist. */
  accountDeleted: { userId: string };
  roomOpened: { roomId: string; ownerId: string; isOpenAccess: boolean };
  roomInvitationSent: { roomId: string; inviterId: string; inviteeId: string };
  /** A seat, a mute, a camera, `cameraAllowed` or `audioMode` changed. */
  roomMediaChanged: { roomId: string };
  /** The participant left, was removed, lost the socket, or moved to another socket. */
  roomSocketDetached: { roomId: string; userId: string; socketId: string };
  roomEnded: { roomId: string };
  ludoInvitationSent: { matchId: string; inviterId: string; inviteeId: string };
}>;
