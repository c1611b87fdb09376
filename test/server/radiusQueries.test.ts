import fc from 'fast-check';
import { beforeAll, expect, test } from 'vitest';

import {
  computeDistanceKm,
  encodeGeohash,
  eventRoutes,
  nearbyRoutes,
  snapToCell,
} from '@diwan/contract';

import { createEvent } from '../support/nearby';
import { createMembers } from '../support/people';
import { useTestServer } from '../support/useTestServer';

const POINT_COUNT = 16;
const PROPERTY_OPTIONS = { seed: 21_03, numRuns: 40 };
const server = useTestServer();
let members;
let eventIds;

// The four largest geohash cells meet at (0, 0).
const ORIGINS = [
  ['a cell border', { lat: 0, lng: 0 }],
  ['the antimeridian', { lat: -16.8, lng: 179.999 }],
  ['a high latitude', { lat: 78.2, lng: -179.9 }],
  ['the pole', { lat: 89.95, lng: 20 }],
];

/** `points` lie up to twice the radius from `origin` on each axis, so some are inside and some outside. */
function generateArea(origin) {
  const offset = fc.integer({ min: -2000, max: 2000 }).map(value => value / 1000);
  const offsets = fc.array(fc.tuple(offset, offset), {
    minLength: POINT_COUNT,
    maxLength: POINT_COUNT,
  });
  return fc.tuple(fc.integer({ min: 1, max: 100 }), offsets).map(([radiusKm, pairs]) => {
    const latSpan = radiusKm / 111;
    const lngSpan = Math.min(90, latSpan / Math.cos((origin.lat * Math.PI) / 180));
    const points = pairs.map(([north, east]) => ({
      lat: Math.min(90, origin.lat + north * latSpan),
      lng: ((origin.lng + east * lngSpan + 540) % 360) - 180,
    }));
    return { radiusKm, points };
  });
}

beforeAll(async () => {
  members = await createMembers(server, POINT_COUNT + 1);
  const events = await Promise.all(members.slice(1).map(member => createEvent(member)));
  eventIds = events.map(({ id }) => id);
});

test.each(ORIGINS)('the member list equals brute force around %s', async (_name, origin) => {
  const property = fc.asyncProperty(generateArea(origin), async ({ radiusKm, points }) => {
    const rows = [origin, ...points].map((point, index) => ({
      userId: members[index].id,
      geohash: encodeGeohash(point),
      updatedAt: new Date(),
      ...snapToCell(point),
    }));
    await server.db.deleteFrom('locations').execute();
    await server.db.insertInto('locations').values(rows).execute();

    const { items } = await members[0].call(nearbyRoutes.listMembers, { query: { radiusKm } });

    const expected = rows
      .slice(1)
      .map(row => computeDistanceKm(rows[0], row))
      .filter(distanceKm => distanceKm <= radiusKm)
      .sort((first, second) => first - second);
    expect(items.map(({ cell }) => computeDistanceKm(rows[0], cell))).toEqual(
      expected.map(distanceKm => expect.closeTo(distanceKm, 6)),
    );
  });
  await fc.assert(property, PROPERTY_OPTIONS);
});

test.each(ORIGINS)('the event search equals brute force around %s', async (_name, origin) => {
  const property = fc.asyncProperty(generateArea(origin), async ({ radiusKm, points }) => {
    await Promise.all(
      points.map((point, index) =>
        server.db.updateTable('events').set(point).where('id', '=', eventIds[index]).execute(),
      ),
    );

    const { items } = await members[0].call(eventRoutes.search, {
      query: { radiusKm },
      body: { origin },
    });

    const expectedIds = eventIds.filter(
      (_id, index) => computeDistanceKm(origin, points[index]) <= radiusKm,
    );
    expect(items.map(({ id }) => id).sort()).toEqual(expectedIds.sort());
  });
  await fc.assert(property, PROPERTY_OPTIONS);
});
