import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { buildSearchKey, peopleRoutes } from '@diwan/contract';

import cases from '../../../../test/fixtures/textInputCases.json';
import { createFollowersOnlyMember, followMember } from '../../../../test/support/people';
import { useTestServer } from '../../../../test/support/useTestServer';

const server = useTestServer();

async function searchIds(viewer, text) {
  const { items } = await viewer.call(peopleRoutes.searchPeople, { query: { text } });
  return items.map(item => item.id);
}

describe('search', () => {
  test.each(cases.filter(({ field }) => field === 'search'))(
    '$note',
    async ({ input, expected }) => {
      const member = await server.createMember({ displayName: input.storedName });

      const ids = await searchIds(await server.createMember(), input.query);

      expect(ids.includes(member.id)).toBe(expected);
    },
  );

  test('any part of a name finds it', async () => {
    const viewer = await server.createMember();
    const name = fc.string({
      unit: fc.constantFrom(...'aşîIıگەڵێژ𐐀'),
      minLength: 2,
      maxLength: 12,
    });

    const property = fc.asyncProperty(
      name,
      fc.nat(),
      fc.nat(),
      async (displayName, offset, length) => {
        const member = await server.createMember({ displayName });
        const letters = Array.from(buildSearchKey(displayName));
        const start = offset % letters.length;
        const text = letters.slice(start, start + 1 + (length % 6)).join('');

        expect(await searchIds(viewer, text)).toContain(member.id);
      },
    );
    await fc.assert(property, { seed: 7, numRuns: 20 });
  });

  test('the exact handle ranks first, then followed members, then the most followed', async () => {
    const viewer = await server.createMember();
    const [stranger, popular, followed] = await Promise.all(
      [1, 2, 3].map(() => server.createMember({ displayName: 'Zelal' })),
    );
    const exact = await server.createMember({ handle: 'zelal' });
    await followMember(viewer, followed);
    await followMember(stranger, popular);
    await followMember(exact, popular);

    expect(await searchIds(viewer, '@Zelal')).toEqual(
      [exact, followed, popular, stranger].map(member => member.id),
    );
  });

  test('a deleted member is not found', async () => {
    await server.createMember({ displayName: 'Winda', status: 'deleted' });

    expect(await searchIds(await server.createMember(), 'winda')).toEqual([]);
  });
});

test("suggestions are the region's open, active profiles that the viewer does not follow", async () => {
  const region = 'rojhilat';
  const [viewer, followed, suggested] = await Promise.all(
    [1, 2, 3].map(() => server.createMember({ region })),
  );
  await followMember(viewer, followed);
  await createFollowersOnlyMember(server, { region });
  await server.createMember({ region, status: 'suspended' });
  await server.createMember({ region: 'rojava' });

  const { items } = await viewer.call(peopleRoutes.listSuggestions);

  expect(items.map(item => item.id)).toEqual([suggested.id]);
});
