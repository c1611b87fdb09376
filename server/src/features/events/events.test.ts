import { describe, expect, test } from 'vitest';

import { eventRoutes, PAGE_SIZE } from '@diwan/contract';

import { findReportableEvent, setEventHidden } from '.';
import { BERLIN, buildNewEvent, createEvent, DAY_MS } from '../../../../test/support/nearby';
import { blockMember, createMembers, listActivities } from '../../../../test/support/people';
import { useIsolatedTestServer } from '../../../../test/support/useTestServer';
import { purgePastEvents } from './service';

const POLL_OPTIONS = { timeout: 15_000 };
const server = useIsolatedTestServer();

function searchEvents(viewer, query = {}) {
  return viewer.call(eventRoutes.search, {
    query: { radiusKm: 5, ...query },
    body: { origin: BERLIN },
  });
}

async function createAttendedEvent() {
  const [creator, attendee] = await createMembers(server, 2);
  const event = await createEvent(creator);
  const params = { eventId: event.id };
  await attendee.call(eventRoutes.join, { params });
  return { creator, attendee, event, params };
}

describe('creating', () => {
  test.each([
    ['EVENT_START_PAST', -1],
    ['EVENT_START_TOO_LATE', 800],
  ])('is refused with %s for a start in %i days', async (code, dayCount) => {
    const startsAt = new Date(Date.now() + dayCount * DAY_MS).toISOString();

    await expect(createEvent(await server.createMember(), { startsAt })).rejects.toMatchObject({
      code,
    });
  });

  test('returns the first event on a replay', async () => {
    const creator = await server.createMember();
    const body = buildNewEvent();

    expect(await createEvent(creator, body)).toEqual(await createEvent(creator, body));
  });
});

describe('search', () => {
  test('pages through events with equal start times, soonest first', async () => {
    const creators = await createMembers(server, 2);
    const startTimes = [3, 1].map(days => new Date(Date.now() + days * DAY_MS).toISOString());
    const events = [];
    for (let index = 0; index < PAGE_SIZE + 2; index++) {
      events.push(await createEvent(creators[index % 2], { startsAt: startTimes[index % 2] }));
    }

    const firstPage = await searchEvents(creators[0]);
    const secondPage = await searchEvents(creators[0], { cursor: firstPage.nextCursor });

    events.sort((first, second) => first.startsAt.localeCompare(second.startsAt));
    expect([...firstPage.items, ...secondPage.items].map(({ id }) => id)).toEqual(
      events.map(({ id }) => id),
    );
  });

  test.each([
    ['has started', () => server.clock.advance(2 * DAY_MS)],
    ['is cancelled', ({ creator, params }) => creator.call(eventRoutes.cancel, { params })],
    ['is hidden', ({ event }) => setEventHidden(server.context, event.id, true)],
    ['is by a blocker', ({ creator, attendee }) => blockMember(creator, attendee)],
  ])('omits an event that %s', async (_name, applyChange) => {
    const fixture = await createAttendedEvent();

    await applyChange(fixture);

    expect((await searchEvents(fixture.attendee)).items).toEqual([]);
  });
});

describe('attendance', () => {
  test('counts a repeated join once', async () => {
    const { attendee, params } = await createAttendedEvent();

    expect(await attendee.call(eventRoutes.join, { params })).toMatchObject({
      attendeeCount: 2,
      isAttending: true,
    });
  });

  test('lists an event as going until the attendee leaves', async () => {
    const { attendee, event, params } = await createAttendedEvent();
    const listGoing = async () => (await attendee.call(eventRoutes.listGoing, { query: {} })).items;
    expect(await listGoing()).toMatchObject([{ id: event.id }]);

    await attendee.call(eventRoutes.leave, { params });

    expect(await listGoing()).toEqual([]);
  });

  test('cannot start after the event has', async () => {
    const { params } = await createAttendedEvent();
    server.clock.advance(3 * DAY_MS);

    await expect(
      (await server.createMember()).call(eventRoutes.join, { params }),
    ).rejects.toMatchObject({ code: 'EVENT_CLOSED' });
  });

  test('names the attendees to the creator', async () => {
    const { creator, attendee, params } = await createAttendedEvent();

    const { items } = await creator.call(eventRoutes.listAttendees, { params, query: {} });

    expect(items.map(({ id }) => id).sort()).toEqual([creator.id, attendee.id].sort());
  });

  test('stops counting an erased account', async () => {
    const { creator, attendee, params } = await createAttendedEvent();

    await server.db.deleteFrom('privateProfiles').where('userId', '=', attendee.id).execute();

    expect(await creator.call(eventRoutes.get, { params })).toMatchObject({ attendeeCount: 1 });
  });
});

test.each([
  ['listAttendees', { query: {} }],
  ['update', { body: buildNewEvent() }],
  ['cancel', {}],
])('%s is refused to an attendee', async (routeName, input) => {
  const { attendee, params } = await createAttendedEvent();

  await expect(attendee.call(eventRoutes[routeName], { params, ...input })).rejects.toMatchObject({
    code: 'FORBIDDEN',
  });
});

test.each([
  ['update', 'eventUpdated', { body: buildNewEvent({ placeName: 'Tempelhofer Feld' }) }],
  ['cancel', 'eventCancelled', {}],
])('%s sends attendees an %s activity', async (routeName, type, input) => {
  const { creator, attendee, event, params } = await createAttendedEvent();

  await creator.call(eventRoutes[routeName], { params, ...input });

  await expect
    .poll(() => listActivities(attendee), POLL_OPTIONS)
    .toMatchObject([{ type, resourceId: event.id }]);
});

test('a report captures the title and the place name', async () => {
  const { creator, attendee, event } = await createAttendedEvent();

  expect(await findReportableEvent(server.context, attendee.id, event.id)).toEqual({
    authorId: creator.id,
    text: 'Newroz in the park\nMauerpark',
    mediaIds: [],
  });
});

test('attendance is purged 30 days after the event', async () => {
  await createAttendedEvent();
  server.clock.advance(33 * DAY_MS);

  await purgePastEvents(server.context);

  expect(await server.db.selectFrom('eventAttendees').selectAll().execute()).toEqual([]);
});
