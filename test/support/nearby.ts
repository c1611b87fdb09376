import { randomUUID } from 'node:crypto';

import { eventRoutes, nearbyRoutes, type Coordinates, type NewEvent } from '@diwan/contract';

import type { ApiClient } from '../../dev/server/ApiClient';

export const BERLIN = { lat: 52.517395, lng: 13.397827 };
/** 3.2 km north of `BERLIN`. */
export const NORTH_BERLIN = { lat: 52.546173, lng: 13.397827 };
export const DAY_MS = 86_400_000;

export async function shareLocation(member: ApiClient, cell: Coordinates) {
  const { version } = await member.call(nearbyRoutes.getLocation);
  return member.call(nearbyRoutes.setLocation, { body: { cell, version } });
}

export function buildNewEvent(fields: Partial<NewEvent> = {}): NewEvent {
  return {
    idempotencyKey: randomUUID(),
    title: 'Newroz in the park',
    startsAt: new Date(Date.now() + 2 * DAY_MS).toISOString(),
    placeName: 'Mauerpark',
    coordinates: NORTH_BERLIN,
    background: 'newroz',
    ...fields,
  };
}

export function createEvent(creator: ApiClient, fields?: Partial<NewEvent>) {
  return creator.call(eventRoutes.create, { body: buildNewEvent(fields) });
}
