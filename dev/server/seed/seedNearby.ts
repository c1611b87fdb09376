import { randomUUID } from 'node:crypto';

import { eventRoutes, nearbyRoutes, type Coordinates, type EventDetails } from '@diwan/contract';

import type { SeedHandle } from './members';
import type { SeedContext } from './SeedContext';

interface SeedEvent extends Omit<EventDetails, 'startsAt'> {
  creator: SeedHandle;
  dayOffset: number;
  utcHour: number;
  attendees: SeedHandle[];
}

/** Around Berlin, Erbil and Diyarbakır. The test logins stay hidden, so they see the opt-in screen. */
const POSITIONS: [SeedHandle, Coordinates][] = [
  ['baran', { lat: 52.499, lng: 13.418 }],
  ['dilan', { lat: 52.546, lng: 13.398 }],
  ['zozan_wan', { lat: 52.522, lng: 13.411 }],
  ['kawa', { lat: 52.481, lng: 13.435 }],
  ['serin', { lat: 52.516, lng: 13.304 }],
  ['jila', { lat: 52.531, lng: 13.385 }],
  ['sipan', { lat: 52.536, lng: 13.2 }],
  ['lorin', { lat: 52.4, lng: 13.06 }],
  ['hemin_slemani', { lat: 36.191, lng: 44.009 }],
  ['rebin', { lat: 36.229, lng: 43.994 }],
  ['ala', { lat: 36.171, lng: 44.041 }],
  ['berivan', { lat: 37.914, lng: 40.231 }],
  ['ciwan', { lat: 37.938, lng: 40.172 }],
];

const EVENTS: SeedEvent[] = [
  {
    creator: 'zozan_wan',
    title: 'Şeva dengbêjan',
    placeName: 'Mala Çandê, Kreuzberg',
    coordinates: { lat: 52.4996, lng: 13.4184 },
    background: 'teahouse',
    dayOffset: 1,
    utcHour: 17,
    attendees: ['rojin', 'baran', 'dilan', 'kawa', 'serin', 'jila', 'sipan'],
  },
  {
    creator: 'kawa',
    title: 'Govend for beginners',
    placeName: 'Tempelhofer Feld',
    coordinates: { lat: 52.4735, lng: 13.4039 },
    background: 'newroz',
    dayOffset: 1,
    utcHour: 18,
    attendees: ['lorin', 'azad', 'dilan'],
  },
  {
    creator: 'rojin',
    title: 'Kurmancî conversation café',
    placeName: 'Stadtbibliothek Wedding',
    coordinates: { lat: 52.5475, lng: 13.3585 },
    background: 'kilim',
    dayOffset: 3,
    utcHour: 15,
    attendees: ['baran', 'serin', 'hevi', 'kawa'],
  },
  {
    creator: 'jila',
    title: 'سەیرانی خێزانەکان',
    placeName: 'Wannsee',
    coordinates: { lat: 52.4381, lng: 13.1785 },
    background: 'lake',
    dayOffset: 6,
    utcHour: 10,
    attendees: ['shna', 'karwan'],
  },
  {
    creator: 'hemin_slemani',
    title: 'ئێوارەی شیعر',
    placeName: 'قەڵای هەولێر',
    coordinates: { lat: 36.1912, lng: 44.0092 },
    background: 'citadel',
    dayOffset: 2,
    utcHour: 15,
    attendees: ['rebin', 'ala', 'hevi'],
  },
  {
    creator: 'berivan',
    title: 'Meşa Baxçeyên Hewselê',
    placeName: 'Pira Dehderî',
    coordinates: { lat: 37.8872, lng: 40.2292 },
    background: 'sunrise',
    dayOffset: 4,
    utcHour: 6,
    attendees: ['ciwan'],
  },
];

export async function seedNearby({ context, members }: SeedContext): Promise<void> {
  for (const [handle, cell] of POSITIONS) {
    await members[handle].api.call(nearbyRoutes.setLocation, { body: { cell, version: 0 } });
  }

  for (const { creator, dayOffset, utcHour, attendees, ...details } of EVENTS) {
    const startsAt = new Date(context.clock.getNow());
    startsAt.setUTCHours(24 * dayOffset + utcHour, 0, 0, 0);
    const { id: eventId } = await members[creator].api.call(eventRoutes.create, {
      body: { ...details, startsAt: startsAt.toISOString(), idempotencyKey: randomUUID() },
    });
    for (const handle of attendees) {
      await members[handle].api.call(eventRoutes.join, { params: { eventId } });
    }
  }
}
