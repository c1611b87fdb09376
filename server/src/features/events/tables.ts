import type { Generated } from 'kysely';

import type { RoomBackground } from '@diwan/contract';

export interface EventsTables {
  events: {
    id: string;
    creatorId: string;
    title: string;
    startsAt: Date;
    placeName: string;
    lat: number;
    lng: number;
    background: RoomBackground;
    attendeeCount: Generated<number>;
    isCancelled: Generated<boolean>;
    hidden: Generated<boolean>;
  };
  eventAttendees: { eventId: string; userId: string };
}
