import dayjs from 'dayjs';

import type { RoomMessage } from '@diwan/contract';

export type TimelineItem =
  | { type: 'message'; key: string; message: RoomMessage }
  | { type: 'day'; key: string; time: string };

/**
 * Orders `messages` oldest first, with a label before each day. While older lines remain, the first
 * line gets no label: the list anchors on its first item, and a label would move up with the next page.
 */
export function buildTimeline(messages: RoomMessage[], hasOlderMessages: boolean): TimelineItem[] {
  const items: TimelineItem[] = [];
  let previousDay: string | undefined;
  for (const message of [...messages].reverse()) {
    const day = dayjs(message.createdAt).format('YYYY-MM-DD');
    const isNewDay = previousDay === undefined ? !hasOlderMessages : day > previousDay;
    if (isNewDay) items.push({ type: 'day', key: day, time: message.createdAt });
    items.push({ type: 'message', key: message.id, message });
    if (isNewDay || previousDay === undefined) previousDay = day;
  }
  return items;
}
