import { create } from 'zustand';

import type { RoomMessage, UserSummary } from '@diwan/contract';

import type { SheetProps } from '../../../components';

type RoomSheetName =
  | 'audioRoute'
  | 'bans'
  | 'camera'
  | 'effects'
  | 'emptySeat'
  | 'invite'
  | 'listeners'
  | 'menu'
  | 'notice'
  | 'participant'
  | 'seatRequests'
  | 'video'
  | 'watch';

/** What a sheet is about. It stays set while the sheet slides out. */
interface SheetSubject {
  user?: UserSummary;
  message?: RoomMessage;
  seatIndex?: number;
}

/** One sheet is open at a time. A store lets a seat or a chat line open one without a callback prop. */
export const useRoomSheetStore = create<SheetSubject & { openName: RoomSheetName | null }>(() => ({
  openName: null,
}));

export function openRoomSheet(name: RoomSheetName, subject?: SheetSubject): void {
  useRoomSheetStore.setState({ ...subject, openName: name });
}

export function openParticipantSheet(user: UserSummary, message?: RoomMessage): void {
  openRoomSheet('participant', { user, message });
}

export function closeRoomSheet(): void {
  useRoomSheetStore.setState({ openName: null });
}

export function useRoomSheet(name: RoomSheetName): SheetProps {
  return { isOpen: useRoomSheetStore(state => state.openName === name), onClose: closeRoomSheet };
}
