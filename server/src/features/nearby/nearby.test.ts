import { describe, expect, test } from 'vitest';

import {
  LOCATION_MOVE_RATE_LIMIT,
  NEARBY_MAX_RESULTS,
  nearbyRoutes,
  snapToCell,
} from '@diwan/contract';

import { BERLIN, DAY_MS, NORTH_BERLIN, shareLocation } from '../../../../test/support/nearby';
import { blockMember, createFollowersOnlyMember } from '../../../../test/support/people';
import { useIsolatedTestServer } from '../../../../test/support/useTestServer';
import { purgeExpiredLocations } from './service';

const server = useIsolatedTestServer();

async function createVisibleMember(position = BERLIN, fields = {}) {
  const member = await server.createMember(fields);
  await shareLocation(member, position);
  return member;
}

async function listNearbyIds(viewer, radiusKm = 5) {
  const { items } = await viewer.call(nearbyRoutes.listMembers, { query: { radiusKm } });
  return items.map(({ user }) => user.id);
}

function listLocationRows() {
  return server.db.selectFrom('locations').selectAll().execute();
}

describe('own location', () => {
  test('is stored as the centre of its cell', async () => {
    await createVisibleMember({ lat: 52.5201, lng: 13.4049 });

    expect(await listLocationRows()).toMatchObject([
      { geohash: 'u33dc0', ...snapToCell({ lat: 52.5201, lng: 13.4049 }) },
    ]);
  });

  test('is deleted by hiding', async () => {
    const member = await createVisibleMember();

    await member.call(nearbyRoutes.hideLocation);

    expect(await listLocationRows()).toEqual([]);
  });

  test('is not restored by an upload that started before hiding', async () => {
    const member = await createVisibleMember();
    const { version } = await member.call(nearbyRoutes.getLocation);
    await member.call(nearbyRoutes.hideLocation);

    const upload = member.call(nearbyRoutes.setLocation, { body: { cell: BERLIN, version } });

    await expect(upload).rejects.toMatchObject({ code: 'LOCATION_OUTDATED' });
    expect(await listLocationRows()).toEqual([]);
  });

  test('moves a limited number of times, also when hidden in between', async () => {
    const member = await server.createMember();
    for (let lat = 0; lat < LOCATION_MOVE_RATE_LIMIT.points; lat++) {
      await shareLocation(member, { lat, lng: 0 });
      await member.call(nearbyRoutes.hideLocation);
    }

    await expect(shareLocation(member, BERLIN)).rejects.toMatchObject({ code: 'RATE_LIMITED' });
  });

  test('is refreshed within its cell without counting as a move', async () => {
    const member = await createVisibleMember();
    for (let index = 0; index < LOCATION_MOVE_RATE_LIMIT.points; index++) {
      await shareLocation(member, BERLIN);
    }

    expect((await shareLocation(member, NORTH_BERLIN)).cell).toEqual(snapToCell(NORTH_BERLIN));
  });

  test('is purged after seven days without a refresh', async () => {
    await createVisibleMember();
    server.clock.advance(2 * DAY_MS);
    const recentMember = await createVisibleMember();
    server.clock.advance(5 * DAY_MS + 1);

    await purgeExpiredLocations(server.context);

    expect(await listLocationRows()).toMatchObject([{ userId: recentMember.id }]);
  });

  test('is deleted at once with the account', async () => {
    const member = await createVisibleMember();

    await server.context.domainEvents.emit('accountDeleted', { userId: member.id });

    expect(await listLocationRows()).toEqual([]);
  });

  test('appears in no log line', async () => {
    await listNearbyIds(await createVisibleMember());

    expect(server.logLines.join()).toContain(nearbyRoutes.setLocation.path);
    expect(server.logLines.join()).not.toMatch(/52\.51\d{2}|13\.39\d{2}|u33d/);
  });
});

describe('member list', () => {
  test('is refused to a hidden member', async () => {
    await expect(listNearbyIds(await server.createMember())).rejects.toMatchObject({
      code: 'LOCATION_REQUIRED',
    });
  });

  test('omits an expired location before it is purged', async () => {
    await createVisibleMember();
    server.clock.advance(7 * DAY_MS + 1);

    expect(await listNearbyIds(await createVisibleMember())).toEqual([]);
  });

  test('omits both sides of a block', async () => {
    const [blocker, blocked] = [await createVisibleMember(), await createVisibleMember()];

    await blockMember(blocker, blocked);

    expect([await listNearbyIds(blocker), await listNearbyIds(blocked)]).toEqual([[], []]);
  });

  test('shows a followers-only member to followers alone', async () => {
    const [follower, stranger] = [await createVisibleMember(), await createVisibleMember()];
    const member = await createFollowersOnlyMember(server);
    await shareLocation(member, BERLIN);
    await server.db
      .insertInto('follows')
      .values({ followerId: follower.id, followeeId: member.id, createdAt: new Date() })
      .execute();

    expect(await listNearbyIds(follower)).toContain(member.id);
    expect(await listNearbyIds(stranger)).not.toContain(member.id);
  });

  test('is capped at the nearest members', async () => {
    const farMember = await createVisibleMember(NORTH_BERLIN);
    await Promise.all(Array.from({ length: NEARBY_MAX_RESULTS }, () => createVisibleMember()));

    const ids = await listNearbyIds(await createVisibleMember());

    expect(ids).toHaveLength(NEARBY_MAX_RESULTS);
    expect(ids).not.toContain(farMember.id);
  });
});

test('the region list holds the visible members of that region, without coordinates', async () => {
  const member = await createVisibleMember(BERLIN, { region: 'basur' });
  await createVisibleMember(BERLIN, { region: 'bakur' });
  const viewer = await server.createMember({ region: 'basur' });
  await server.createMember({ region: 'basur' });

  const list = await viewer.call(nearbyRoutes.listRegionMembers, { params: { region: 'basur' } });

  expect(list.items).toMatchObject([{ id: member.id }]);
  expect(JSON.stringify(list)).not.toMatch(/"(cell|lat|lng|geohash)"/);
});
